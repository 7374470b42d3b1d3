import * as keychain from 'react-native-keychain';
import { deviceSecurity } from '../device-security';

jest.mock('../specs/NativeAppLock', () => ({}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Unlock', cancel: 'Cancel' };

function rejectRead(code) {
  keychain.getGenericPassword.mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.resetAllMocks();
  keychain.resetGenericPassword.mockResolvedValue(true);
  keychain.getGenericPassword.mockImplementation(async () => ({
    password: keychain.setGenericPassword.mock.lastCall[1],
  }));
});

it('succeeds when the protected entry is read back', async () => {
  expect(await deviceSecurity.authenticate('biometrics', PROMPT)).toBe(true);
});

it.each([
  ['biometrics', 'BiometryAny'],
  ['passcode', 'DevicePasscode'],
  ['either', 'BiometryAnyOrDevicePasscode'],
])('protects the entry for %s with %s, in the storage that always prompts', async (method, accessControl) => {
  await deviceSecurity.authenticate(method, PROMPT);

  expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl,
    storage: 'KeystoreRSAECB',
  });
});

it('fails when the entry is missing, because no prompt was shown', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await deviceSecurity.authenticate('passcode', PROMPT)).toBe(false);
});

it('fails when the prompt is cancelled', async () => {
  rejectRead(keychain.ERROR_CODE.AUTH_CANCELED);

  expect(await deviceSecurity.authenticate('biometrics', PROMPT)).toBe(false);
});

it('discards an invalidated key', async () => {
  rejectRead(keychain.ERROR_CODE.AUTH_INVALIDATED);

  await deviceSecurity.authenticate('passcode', PROMPT);

  expect(keychain.resetGenericPassword).toHaveBeenCalled();
});
