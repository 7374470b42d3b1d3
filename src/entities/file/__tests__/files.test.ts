import { openAccount } from '@test/account';
import { buildSession } from '@test/factories/users';
import { buildTemporaryFile } from '@test/fakes/media';
import { downloadFile, fileModule, importFile, uploadFile } from '..';

const REMOTE_FILE = { url: '/attachments/1', name: 'report.pdf', mime: 'application/pdf' };

let account, manager, files, api;

beforeEach(async () => {
  ({ account, manager } = await openAccount({ modules: [fileModule] }));
  ({ files, api } = account.services);
  files.remoteFiles.set(REMOTE_FILE.url, 'content');
});

afterEach(() => jest.useRealTimers());

describe('local files', () => {
  it.each([
    ['عقد ١٤٤٧.pdf', 'عقد ١٤٤٧.pdf'],
    ['../50% #1.pdf', '.._50_ _1.pdf'],
    ['..', 'file'],
  ])('stores %s under the name %s', async (name, expectedDiskName) => {
    const file = await importFile(account, buildTemporaryFile(name));

    expect([file.name, ...file.path.split('/').slice(2)]).toEqual([name, expectedDiskName]);
  });

  it.each([
    [0, 'file_empty'],
    [100 * 1024 * 1024 + 1, 'file_too_large'],
  ])('refuses %i bytes and keeps no copy', async (sizeBytes, code) => {
    files.getSize = async () => sizeBytes;

    await expect(importFile(account, buildTemporaryFile())).rejects.toMatchObject({ code });
    expect(files.contents.size).toBe(0);
  });

  it('erases unsent and downloaded files at sign-out', async () => {
    await importFile(account, buildTemporaryFile());
    await downloadFile(account, REMOTE_FILE);

    await manager.signOut();

    expect(files.contents.size).toBe(0);
  });
});

describe('downloads', () => {
  it('downloads a file once', async () => {
    await downloadFile(account, REMOTE_FILE);
    await downloadFile(account, REMOTE_FILE);

    expect(files.download).toHaveBeenCalledTimes(1);
  });

  it('renews an expired token and tries again', async () => {
    api.on('POST /auth/refresh', buildSession('second'));
    files.download.mockResolvedValueOnce(401);

    await downloadFile(account, REMOTE_FILE);

    expect(files.download.mock.lastCall[0].accessToken).toBe('second-access-token');
  });

  it('reports a deleted file', async () => {
    await expect(downloadFile(account, { ...REMOTE_FILE, url: '/attachments/2' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('uploads', () => {
  /** Returns the request's options, and the upload, which settles only if it is aborted. */
  async function startUpload() {
    const file = await importFile(account, buildTemporaryFile());
    jest.useFakeTimers();
    return new Promise(resolve => {
      const upload = uploadFile(account, file, {}, (_part, options) => {
        resolve({ options, outcome: upload.catch(error => error.code) });
        return new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
      });
    });
  }

  it('lets a slow upload run for as long as it progresses', async () => {
    const { options } = await startUpload();

    for (let minute = 0; minute < 60; minute++) {
      jest.advanceTimersByTime(59_000);
      options.onUploadProgress({ progress: minute / 60 });
    }

    expect(options.signal.aborted).toBe(false);
  });

  it('fails an upload that stalls for a minute', async () => {
    const { outcome } = await startUpload();

    jest.advanceTimersByTime(60_000);

    expect(await outcome).toBe('timeout');
  });
});
