import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, isSQLCipher, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { Sqlite } from '@/shared/services';

const DATABASE_NAME = 'account.sqlite';

/** AppDelegate creates Application Support and excludes it from backups. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'ios' ? `${IOS_LIBRARY_PATH}/Application Support` : ANDROID_DATABASE_PATH;
}

export const encryptedSqlite: Sqlite = {
  async openDatabase(encryptionKey) {
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher: set "op-sqlite.sqlcipher" in package.json');
    }
    const database = open({ name: DATABASE_NAME, location: getDatabaseDirectory(), encryptionKey });
    database.executeSync('PRAGMA journal_mode = WAL');
    return {
      execute: (sql, parameters) => database.executeSync(sql, parameters).rows,
      close: () => database.close(),
    };
  },

  // op-sqlite deletes only a database that it has opened, and the key may be gone.
  async deleteDatabase() {
    for (const suffix of ['', '-wal', '-shm']) {
      const path = `${getDatabaseDirectory()}/${DATABASE_NAME}${suffix}`;
      if (await exists(path)) {
        await unlink(path);
      }
    }
  },
};
