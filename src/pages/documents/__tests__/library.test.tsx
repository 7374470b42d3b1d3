import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/shared/navigation';
import { buildDocument, buildFolder, buildPage, buildRouteProgress } from '@test/factories/documents';
import { buildColleague } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { buildTemporaryFile } from '@test/fakes/media';
import { getCurrentRoute, renderScreen } from '@test/render';
import { DocumentsScreen, FolderScreen, MoveLibraryItemScreen, NameLibraryItemScreen } from '..';

function createLibraryServices(folder = buildFolder('finance')) {
  const services = createFakeServices();
  services.api
    .on('GET /folders', ({ query }) => (query.parentId || query.query ? buildPage() : buildPage(folder)))
    .on('GET /folders/finance', folder)
    .on('GET /folders/finance/documents', buildPage(buildDocument({ canWrite: folder.canWrite })))
    .on('GET /writable-folders', folder.canWrite ? buildPage(folder) : buildPage());
  return services;
}

function renderFolder(services) {
  return renderScreen(FolderScreen, { services, params: { folderId: 'finance' } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('Documents tab', () => {
  it('opens a routed document from its card', async () => {
    const services = createLibraryServices();
    services.api.on('GET /documents/routed', buildPage(buildDocument({ route: buildRouteProgress('sara') })));
    await renderScreen(DocumentsScreen, { services, otherRoutes: ['Document'] });

    await pressButton('Review');

    expect(getCurrentRoute()).toEqual({ name: 'Document', params: { documentId: 'contract' } });
  });

  it('is not empty for an approver without folders', async () => {
    const services = createLibraryServices();
    services.api.on('GET /folders', buildPage()).on('GET /documents/recent', buildPage(buildDocument()));
    await renderScreen(DocumentsScreen, { services });

    await screen.findByText('Contract');

    expect(screen.queryByText('No documents yet')).toBeNull();
  });

  it('opens a search result at the page that matched', async () => {
    const services = createLibraryServices();
    const result = { document: buildDocument(), pageNumber: 2, excerpt: 'late fee', excerptMatches: [] };
    services.api.on('GET /documents/search', buildPage(result));
    await renderScreen(DocumentsScreen, { services, otherRoutes: ['Document'] });

    fireEvent.changeText(screen.getByLabelText('Search documents'), 'fee');
    await pressButton(/late fee/);

    expect(getCurrentRoute().params).toEqual({ documentId: 'contract', pageNumber: 2 });
  });

  it('offers no scanner to a user who can write nowhere', async () => {
    const services = createLibraryServices(buildFolder('finance', { canWrite: false }));
    await renderScreen(DocumentsScreen, { services });

    await screen.findByText('Finance');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Scan a document' })).toBeNull());
  });
});

describe('folder', () => {
  it('keeps the name of its row as the title when it fails to load', async () => {
    const services = createLibraryServices();
    services.api.refuse('GET /folders/finance', 403, 'forbidden');
    await renderScreen(FolderScreen, { services, params: { folderId: 'finance', folderName: 'Finance' } });

    expect(await screen.findByRole('heading', { name: 'Finance' })).toBeOnTheScreen();
  });

  it('lets a reader add nothing', async () => {
    await renderFolder(createLibraryServices(buildFolder('finance', { canWrite: false })));

    await screen.findByText('Read only');

    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  });

  it('names the approvers of an upload in order', async () => {
    const approvers = [buildColleague('layla'), buildColleague('reem')];
    await renderFolder(createLibraryServices(buildFolder('finance', { approvers })));

    expect(await screen.findByText(/approval to .Layla., then .Reem/)).toBeOnTheScreen();
  });

  it('keeps a refused upload, and offers another folder for it', async () => {
    const services = createLibraryServices();
    services.pickers.pickFiles.mockResolvedValue([buildTemporaryFile()]);
    services.api.refuse('POST /folders/finance/documents', 403, 'forbidden');
    await renderFolder(services);

    await pressButton('Add');
    await pressButton('Upload a file');

    expect(await screen.findByText("You don't have permission to do this.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move' })).toBeOnTheScreen();
  });

  it('deletes a document after a confirmation', async () => {
    const services = createLibraryServices();
    services.api.on(
      'DELETE /documents/contract',
      () => services.api.on('GET /folders/finance/documents', buildPage()) && null,
    );
    await renderFolder(services);

    fireEvent(await screen.findByText('Contract'), 'longPress');
    await pressButton('Delete');
    await screen.findByText('Delete Contract?');
    await pressButton('Delete');

    expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
  });
});

it('shows a taken name beside the field and keeps what was typed', async () => {
  const services = createLibraryServices();
  services.api.refuse('PUT /documents/contract/name', 409, 'name_taken');
  await renderScreen(NameLibraryItemScreen, {
    services,
    params: { kind: 'document', id: 'contract', name: 'Contract' },
  });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Plan');
  await pressButton('Save');

  expect(await screen.findByText(/already has something with that name/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plan');
});

describe('a reply that arrives after the user has moved on', () => {
  /** Holds `route` while `submit` runs and the user opens a document, then answers it. */
  async function answerAfterLeaving(Component, params, route, submit) {
    const services = createLibraryServices();
    let sendReply;
    services.api.on(route, () => new Promise(resolve => (sendReply = resolve)));
    await renderScreen(Component, { services, params, otherRoutes: ['Document'] });
    await submit();
    await waitFor(() => expect(sendReply).toBeDefined());
    await act(async () => navigationRef.goBack());
    await act(async () => navigationRef.navigate('Document', { documentId: 'contract' }));
    await act(async () => sendReply(null));
  }

  const params = { kind: 'document', id: 'contract', name: 'Contract' };

  it('closes no screen after a rename', async () => {
    await answerAfterLeaving(NameLibraryItemScreen, params, 'PUT /documents/contract/name', () =>
      pressButton('Save'),
    );

    expect(getCurrentRoute().name).toBe('Document');
  });

  it('closes no screen after a move', async () => {
    await answerAfterLeaving(MoveLibraryItemScreen, params, 'PUT /documents/contract/location', async () =>
      fireEvent.press(await screen.findByRole('radio')),
    );

    expect(getCurrentRoute().name).toBe('Document');
  });
});

it('offers neither a folder nor its subfolders as its own destination', async () => {
  const services = createLibraryServices();
  const archive = buildFolder('archive');
  const folders = [archive, buildFolder('old', { ancestors: [archive] }), buildFolder('legal')];
  services.api.on('GET /writable-folders', buildPage(...folders));
  await renderScreen(MoveLibraryItemScreen, {
    services,
    params: { kind: 'folder', id: 'archive', name: 'Archive' },
  });

  await screen.findByText('Legal');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('finds a destination whatever the spelling of its hamza', async () => {
  const services = createLibraryServices();
  services.api.on(
    'GET /writable-folders',
    buildPage(buildFolder('leave', { name: 'الإجازات' }), buildFolder('legal')),
  );
  await renderScreen(MoveLibraryItemScreen, {
    services,
    params: { kind: 'document', id: 'contract', name: 'Contract' },
  });
  await screen.findByText('Legal');

  fireEvent.changeText(screen.getByLabelText('Search folders'), 'اجازات');

  expect(screen.getByRole('radio')).toHaveTextContent(/الإجازات/);
});
