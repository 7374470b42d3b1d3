import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { DownloadRequest, FileStore, LocalFile } from '@/shared/services';

const PROGRESS_INTERVAL_MS = 200;
const NETWORK_TIMEOUT_MS = 30_000;

function resolvePath(path: string): string {
  return `${path.startsWith('unsent') ? fs.DocumentDirectoryPath : fs.CachesDirectoryPath}/${path}`;
}

function buildUri(path: string): string {
  return `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/** Creates the parent directories, and returns the absolute path. */
async function preparePath(path: string): Promise<string> {
  const absolutePath = resolvePath(path);
  await fs.mkdir(absolutePath.replace(/\/[^/]*$/, ''), { NSURLIsExcludedFromBackupKey: true });
  return absolutePath;
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

function runDownload(request: DownloadRequest, toFile: string): Promise<fs.DownloadResultT> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = fs.downloadFile({
      fromUrl: request.url,
      toFile,
      headers: { Authorization: `Bearer ${request.accessToken}` },
      cacheable: false,
      connectionTimeout: NETWORK_TIMEOUT_MS,
      readTimeout: NETWORK_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => request.onProgress?.(bytesWritten / contentLength),
      // On iOS, a download that could be resumed calls this and never settles its promise.
      resumable: () => reject(new Error(`Download ${jobId} was interrupted`)),
    });
    promise.then(resolve, reject);
    request.signal?.addEventListener('abort', () => fs.stopDownload(jobId));
    if (request.signal?.aborted) {
      fs.stopDownload(jobId);
    }
  });
}

async function download(request: DownloadRequest): Promise<number> {
  const absolutePath = await preparePath(request.path);
  const partialPath = absolutePath.replace(/[^/]*$/, `${createUuid()}.partial`);
  try {
    const { statusCode } = await runDownload(request, partialPath);
    if (statusCode === 200 && !(await fs.exists(absolutePath))) {
      await fs.moveFile(partialPath, absolutePath);
    }
    return statusCode;
  } finally {
    await deleteIfPresent(partialPath);
  }
}

async function shareFile(file: LocalFile): Promise<void> {
  // Android's share provider serves only the cache directory.
  const cachedPath = file.path.replace(/^unsent/, 'downloads');
  if (!(await fs.exists(resolvePath(cachedPath)))) {
    await fs.copyFile(resolvePath(file.path), await preparePath(cachedPath));
  }
  await Share.open({ url: buildUri(cachedPath), type: file.mime, failOnCancel: false });
}

export const fileStore: FileStore = {
  async importFile(sourceUri, path) {
    if (sourceUri.startsWith('content://')) {
      await fs.copyFile(sourceUri, await preparePath(path));
    } else {
      await fs.moveFile(decodeURIComponent(sourceUri), await preparePath(path));
    }
  },
  writeBase64: async (path, content) => fs.writeFile(await preparePath(path), content, 'base64'),
  readBase64: path => fs.readFile(resolvePath(path), 'base64'),
  async getSize(path) {
    return (await fs.exists(resolvePath(path))) ? (await fs.stat(resolvePath(path))).size : null;
  },
  getUri: async path => buildUri(path),
  // React Native's FormData takes a descriptor where the standard one, and the API's types, take a Blob.
  createFormPart: async file =>
    ({ uri: buildUri(file.path), name: file.name, type: file.mime }) as unknown as Blob,
  download,
  deleteDirectory: path => deleteIfPresent(resolvePath(path)),
  async openFile(file) {
    try {
      await (Platform.OS === 'ios'
        ? BlobUtil.ios.openDocument(resolvePath(file.path))
        : BlobUtil.android.actionViewIntent(resolvePath(file.path), file.mime));
    } catch {
      await shareFile(file);
    }
  },
  shareFile,
};
