export { ChangePasswordScreen } from './ChangePasswordScreen';
export { TemporaryPasswordScreen } from './TemporaryPasswordScreen';
