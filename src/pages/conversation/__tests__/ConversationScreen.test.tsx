import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '@test/fakes';
import { Refusal } from '@test/fakes/api';
import { FakeChatServer } from '@test/fakes/chat-server';
import { renderScreen } from '@test/render';
import { chatModule } from '@/entities/chat';
import { useDeviceStore } from '@/shared/lib';
import { ConversationScreen } from '../ConversationScreen';
import * as logLine from '../message/LogLine';

// With real timers, FlashList, React Query and receipts would update the screen outside `act`.
jest.useFakeTimers();

let services, team;

beforeEach(() => {
  services = createFakeServices();
  team = new FakeChatServer(services).addConversation();
});

afterEach(() => jest.restoreAllMocks());

async function renderConversation(options = {}) {
  const rendered = await renderScreen(ConversationScreen, {
    services,
    modules: [chatModule],
    params: { conversationId: 'team' },
    ...options,
  });
  await screen.findByTestId('composer');
  const timeline = screen.queryByTestId('timeline');
  if (timeline) {
    fireEvent(screen.getByTestId('timeline-frame'), 'layout', { nativeEvent: { layout: { height: 900 } } });
    fireEvent(timeline, 'contentSizeChange', 400, 900);
  }
  return rendered;
}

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

async function listMenuActions(text) {
  fireEvent(await screen.findByText(text), 'longPress');
  const buttons = within(await screen.findByLabelText('Dialog')).getAllByRole('button', {
    name: /^(?!Close)/,
  });
  return buttons.map(button => within(button).getByText(/./).props.children);
}

const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString();

it('shows a sent message with its tick', async () => {
  await renderConversation();

  sendText('Hello');

  expect(await screen.findByText('sent')).toBeOnTheScreen();
});

it('counts the readers of an own message', async () => {
  team.addMessage({ senderId: 'sara' });
  await renderConversation();

  await publish(team.markRead('omar', 1));

  expect(await screen.findByText('read by 1')).toBeOnTheScreen();
});

it('offers Retry for a refused message', async () => {
  services.socketServer.on('message.send', () => {
    throw new Refusal(403, 'forbidden');
  });
  await renderConversation();

  sendText('Hello');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('keeps a message that is over the limit in the composer', async () => {
  await renderConversation();

  sendText('x'.repeat(10_001));

  expect(screen.getByTestId('composer').props.value).toHaveLength(10_001);
  expect(screen.getByText('Use at most 10000 characters.')).toBeOnTheScreen();
});

it.each([
  ['in the background', { isForeground: false }],
  ['locked', { isLocked: true }],
])('sends no read receipt while %s', async (_state, deviceState) => {
  team.addMessage();
  useDeviceStore.setState(deviceState);

  await renderConversation();
  await waitForReceiptInterval();

  expect(services.socketServer.getFrames('message.read')).toEqual([]);
});

it('sends the read receipt on returning to the foreground', async () => {
  team.addMessage();
  useDeviceStore.setState({ isForeground: false });
  await renderConversation();

  act(() => useDeviceStore.setState({ isForeground: true }));

  await waitFor(() =>
    expect(services.socketServer.getFrames('message.read')).toMatchObject([{ sequence: 1 }]),
  );
});

it.each(['en', 'ar'])('lays out Arabic after a mention right to left in the %s interface', async language => {
  team.addMessage({ text: '@sara راجعي ملف Q3' });

  await renderConversation({ language });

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
  await renderConversation();

  expect(await listMenuActions('Message 1')).toEqual(expectedActions);
});

it('completes a mention from the picker', async () => {
  await renderConversation();
  fireEvent.changeText(screen.getByTestId('composer'), 'Ask @om');

  fireEvent.press(await screen.findByRole('button', { name: /@omar/ }));

  expect(screen.getByTestId('composer')).toHaveDisplayValue('Ask @omar ');
});

it('keeps the caret at the end of a mention after a backspace', async () => {
  await renderConversation();
  fireEvent.changeText(screen.getByTestId('composer'), '@omx');
  const { onChangeText, onSelectionChange } = screen.getByTestId('composer').props;
  act(() => {
    onChangeText('@om');
    onSelectionChange({ nativeEvent: { selection: { start: 3, end: 3 } } });
  });

  fireEvent.press(await screen.findByRole('button', { name: /@omar/ }));

  expect(screen.getByTestId('composer')).toHaveDisplayValue('@omar ');
});

it('explains a link that no app opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  team.addMessage({ text: 'omar@example.com' });
  await renderConversation();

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

it('restores the draft after a restart', async () => {
  const { manager } = await renderConversation();
  fireEvent.changeText(screen.getByTestId('composer'), 'Unfinished');
  screen.unmount();
  manager.closeAccount();

  await renderConversation();

  expect(screen.getByTestId('composer')).toHaveDisplayValue('Unfinished');
});

it('draws the stored messages before any network reply', async () => {
  team.addMessage();
  const { manager } = await renderConversation();
  screen.unmount();
  manager.closeAccount();
  services.socketServer.isReachable = false;
  services.api.handlers.clear();

  await renderConversation();

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

describe('render counts', () => {
  let renderLine;

  beforeEach(async () => {
    team.addMessages(4, { senderId: 'sara' });
    renderLine = jest.spyOn(logLine, 'LogLine');
    await renderConversation();
    await waitForReceiptInterval();
    renderLine.mockClear();
  });

  it('renders no row for a keystroke', () => {
    fireEvent.changeText(screen.getByTestId('composer'), 'H');

    expect(renderLine).not.toHaveBeenCalled();
  });

  it('renders only the new row for an incoming message', async () => {
    await publish(team.addMessage());

    expect(renderLine.mock.calls.map(([props]) => props.isOwn)).toEqual([false]);
  });

  it('renders only the ticks for a receipt', async () => {
    await publish(team.markRead('omar', 2));

    expect(await screen.findAllByText('read by 1')).toHaveLength(2);
    expect(renderLine).not.toHaveBeenCalled();
  });
});
