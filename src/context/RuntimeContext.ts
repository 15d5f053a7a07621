import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Gateways, PermissionName, PermissionStatus } from '../gateways';
import type { DateFormatters } from '../lib/time';
import type { Runtime } from '../session/runtime';
import type { SessionState } from '../session/Session';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useGateways(): Gateways {
  return useRuntime().gateways;
}

export function useDateFormatters(): DateFormatters {
  return useRuntime().dateFormatters;
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().session.store);
}

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useRuntime().permissions.store, statuses => statuses[name]);
}
