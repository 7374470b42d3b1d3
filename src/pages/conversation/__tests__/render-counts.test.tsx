import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { spyOnTextRenders } from '@test/render-spy';
import { renderConversation } from './render-conversation';

jest.useFakeTimers();

const TIME = expect.stringMatching(/^\[\d\d:\d\d\]$/);

let services, team, takeRenderedTexts;

/** Covers the delays of receipts, of saving the draft, and of FlashList's off-screen rows. */
function runPendingUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function publish(event) {
  await act(async () => services.socketServer.emit(event));
  await runPendingUpdates();
}

beforeEach(async () => {
  services = createFakeServices();
  team = new FakeChatServer(services).addConversation();
  team.addMessages(4, { senderId: 'sara' });
  team.markRead('omar', 1);
  takeRenderedTexts = spyOnTextRenders();
  await renderConversation(services);
  await runPendingUpdates();
  takeRenderedTexts();
});

afterEach(() => jest.restoreAllMocks());

it('renders only the composer for a keystroke', async () => {
  fireEvent.changeText(screen.getByTestId('composer'), 'H');
  await runPendingUpdates();

  expect(new Set(takeRenderedTexts())).toEqual(new Set(['>']));
});

it('renders only the new row for an incoming message', async () => {
  await publish(team.addMessage());

  expect(takeRenderedTexts()).toEqual([TIME, 'Omar', 'Message 5']);
});

it('renders only the changed row for an edit', async () => {
  await publish(team.changeMessage(3, { text: 'Corrected' }));

  expect(takeRenderedTexts()).toEqual([TIME, 'Corrected', 'sent']);
});

it('renders only the newly covered ticks for a receipt', async () => {
  await publish(team.markRead('omar', 3));

  expect(takeRenderedTexts()).toEqual(['read by 1', 'read by 1']);
});
