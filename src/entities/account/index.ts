export {
  AccountContext,
  AccountManagerContext,
  createAccountStore,
  useAccount,
  useAccountManager,
} from './account';
export type { Account, AccountModule } from './account';
export { AccountManager } from './account-manager';
export { PROFILE_QUERY_KEY, useProfile } from './profile';
