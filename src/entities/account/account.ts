import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { ApiClient, RealtimeSocket, SessionManager } from '@/shared/api';
import type { Database } from '@/shared/database';
import { useRequiredContext } from '@/shared/lib';
import type { Services } from '@/shared/services';
import type { AccountManager } from './account-manager';

/** Everything that belongs to the signed-in user. */
export type Account = {
  userId: string;
  services: Services;
  apiClient: ApiClient;
  session: SessionManager;
  socket: RealtimeSocket;
  database: Database;
  queryClient: QueryClient;
};

export type AccountModule = {
  /** Runs before the first screen and before the socket connects. The result stops the module. */
  start?: (account: Account) => (() => void) | Promise<() => void>;
  /** Work that signing out would lose. */
  countUnsent?: (account: Account) => number;
  /** Erases what the module keeps outside the database. */
  erase?: (services: Services) => Promise<void>;
};

export const AccountContext = createContext<Account | null>(null);
export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext, 'AccountManagerContext');
}

/** Returns a getter of one value per open account, so that no state outlives its account. */
export function createAccountStore<Value>(
  createValue: (account: Account) => Value,
): (account: Account) => Value {
  const values = new WeakMap<Account, Value>();
  return account => {
    const value = values.get(account) ?? createValue(account);
    values.set(account, value);
    return value;
  };
}
