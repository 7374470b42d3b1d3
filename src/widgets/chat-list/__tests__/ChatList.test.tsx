import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { getCurrentRoute, renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import * as avatar from '@/entities/chat/ui/ConversationAvatar';
import { ChatList } from '../ChatList';

// With real timers, FlashList and receipts would update the list outside `act`.
jest.useFakeTimers();

let services, server;

beforeEach(() => {
  services = createFakeServices();
  server = new FakeChatServer(services);
});

afterEach(() => jest.restoreAllMocks());

function renderList() {
  return renderScreen(ChatList, { services, modules: [chatModule], otherRoutes: ['Conversation'] });
}

async function listRowTitles() {
  const rows = await screen.findAllByRole('button', { name: /^(Old|Recent|Pinned)/ });
  return rows.map(row => row.props.accessibilityLabel.split(' ')[0]);
}

it('invites the user to start a chat when there is none', async () => {
  await renderList();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('lists pinned chats first, then by latest message', async () => {
  server.addConversation('old').addMessage({ sentAt: '2027-01-02T00:00:00Z' });
  server.addConversation('recent').addMessage({ sentAt: '2027-01-03T00:00:00Z' });
  server.addConversation('pinned', { isPinned: true });

  await renderList();

  expect(await listRowTitles()).toEqual(['Pinned', 'Recent', 'Old']);
});

it('announces the unread count and the mention', async () => {
  server.addConversation().addMessages(2, { mentionUserIds: ['sara'] });

  await renderList();

  expect(await screen.findByRole('button', { name: /^Team · 2 unread · mentions you/ })).toBeOnTheScreen();
});

it('keeps a two-word first name whole in the preview', async () => {
  server.addConversation().addMessage({ sender: { id: 'abdullah', displayName: 'عبد الله الشمري' } });

  await renderList();

  expect(await screen.findByText('عبد الله')).toBeOnTheScreen();
});

it('opens a chat', async () => {
  server.addConversation();
  await renderList();

  fireEvent.press(await screen.findByText('Team'));

  expect(getCurrentRoute()).toEqual({ name: 'Conversation', params: { conversationId: 'team' } });
});

it('draws the stored chats before any network reply', async () => {
  server.addConversation();
  const { manager } = await renderList();
  await screen.findByText('Team');
  screen.unmount();
  manager.closeAccount();
  services.socketServer.isReachable = false;

  await renderList();

  expect(screen.getByText('Team')).toBeOnTheScreen();
});

it('renders only one of 500 chats for an incoming message', async () => {
  const [newest] = Array.from({ length: 500 }, (_, index) => server.addConversation(`chat${index}`));
  newest.addMessage();
  const renderAvatar = jest.spyOn(avatar, 'ConversationAvatar');
  await renderList();
  await screen.findByText('Message 1');
  // FlashList mounts its off-screen rows a frame after the visible ones.
  await act(() => jest.advanceTimersByTimeAsync(500));
  renderAvatar.mockClear();

  await act(async () => services.socketServer.emit(newest.addMessage()));

  expect([...new Set(renderAvatar.mock.calls.map(([props]) => props.conversation.id))]).toEqual(['chat0']);
});
