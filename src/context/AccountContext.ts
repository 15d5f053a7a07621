import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Me } from '../api/types';
import type { Account, ServiceFactory } from '../session/Account';
import type { StoredValueDefinition } from '../storage/StoredValue';
import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useMe(): Me {
  return useStore(useAccount().me.store);
}

export function useService<T>(createService: ServiceFactory<T>): T {
  return useAccount().getService(createService);
}

/** Reads the account's value. Write with `account.storage.open(definition)`. */
export function useStoredValue<T>(definition: StoredValueDefinition<T>): T {
  return useStore(useAccount().storage.open(definition).store);
}
