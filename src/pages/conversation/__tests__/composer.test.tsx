import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAttachment } from '@test/factories/attachments';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { pressButton } from '@test/press';
import { getChat } from '@/entities/chat';
import { navigationRef } from '@/shared/navigation';
import { renderConversation } from './render-conversation';

jest.useFakeTimers();

let services, team;

beforeEach(() => {
  services = createFakeServices();
  team = new FakeChatServer(services).addConversation();
});

function typeText(text) {
  fireEvent.changeText(screen.getByTestId('composer'), text);
}

async function startReply() {
  await pressButton(/^Message actions/);
  await pressButton('Reply');
}

it('keeps a message that is over the limit in the composer', async () => {
  await renderConversation(services);

  typeText('x'.repeat(10_001));
  await pressButton('Send');

  expect(screen.getByTestId('composer').props.value).toHaveLength(10_001);
  expect(screen.getByText('Use at most 10000 characters.')).toBeOnTheScreen();
});

it('completes a mention from the picker', async () => {
  await renderConversation(services);
  typeText('Ask @om');

  fireEvent.press(await screen.findByRole('button', { name: /@omar/ }));

  expect(screen.getByTestId('composer')).toHaveDisplayValue('Ask @omar ');
});

it('keeps the caret at the end of a mention after a backspace', async () => {
  await renderConversation(services);
  typeText('@omx');
  const { onChangeText, onSelectionChange } = screen.getByTestId('composer').props;
  act(() => {
    onChangeText('@om');
    onSelectionChange({ nativeEvent: { selection: { start: 3, end: 3 } } });
  });

  fireEvent.press(await screen.findByRole('button', { name: /@omar/ }));

  expect(screen.getByTestId('composer')).toHaveDisplayValue('@omar ');
});

it('restores the draft after a restart', async () => {
  const { manager } = await renderConversation(services);
  typeText('Unfinished');
  screen.unmount();
  manager.closeAccount();

  await renderConversation(services);

  expect(screen.getByTestId('composer')).toHaveDisplayValue('Unfinished');
});

it('drops a draft that a second screen of the conversation has sent', async () => {
  const { account } = await renderConversation(services);
  typeText('Unfinished');
  await act(() => jest.advanceTimersByTimeAsync(500));

  act(() => getChat(account).drafts.saveText('team', ''));

  expect(screen.getByTestId('composer')).toHaveDisplayValue('');
});

it('quotes a file by its name in the reply bar', async () => {
  team.addMessage({ kind: 'file', text: null, attachment: buildAttachment('plan', { name: 'Plan.pdf' }) });
  await renderConversation(services);

  await startReply();

  expect(screen.getAllByText('Plan.pdf')).toHaveLength(2);
});

it('closes the reply bar when its message is deleted', async () => {
  team.addMessage();
  await renderConversation(services);
  await startReply();

  await act(async () => services.socketServer.emit(team.changeMessage(1, { deleted: true, text: null })));

  expect(screen.queryByText(/^Replying to/)).not.toBeOnTheScreen();
});

it('asks before going back discards an edit', async () => {
  team.addMessage({ senderId: 'sara' });
  await renderConversation(services);
  fireEvent(screen.getByText('Message 1'), 'longPress');
  await pressButton('Edit');
  typeText('Message 1, corrected');

  await act(async () => navigationRef.goBack());

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
