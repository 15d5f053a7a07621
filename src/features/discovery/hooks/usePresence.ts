import { useStore } from 'zustand';

import { useService } from '../../../context/AccountContext';
import {
  createPresenceReporter,
  type PresenceState,
} from '../lib/PresenceReporter';

export function usePresence<T>(select: (state: PresenceState) => T): T {
  return useStore(useService(createPresenceReporter).store, select);
}
