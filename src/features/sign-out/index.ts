export { useSignOut, useSignOutWarning } from './use-sign-out';
