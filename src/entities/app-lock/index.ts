export { appLockModule, MAX_UNLOCK_FAILURES, unlockApp, useLockStore } from './app-lock';
export { authenticateUser, useConfirmIdentity } from './confirm-identity';
