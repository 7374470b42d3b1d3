import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { getCurrentRoute, renderScreen } from '@test/render';
import { spyOnTextRenders } from '@test/render-spy';
import { chatModule } from '@/entities/chat';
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

describe('with 500 chats', () => {
  let chats, takeRenderedTexts;

  /** Covers the delays of receipts and of FlashList's off-screen rows. */
  function runPendingUpdates() {
    return act(() => jest.advanceTimersByTimeAsync(1000));
  }

  async function listRenderedTitles(event) {
    await act(async () => services.socketServer.emit(event));
    await runPendingUpdates();
    return [...new Set(takeRenderedTexts().filter(text => /^Chat\d+$/.test(text)))];
  }

  beforeEach(async () => {
    chats = Array.from({ length: 500 }, (_, index) => server.addConversation(`chat${index}`));
    chats.forEach((chat, index) =>
      chat.addMessage({
        senderId: 'sara',
        sentAt: new Date(Date.now() - (index + 1) * 60_000).toISOString(),
      }),
    );
    takeRenderedTexts = spyOnTextRenders();
    await renderList();
    await screen.findByText('Chat0');
    await runPendingUpdates();
    takeRenderedTexts();
  });

  it.each([
    ['the top chat', 0],
    ['a chat on screen', 3],
    ['a chat far below the screen', 499],
  ])('renders only the row of %s for its incoming message', async (_position, index) => {
    expect(await listRenderedTitles(chats[index].addMessage())).toEqual([`Chat${index}`]);
  });

  it('renders only one row for a receipt', async () => {
    expect(await listRenderedTitles(chats[3].markRead('omar', 1))).toEqual(['Chat3']);
  });
});
