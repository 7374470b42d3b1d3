import { v4 as createUuid } from 'uuid';
import { Database } from '@/shared/database';
import type { Services } from '@/shared/services';
import type { AccountModule } from './account';

const DATABASE_KEY = 'database-key';
const OWNER_KEY = 'account-owner';

/** The id of the user whose data is on this phone. */
export function getOwnerId({ plainStorage }: Services): Promise<string | null> {
  return plainStorage.getItem(OWNER_KEY);
}

export function setOwnerId({ plainStorage }: Services, userId: string): Promise<void> {
  return plainStorage.setItem(OWNER_KEY, userId);
}

export async function hasDatabaseKey({ secureStorage }: Services): Promise<boolean> {
  return (await secureStorage.getItem(DATABASE_KEY)) !== null;
}

export async function openAccountDatabase({ secureStorage, sqlite }: Services): Promise<Database> {
  let encryptionKey = await secureStorage.getItem(DATABASE_KEY);
  if (encryptionKey === null) {
    encryptionKey = createUuid() + createUuid();
    await secureStorage.setItem(DATABASE_KEY, encryptionKey);
  }
  return new Database(await sqlite.openDatabase(encryptionKey));
}

/** The owner goes first: if the app is killed part-way, the next start finds no owner and erases again. */
export async function eraseAccountData(services: Services, modules: AccountModule[]): Promise<void> {
  await services.plainStorage.removeItem(OWNER_KEY);
  await services.sqlite.deleteDatabase();
  await services.secureStorage.removeItem(DATABASE_KEY);
  await Promise.all(modules.map(module => module.erase?.(services)));
}
