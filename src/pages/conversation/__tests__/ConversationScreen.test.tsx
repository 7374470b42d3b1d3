import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '@test/fakes';
import { Refusal } from '@test/fakes/api';
import { FakeChatServer } from '@test/fakes/chat-server';
import { getCurrentRoute, renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { useDeviceStore } from '@/shared/lib';
import { ConversationScreen } from '../ConversationScreen';
import { renderConversation } from './render-conversation';

// With real timers, FlashList, React Query and receipts would update the screen outside `act`.
jest.useFakeTimers();

let services, team;

beforeEach(() => {
  services = createFakeServices();
  team = new FakeChatServer(services).addConversation();
});

afterEach(() => jest.restoreAllMocks());

function publish(event) {
  return act(async () => services.socketServer.emit(event));
}

function waitForReceiptInterval() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

function sendText(text) {
  fireEvent.changeText(screen.getByTestId('composer'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function scrollTimeline({ offset, contentHeight, listHeight }) {
  fireEvent.scroll(screen.getByTestId('timeline'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: contentHeight },
      layoutMeasurement: { width: 400, height: listHeight },
    },
  });
}

async function listMenuActions(text) {
  fireEvent(await screen.findByText(text), 'longPress');
  const buttons = within(await screen.findByLabelText('Dialog')).getAllByRole('button', {
    name: /^(?!Close)/,
  });
  return buttons.map(button => within(button).getByText(/./).props.children);
}

const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString();

it('shows a sent message with its tick', async () => {
  await renderConversation(services);

  sendText('Hello');

  expect(await screen.findByText('sent')).toBeOnTheScreen();
});

it('counts the readers of an own message', async () => {
  team.addMessage({ senderId: 'sara' });
  await renderConversation(services);

  await publish(team.markRead('omar', 1));

  expect(await screen.findByText('read by 1')).toBeOnTheScreen();
});

it('offers Retry for a refused message', async () => {
  services.socketServer.on('message.send', () => {
    throw new Refusal(403, 'forbidden');
  });
  await renderConversation(services);

  sendText('Hello');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it.each([
  ['in the background', { isForeground: false }],
  ['locked', { isLocked: true }],
])('sends no read receipt while %s', async (_state, deviceState) => {
  team.addMessage();
  useDeviceStore.setState(deviceState);

  await renderConversation(services);
  await waitForReceiptInterval();

  expect(services.socketServer.getFrames('message.read')).toEqual([]);
});

it('sends the read receipt on returning to the foreground', async () => {
  team.addMessage();
  useDeviceStore.setState({ isForeground: false });
  await renderConversation(services);

  act(() => useDeviceStore.setState({ isForeground: true }));

  await waitFor(() =>
    expect(services.socketServer.getFrames('message.read')).toMatchObject([{ sequence: 1 }]),
  );
});

it.each(['en', 'ar'])('lays out Arabic after a mention right to left in the %s interface', async language => {
  team.addMessage({ text: '@sara راجعي ملف Q3' });

  await renderConversation(services, { language });

  expect(await screen.findByText(/راجعي ملف/)).toHaveStyle({ writingDirection: 'rtl' });
});

it.each([
  [
    'an own message of 14 minutes',
    { senderId: 'sara', sentAt: minutesAgo(14) },
    ['Edit', 'Star', 'Delete for everyone'],
  ],
  [
    'an own message of 16 minutes',
    { senderId: 'sara', sentAt: minutesAgo(16) },
    ['Star', 'Delete for everyone'],
  ],
  ["another user's message", {}, ['Star']],
])('offers the long-press actions of %s', async (_subject, overrides, expectedActions) => {
  team.addMessage(overrides);
  await renderConversation(services);

  expect(await listMenuActions('Message 1')).toEqual(expectedActions);
});

it("opens the sender's profile from the actions of a group message", async () => {
  team.addMessage();
  await renderConversation(services, { otherRoutes: ['Colleague'] });
  fireEvent.press(screen.getByRole('button', { name: /^Message actions/ }));

  fireEvent.press(screen.getByRole('button', { name: 'View profile' }));

  expect(getCurrentRoute()).toEqual({ name: 'Colleague', params: { userId: 'omar' } });
});

it('keeps following the end when shrinking content pulls the offset back', async () => {
  team.addMessages(20);
  team.markRead('sara', 20);
  await renderConversation(services);
  fireEvent(screen.getByTestId('timeline'), 'contentSizeChange', 400, 2000);
  scrollTimeline({ offset: 1100, contentHeight: 2000, listHeight: 900 });

  scrollTimeline({ offset: 1050, contentHeight: 1950, listHeight: 600 });

  expect(screen.queryByRole('button', { name: 'Jump to latest' })).not.toBeOnTheScreen();
});

it.each([
  ['shows the sticky day over a list that scrolls', 2000, 1],
  ['hides the sticky day over a list that fits', 900, 0],
])('%s', async (_behaviour, contentHeight, expectedCount) => {
  const { message } = team.addMessage();
  await renderConversation(services);
  fireEvent(screen.getByTestId('timeline'), 'contentSizeChange', 400, contentHeight);

  fireEvent(screen.getByTestId('timeline'), 'viewableItemsChanged', {
    viewableItems: [{ item: { type: 'message', day: '2027-01-04', message } }],
  });

  expect(screen.queryAllByTestId('sticky-day', { includeHiddenElements: true })).toHaveLength(expectedCount);
});

it('explains a link that no app opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  team.addMessage({ text: 'omar@example.com' });
  await renderConversation(services);

  fireEvent.press(await screen.findByRole('link'));

  expect(await screen.findByText('No app on this phone opens this link.')).toBeOnTheScreen();
});

describe('a conversation that is not stored', () => {
  function renderUnknownConversation() {
    return renderScreen(ConversationScreen, {
      services,
      modules: [chatModule],
      params: { conversationId: 'unknown' },
    });
  }

  it('is unavailable when the server does not know it', async () => {
    services.api.refuse('GET /conversations/unknown', 404, 'not_found');

    await renderUnknownConversation();

    expect(await screen.findByText("This chat isn't available")).toBeOnTheScreen();
  });

  it('offers Retry when the server does not answer', async () => {
    await renderUnknownConversation();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('draws the stored messages before any network reply', async () => {
  team.addMessage();
  const { manager } = await renderConversation(services);
  screen.unmount();
  manager.closeAccount();
  services.socketServer.isReachable = false;
  services.api.handlers.clear();

  await renderConversation(services);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});
