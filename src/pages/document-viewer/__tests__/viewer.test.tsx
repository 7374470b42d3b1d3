import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSettingsStore } from '@/entities/settings';
import { navigationRef } from '@/shared/navigation';
import { buildDocument, buildRouteProgress, SHA256 } from '@test/factories/documents';
import { buildColleague } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { getCurrentRoute, renderScreen } from '@test/render';
import { DocumentDecisionScreen, DocumentDetailsScreen, DocumentScreen } from '..';

const TARGET = { documentId: 'contract', documentName: 'Contract.pdf', version: 1, sha256: SHA256 };

function createViewerServices(overrides) {
  const services = createFakeServices();
  services.api.on('GET /documents/contract', buildDocument(overrides));
  services.files.remoteFiles.set('/documents/contract/versions/1', 'content');
  return services;
}

function renderViewer(services) {
  return renderScreen(DocumentScreen, {
    services,
    params: { documentId: 'contract' },
    otherRoutes: ['DocumentDecision'],
  });
}

async function renderDecision(decision) {
  const services = createFakeServices();
  services.api.on(`POST /documents/contract/${decision}`, null);
  await renderScreen(DocumentDecisionScreen, { services, params: { decision, target: TARGET } });
  return services;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

afterEach(() => useSettingsStore.setState({ appLock: false }));

describe('viewer', () => {
  it('shows the position in a PDF', async () => {
    await renderViewer(createViewerServices());

    fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', 2, 5);

    expect(screen.getByText('Page 2 of 5')).toBeOnTheScreen();
  });

  it('hands another type of file to another app', async () => {
    const services = createViewerServices({ name: 'Plan.docx', mime: 'application/msword' });
    await renderViewer(services);

    await pressButton('Open in another app');

    expect(services.files.openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Plan.docx' }));
  });

  it('explains a PDF that it cannot draw', async () => {
    await renderViewer(createViewerServices());

    fireEvent(await screen.findByTestId('pdf-view'), 'error');

    expect(screen.getByText("Can't show this file")).toBeOnTheScreen();
  });

  it("deletes the phone's copy once access is revoked", async () => {
    const services = createViewerServices();
    const { account } = await renderViewer(services);
    await screen.findByTestId('pdf-view');

    services.api.refuse('GET /documents/contract', 404, 'not_found');
    await act(() => account.queryClient.invalidateQueries({ queryKey: ['documents'] }));

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    expect(services.files.contents.size).toBe(0);
  });

  it('closes no other screen when a deletion completes after the user has moved on', async () => {
    const services = createViewerServices({ canWrite: true });
    let sendReply;
    services.api.on('DELETE /documents/contract', () => new Promise(resolve => (sendReply = resolve)));
    await renderViewer(services);
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');
    await act(async () => navigationRef.goBack());
    await act(async () => navigationRef.navigate('DocumentDecision'));

    await act(async () => sendReply(null));

    expect(getCurrentRoute().name).toBe('DocumentDecision');
  });

  it("offers no decision during another approver's turn", async () => {
    await renderViewer(createViewerServices({ route: buildRouteProgress('omar') }));

    await screen.findByText('Waiting for Omar');

    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('allows no approval of a file that did not download', async () => {
    const services = createViewerServices({ route: buildRouteProgress('sara') });
    services.files.download.mockRejectedValue(new Error('No network'));
    await renderViewer(services);

    await screen.findByText("Couldn't load this");

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('decides on the version that it shows', async () => {
    await renderViewer(createViewerServices({ route: buildRouteProgress('sara') }));
    await screen.findByTestId('pdf-view');

    await pressButton('Approve');

    expect(getCurrentRoute().params).toEqual({ decision: 'approve', target: TARGET });
  });
});

describe('decision', () => {
  it('sends the version, the hash and the comment', async () => {
    const services = await renderDecision('approve');

    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Fine');
    await pressButton('Approve');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    const [request] = services.api.getRequests('POST /documents/contract/approve');
    expect(request.body).toEqual({ version: 1, sha256: SHA256, comment: 'Fine' });
  });

  it('sends nothing when the confirmation of app lock is cancelled', async () => {
    const services = await renderDecision('approve');
    act(() => useSettingsStore.setState({ appLock: true }));
    services.deviceSecurity.authenticate.mockResolvedValue(false);

    await pressButton('Approve');

    await waitFor(() => expect(services.deviceSecurity.authenticate).toHaveBeenCalled());
    expect(services.api.getRequests('POST /documents/contract/approve')).toEqual([]);
  });

  it('says so when a newer version has replaced the reviewed one', async () => {
    const services = await renderDecision('approve');
    services.api.refuse('POST /documents/contract/approve', 409, 'document_changed');

    await pressButton('Approve');

    expect(await screen.findByText(/There is a newer version/)).toBeOnTheScreen();
  });

  it('requires a reason for a rejection', async () => {
    const services = await renderDecision('reject');

    fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
    await pressButton('Reject');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
    expect(services.api.getRequests('POST /documents/contract/reject')).toEqual([]);
  });
});

it('shows in the timeline who decided, who was replaced and who is next', async () => {
  const steps = [
    { id: 'layla', state: 'approved', comment: 'Looks right' },
    { id: 'yousef', state: 'skipped', isReassigned: true },
    { id: 'omar', state: 'pending' },
    { id: 'reem', state: 'pending' },
  ].map(step => ({ ...step, approver: buildColleague(step.id), actedAt: null }));
  const routes = [{ ...buildRouteProgress('omar'), id: 'route', version: 1, steps }];
  await renderScreen(DocumentDetailsScreen, {
    services: createViewerServices({ routes }),
    params: { documentId: 'contract' },
  });

  expect(await screen.findByTestId('timeline')).toHaveTextContent(
    /LaylaApprovedLooks rightYousefReassigned to a colleagueOmarDeciding nowReemNot yet their turn/,
  );
});
