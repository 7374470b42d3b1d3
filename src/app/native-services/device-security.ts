import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { v4 as createUuid } from 'uuid';
import type { DeviceSecurity } from '@/shared/services';
import NativeAppLock from './specs/NativeAppLock';

const SERVICE = 'sadu.identity-check';

const ACCESS_CONTROLS = {
  biometrics: ACCESS_CONTROL.BIOMETRY_ANY,
  passcode: ACCESS_CONTROL.DEVICE_PASSCODE,
  either: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
};

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === ERROR_CODE.AUTH_CANCELED;
}

export const deviceSecurity: DeviceSecurity = {
  async getAvailability() {
    const [biometryType, passcode] = await Promise.all([
      getSupportedBiometryType(),
      isPasscodeAuthAvailable(),
    ]);
    return { biometrics: biometryType !== null, passcode };
  },

  // The library has no bare prompt, so this writes a protected entry and reads it back. On Android only
  // the RSA storage writes without a prompt, and a patch in patches/ makes each of its reads prompt.
  async authenticate(method, authenticationPrompt) {
    const options = { service: SERVICE, accessControl: ACCESS_CONTROLS[method], authenticationPrompt };
    const nonce = createUuid();
    try {
      await setGenericPassword(SERVICE, nonce, {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.RSA,
      });
      const credentials = await getGenericPassword(options);
      return credentials !== false && credentials.password === nonce;
    } catch (error) {
      if (!isCancellation(error)) {
        // Android invalidates the key when the passcode is removed. The next attempt creates a new one.
        await resetGenericPassword({ service: SERVICE }).catch(() => undefined);
      }
      return false;
    }
  },

  getUptimeMs: () => NativeAppLock.getUptimeMs(),
  setContentProtected: isProtected => NativeAppLock.setContentProtected(isProtected),
};
