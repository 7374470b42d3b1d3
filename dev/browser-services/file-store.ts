import type { FileStore, LocalFile } from '@/shared/services';

const CACHE_NAME = 'files';
const objectUrls = new Map<string, string>();

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
}

async function findBlob(path: string): Promise<Blob | undefined> {
  return (await (await caches.open(CACHE_NAME)).match(`/${path}`))?.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) {
    throw new Error(`File ${path} does not exist`);
  }
  return blob;
}

async function getUri(path: string): Promise<string> {
  const uri = objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
  objectUrls.set(path, uri);
  return uri;
}

async function saveToDisk(file: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: await getUri(file.path), download: file.name }).click();
}

/** Files live in the browser's Cache Storage, so that they survive a reload as a phone's survive a restart. */
export const fileStore: FileStore = {
  importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  writeBase64: async (path, content) =>
    writeBlob(path, await (await fetch(`data:;base64,${content}`)).blob()),
  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(path));
    await new Promise(resolve => reader.addEventListener('loadend', resolve));
    return String(reader.result).replace(/^.*;base64,/, '');
  },
  getSize: async path => (await findBlob(path))?.size ?? null,
  getUri,
  createFormPart: async file => new File([await readBlob(file.path)], file.name, { type: file.mime }),
  async download({ url, accessToken, path, signal }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` }, signal });
    if (response.ok) {
      await writeBlob(path, await response.blob());
    }
    return response.status;
  },
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) => new URL(url).pathname.startsWith(`/${path}/`));
    await Promise.all(requests.map(request => cache.delete(request)));
  },
  openFile: saveToDisk,
  shareFile: saveToDisk,
};
