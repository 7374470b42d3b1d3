import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileStore } from '../file-store';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const paths = new Set();
  return {
    paths,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    exists: async path => paths.has(path),
    unlink: async path => paths.delete(path),
    mkdir: jest.fn(),
    copyFile: jest.fn(async (_source, destination) => paths.add(destination)),
    moveFile: jest.fn(async (source, destination) => paths.add(destination).delete(source)),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
  };
});
jest.mock('react-native-blob-util', () => {
  const openFile = jest.fn();
  return { ios: { openDocument: openFile }, android: { actionViewIntent: openFile } };
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: 'unsent/1/عقد 1.pdf', name: 'عقد 1.pdf', mime: 'application/pdf', sizeBytes: 3 };
const REQUEST = { url: 'https://sadu.test/attachments/1', accessToken: 'token', path: 'downloads/1/a.pdf' };

function answerDownload(getResult) {
  fs.downloadFile.mockImplementation(options => {
    fs.paths.add(options.toFile);
    return { jobId: 7, promise: getResult(options) };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  fs.paths.clear();
});

it('moves a picked file out of the temporary directory by its decoded path', async () => {
  await fileStore.importFile('file:///temporary/a%20b.pdf', FILE.path);

  expect(fs.moveFile).toHaveBeenCalledWith('file:///temporary/a b.pdf', '/documents/unsent/1/عقد 1.pdf');
});

it('copies a content URI, which belongs to another app', async () => {
  await fileStore.importFile('content://provider/document%3A1', FILE.path);

  expect(fs.copyFile).toHaveBeenCalledWith(
    'content://provider/document%3A1',
    '/documents/unsent/1/عقد 1.pdf',
  );
});

it('keeps private files out of backups', async () => {
  await fileStore.importFile('file:///temporary/a.pdf', FILE.path);

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/unsent/1', { NSURLIsExcludedFromBackupKey: true });
});

it('describes an upload by an encoded URI', async () => {
  expect(await fileStore.createFormPart(FILE)).toEqual({
    uri: 'file:///documents/unsent/1/%D8%B9%D9%82%D8%AF%201.pdf',
    name: FILE.name,
    type: FILE.mime,
  });
});

it('downloads with the access token and outside the HTTP cache', async () => {
  answerDownload(async () => ({ statusCode: 200 }));

  await fileStore.download(REQUEST);

  expect(fs.downloadFile.mock.calls[0][0]).toMatchObject({
    headers: { Authorization: 'Bearer token' },
    cacheable: false,
  });
});

it.each([
  [200, ['/caches/downloads/1/a.pdf']],
  [404, []],
])('keeps only a complete download after status %i', async (statusCode, expectedPaths) => {
  answerDownload(async () => ({ statusCode }));

  await fileStore.download(REQUEST);

  expect([...fs.paths]).toEqual(expectedPaths);
});

it('fails a download that iOS reports as resumable', async () => {
  answerDownload(({ resumable }) => new Promise(() => resumable()));

  await expect(fileStore.download(REQUEST)).rejects.toThrow('interrupted');
});

it('stops the native download on abort', async () => {
  const controller = new AbortController();
  answerDownload(async () =>
    Promise.resolve()
      .then(() => controller.abort())
      .then(() => ({ statusCode: 0 })),
  );

  await fileStore.download({ ...REQUEST, signal: controller.signal });

  expect(fs.stopDownload).toHaveBeenCalledWith(7);
});

it("opens a file with the platform's viewer", async () => {
  await fileStore.openFile(FILE);

  const path = '/documents/unsent/1/عقد 1.pdf';
  expect(BlobUtil.ios.openDocument.mock.calls).toEqual([Platform.OS === 'ios' ? [path] : [path, FILE.mime]]);
});

it('offers to share a file that no app opens, from the cache directory', async () => {
  BlobUtil.ios.openDocument.mockRejectedValueOnce(new Error('ENOAPP'));

  await fileStore.openFile(FILE);

  expect(Share.open.mock.calls[0][0].url).toMatch('file:///caches/downloads/1/');
});
