import type { Account } from '@/entities/account';
import { ApiError } from '@/shared/api';
import type { LocalFile, TransferOptions } from '@/shared/services';
import { buildDiskName } from './local-files';

/** `url` is relative to the server's address. It is the cache key, so its content must never change. */
export type RemoteFile = { url: string; name: string; mime: string };

const ERROR_CODES: Record<number, string> = { 401: 'invalid_token', 403: 'forbidden', 404: 'not_found' };

function getDirectory(url: string): string {
  return `downloads/${url.replace(/[^\w-]/g, '_')}`;
}

/** Returns the cached copy if there is one, so it works offline. */
export async function downloadFile(
  { services, session }: Account,
  { url, name, mime }: RemoteFile,
  options: TransferOptions = {},
): Promise<LocalFile> {
  const { files, serverUrl } = services;
  const path = `${getDirectory(url)}/${buildDiskName(name)}`;
  if ((await files.getSize(path)) === null) {
    await session.runAuthorized(async accessToken => {
      const status = await files
        .download({ ...options, url: serverUrl + url, accessToken, path })
        .catch(error => {
          throw new ApiError('offline', `Download failed: ${error}`);
        });
      if (status !== 200) {
        throw new ApiError(ERROR_CODES[status] ?? 'service_unavailable', `Download answered ${status}`);
      }
    });
  }
  return { path, name, mime, sizeBytes: (await files.getSize(path)) ?? 0 };
}

export function deleteDownload({ services }: Account, url: string): Promise<void> {
  return services.files.deleteDirectory(getDirectory(url));
}

export async function resolveFile(
  account: Account,
  file: RemoteFile | LocalFile,
  options?: TransferOptions,
): Promise<LocalFile> {
  return 'path' in file ? file : downloadFile(account, file, options);
}

export function getFileKey(file: RemoteFile | LocalFile): string {
  return 'path' in file ? file.path : file.url;
}
