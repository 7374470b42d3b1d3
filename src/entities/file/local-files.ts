import { v4 as createUuid } from 'uuid';
import type { Account, AccountModule } from '@/entities/account';
import { ApiError } from '@/shared/api';
import type { LocalFile, TemporaryFile } from '@/shared/services';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
// File systems allow 255 bytes, and an Arabic letter takes two.
const MAX_DISK_NAME_LENGTH = 120;

type FileDescription = Pick<LocalFile, 'name' | 'mime'>;

/** Other apps show this name, so it stays readable. Native libraries misread `%`, `#`, `?` and `:` in a path. */
export function buildDiskName(name: string): string {
  return name
    .replace(/[^\w\u0620-\u0669 ().-]/g, '_')
    .slice(-MAX_DISK_NAME_LENGTH)
    .replace(/^\.*$/, 'file');
}

async function createUnsentFile(
  account: Account,
  { name, mime }: FileDescription,
  writeFile: (path: string) => Promise<void>,
): Promise<LocalFile> {
  const path = `unsent/${createUuid()}/${buildDiskName(name)}`;
  try {
    await writeFile(path);
    const sizeBytes = (await account.services.files.getSize(path)) ?? 0;
    if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError(sizeBytes === 0 ? 'file_empty' : 'file_too_large');
    }
    return { path, name, mime, sizeBytes };
  } catch (error) {
    await deleteLocalFile(account, { path });
    throw error;
  }
}

/** Makes `source` durable until `deleteLocalFile` or sign-out. Rejects a size that the server would refuse. */
export async function importFile(account: Account, source: TemporaryFile): Promise<LocalFile> {
  // Android copies a picked file, which for a long video would take minutes and could fill the storage.
  if ((source.sizeBytes ?? 0) > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large');
  }
  return createUnsentFile(account, source, path => account.services.files.importFile(source.uri, path));
}

export function saveBase64File(
  account: Account,
  content: string,
  description: FileDescription,
): Promise<LocalFile> {
  return createUnsentFile(account, description, path => account.services.files.writeBase64(path, content));
}

export function deleteLocalFile({ services }: Account, file: Pick<LocalFile, 'path'>): Promise<void> {
  return services.files.deleteDirectory(file.path.replace(/\/[^/]*$/, ''));
}

export const fileModule: AccountModule = {
  async erase({ files }) {
    await Promise.all([files.deleteDirectory('unsent'), files.deleteDirectory('downloads')]);
  },
};
