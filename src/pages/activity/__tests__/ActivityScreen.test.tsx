import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { settingsModule, useSettingsStore } from '@/entities/settings';
import { useDeviceStore } from '@/shared/lib';
import { createFakeServices } from '@test/fakes';
import { Refusal } from '@test/fakes/api';
import { getCurrentRoute, renderScreen } from '@test/render';
import { ActivityScreen } from '../ActivityScreen';

const SHA256 = 'a'.repeat(64);
const APPROVAL_ROUTE = 'POST /documents/subject/approve';
const DOCUMENT_ACTION = {
  type: 'action',
  kind: 'document_approval',
  parameters: { documentId: 'subject', documentName: 'Contract.pdf', version: 2, sha256: SHA256 },
};

function buildItem(overrides) {
  return {
    id: 'item',
    type: 'notification',
    kind: 'document_approved',
    parameters: {},
    refType: 'document',
    refId: 'subject',
    title: 'Maintenance contract',
    body: 'From Fahad',
    createdAt: '2027-01-10T06:00:00Z',
    read: false,
    ...overrides,
  };
}

/** Renders the segment that holds `itemOverrides`, over a server that records reads. */
async function renderActivity(itemOverrides = {}, announcements = []) {
  const services = createFakeServices();
  const item = buildItem(itemOverrides);
  const markRead = () => void (item.read = true);
  services.api
    .on('GET /activity', ({ query }) => ({ items: query.type === item.type ? [item] : [], nextCursor: null }))
    .on('GET /activity/counts', () => ({
      unreadNotifications: Number(item.type === 'notification' && !item.read),
      openActions: Number(item.type === 'action'),
      unreadAnnouncements: announcements.length,
    }))
    .on('GET /announcements', { items: announcements, nextCursor: null })
    .on('POST /activity/read', markRead)
    .on('POST /activity/read-all', markRead)
    .on(APPROVAL_ROUTE, {});
  await renderScreen(ActivityScreen, {
    services,
    modules: [settingsModule],
    params: { segment: item.type === 'action' ? 'pending' : 'notifications' },
    otherRoutes: ['Announcement', 'Conversation', 'Document', 'Meeting', 'Task', 'TimesheetReview'],
  });
  await screen.findByText(item.title);
  return services;
}

it.each([
  [{ refType: 'document' }, 'Document', { documentId: 'subject' }],
  [{ refType: 'meeting' }, 'Meeting', { meetingId: 'subject' }],
  [{ refType: 'task' }, 'Task', { taskId: 'subject' }],
  [{ refType: 'timesheet' }, 'TimesheetReview', { timesheetId: 'subject' }],
  [{ refType: 'timer' }, 'Home', { screen: 'Projects', params: { segment: 'timesheet' } }],
  [
    { refType: 'conversation', parameters: { sequence: 7 } },
    'Conversation',
    { conversationId: 'subject', sequence: 7 },
  ],
])('opens the subject of %j', async (item, name, params) => {
  await renderActivity({ ...item, read: true });

  fireEvent.press(screen.getByText('Maintenance contract'));

  expect(getCurrentRoute()).toEqual({ name, params });
});

it('marks an opened notification as read', async () => {
  const { api } = await renderActivity();

  fireEvent.press(screen.getByText('Maintenance contract'));

  await waitFor(() =>
    expect(api.getRequests('POST /activity/read')).toMatchObject([{ body: { itemIds: ['item'] } }]),
  );
});

it('clears the unread marks with one press', async () => {
  await renderActivity();
  await screen.findByLabelText('Unread');

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});

it('pins two announcements and counts the others', async () => {
  const announcements = [1, 2, 3].map(id => ({ id, title: `News ${id}`, body: 'Text' }));

  await renderActivity({}, announcements);

  await screen.findByText('More unread announcements (1)');
  expect(screen.getAllByText(/^News/)).toHaveLength(2);
});

it('marks a listed action as seen', async () => {
  const { api } = await renderActivity(DOCUMENT_ACTION);

  await waitFor(() => expect(api.getRequests('POST /activity/read')).toHaveLength(1));
});

it('marks nothing as seen while locked', async () => {
  useDeviceStore.setState({ isLocked: true });

  const { api } = await renderActivity(DOCUMENT_ACTION);

  expect(api.getRequests('POST /activity/read')).toEqual([]);
});

it('approves the listed version of a document inline', async () => {
  const { api } = await renderActivity(DOCUMENT_ACTION);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  await waitFor(() =>
    expect(api.getRequests(APPROVAL_ROUTE)).toMatchObject([{ body: { version: 2, sha256: SHA256 } }]),
  );
});

it('approves nothing if app lock is on and the confirmation fails', async () => {
  const { api, deviceSecurity } = await renderActivity({ ...DOCUMENT_ACTION, read: true });
  act(() => useSettingsStore.setState({ appLock: true }));
  deviceSecurity.authenticate.mockResolvedValue(false);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  await waitFor(() => expect(deviceSecurity.authenticate).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Approve', busy: false });
  expect(api.getRequests(APPROVAL_ROUTE)).toEqual([]);
});

it('offers no inline approval for a task', async () => {
  await renderActivity({ type: 'action', kind: 'task_assignment', refType: 'task', read: true });

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('does not offer to mark notifications read when they have failed to load', async () => {
  const services = createFakeServices();
  services.api
    .on('GET /activity', () => {
      throw new Refusal(403, 'forbidden');
    })
    .on('GET /activity/counts', { unreadNotifications: 3, openActions: 2, unreadAnnouncements: 0 })
    .on('GET /announcements', { items: [], nextCursor: null });

  await renderScreen(ActivityScreen, { services, modules: [settingsModule] });
  await screen.findByText('Pending (2)');

  expect(screen.queryByRole('button', { name: 'Mark all read' })).not.toBeOnTheScreen();
});
