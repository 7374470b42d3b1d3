import { unlink } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychainStorage } from '../keychain-storage';
import { encryptedSqlite } from '../sqlite';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: async () => true, unlink: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({
  ANDROID_DATABASE_PATH: '/databases',
  IOS_LIBRARY_PATH: '/Library',
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(() => ({ executeSync: () => ({ rows: [] }) })),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('refuses to open the database without SQLCipher', async () => {
  isSQLCipher.mockReturnValueOnce(false);

  await expect(encryptedSqlite.openDatabase('key')).rejects.toThrow('SQLCipher');
});

it('deletes the file that it opened, with its journal files', async () => {
  await encryptedSqlite.openDatabase('key');
  const { location, name } = open.mock.calls[0][0];

  await encryptedSqlite.deleteDatabase();

  expect(unlink.mock.calls.flat()).toEqual(
    ['', '-wal', '-shm'].map(suffix => `${location}/${name}${suffix}`),
  );
});

it('keeps keychain items on this device', async () => {
  await keychainStorage.setItem('session', 'tokens');

  expect(setGenericPassword.mock.calls[0][2]).toMatchObject({ accessible: 'this device only' });
});

it('reads a missing keychain item as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainStorage.getItem('session')).toBeNull();
});

it('reads an item that Android cannot decrypt as null', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  getGenericPassword.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

  expect(await keychainStorage.getItem('session').finally(platform.restore)).toBeNull();
});

it('rejects when the keychain is unavailable', async () => {
  getGenericPassword.mockRejectedValue({ code: 'E_STORAGE_ACCESS_ERROR' });

  await expect(keychainStorage.getItem('session')).rejects.toEqual({ code: 'E_STORAGE_ACCESS_ERROR' });
});
