import { waitFor } from '@testing-library/react-native';
import { importFile } from '@/entities/file';
import { openAccount } from '@test/account';
import { buildDocument } from '@test/factories/documents';
import { createFakeServices } from '@test/fakes';
import { buildTemporaryFile } from '@test/fakes/media';
import { documentUploadModule, getUploadQueue } from '../hooks';

const UPLOAD_ROUTE = 'POST /folders/finance/documents';

async function startUpload(services, target = { folderId: 'finance' }) {
  const { account, manager } = await openAccount({ services, modules: [documentUploadModule] });
  const queue = getUploadQueue(account);
  queue.add(await importFile(account, buildTemporaryFile()), target);
  return { queue, manager };
}

async function waitForFailure(queue) {
  await waitFor(() => expect(queue.uploads[0].errorCode).not.toBeNull());
}

it('deletes its copy once the server has the file', async () => {
  const services = createFakeServices();
  services.api.on(UPLOAD_ROUTE, buildDocument());

  const { queue } = await startUpload(services);

  await waitFor(() => expect(queue.uploads).toEqual([]));
  expect(services.files.contents.size).toBe(0);
});

it('sends a new version to its document', async () => {
  const services = createFakeServices();
  services.api.on('POST /documents/contract/versions', buildDocument());

  const { queue } = await startUpload(services, { folderId: 'finance', documentId: 'contract' });

  await waitFor(() => expect(queue.uploads).toEqual([]));
});

it('resumes after an app kill with the same upload id', async () => {
  const services = createFakeServices();
  let dropConnection;
  services.api.on(UPLOAD_ROUTE, () => new Promise((_resolve, reject) => (dropConnection = reject)));
  const { queue, manager } = await startUpload(services);
  const [{ id }] = queue.uploads;
  await waitFor(() => expect(services.api.getRequests(UPLOAD_ROUTE)).toHaveLength(1));
  await manager.closeAccount();
  dropConnection(new Error('The app was killed'));
  services.api.on(UPLOAD_ROUTE, buildDocument());

  await openAccount({ services, modules: [documentUploadModule] });

  await waitFor(() => expect(services.files.contents.size).toBe(0));
  expect(services.api.getRequests(UPLOAD_ROUTE).map(({ body }) => body.get('clientUploadId'))).toEqual([
    id,
    id,
  ]);
});

it('does not repeat a refused upload by itself', async () => {
  const services = createFakeServices();
  services.api.refuse(UPLOAD_ROUTE, 403, 'forbidden');
  const { queue } = await startUpload(services);
  await waitForFailure(queue);

  queue.retryTransientFailures();

  expect(queue.uploads[0].errorCode).toBe('forbidden');
});

it('sends a refused upload to another folder', async () => {
  const services = createFakeServices();
  services.api.refuse(UPLOAD_ROUTE, 403, 'forbidden').on('POST /folders/legal/documents', buildDocument());
  const { queue } = await startUpload(services);
  await waitForFailure(queue);

  queue.retry(queue.uploads[0].id, 'legal');

  await waitFor(() => expect(queue.uploads).toEqual([]));
});
