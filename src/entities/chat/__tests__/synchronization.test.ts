import fc from 'fast-check';
import { waitFor } from '@testing-library/react-native';
import { openAccount } from '@test/account';
import { createFakeServices } from '@test/fakes';
import { FakeChatServer } from '@test/fakes/chat-server';
import { Chat } from '../model/chat';

const MAX_SEQUENCE = 10_000;

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startChat(messageCount = 3) {
  const services = createFakeServices();
  const server = new FakeChatServer(services);
  const team = server.addConversation();
  team.addMessages(messageCount);
  const files = { deleteDownloads: jest.fn() };
  let chat;
  await openAccount({ services, modules: [{ start: account => (chat = new Chat(account, files)).start() }] });
  await chat.sync.catchUp();
  const publish = event => services.socketServer.emit(event);
  return { services, server, team, chat, files, publish };
}

const readMessages = chat => chat.store.readMessages('team', 1, MAX_SEQUENCE);

it('receives on reconnection everything that changed while disconnected', async () => {
  const { services, team, chat } = await startChat();
  team.addMessages(60);
  team.changeMessage(1, { text: 'Edited' });
  team.changeMessage(2, { text: null, deleted: true });

  services.socketServer.emit({ type: 'ready' });
  await flushPromises();

  expect(readMessages(chat)).toEqual(team.messages);
});

it('pulls the missing message when an event skips a version', async () => {
  const { team, chat, publish } = await startChat();
  team.addMessage();

  publish(team.addMessage());
  await flushPromises();

  expect(readMessages(chat)).toEqual(team.messages);
});

it('finds a lost last event on the heartbeat', async () => {
  const { team, chat, publish } = await startChat();
  team.addMessage();

  publish({ type: 'pong' });
  await flushPromises();

  expect(readMessages(chat)).toEqual(team.messages);
});

it('repeats a lost read receipt on the heartbeat', async () => {
  const { services, chat, publish } = await startChat();
  const countReceipts = () => services.socketServer.getFrames('message.read').length;
  chat.receipts.markRead('team', 3);
  await waitFor(() => expect(countReceipts()).toBe(1));

  publish({ type: 'pong' });

  await waitFor(() => expect(countReceipts()).toBe(2));
});

it('takes only the newest page when it is far behind', async () => {
  const { team, chat } = await startChat();
  team.addMessages(5000);

  await chat.sync.catchUp();

  expect(readMessages(chat)).toEqual(team.messages.slice(-50));
});

it('follows a server that was restored to an earlier version', async () => {
  const { server, chat } = await startChat(10);
  const restoredTeam = server.addConversation();
  restoredTeam.addMessages(4);

  await chat.sync.catchUp();

  expect(readMessages(chat)).toEqual(restoredTeam.messages);
});

it('erases a conversation that is missing from the list', async () => {
  const { server, chat } = await startChat();
  server.conversations.clear();

  await chat.sync.catchUp();

  expect([chat.store.listConversations(), readMessages(chat)]).toEqual([[], []]);
});

it('clears the badge when another device reads the chat', async () => {
  const { team, chat, publish } = await startChat();

  publish(team.markRead('sara', 3));

  expect(chat.store.getConversation('team').unreadCount).toBe(0);
});

it('corrects the badge when an unread message is deleted', async () => {
  const { team, chat, publish } = await startChat();

  publish(team.changeMessage(2, { text: null, deleted: true }));
  await flushPromises();

  expect(chat.store.getConversation('team').unreadCount).toBe(2);
});

it('deletes the downloaded file of a deleted message', async () => {
  const { team, files, publish } = await startChat();
  publish(team.addMessage({ kind: 'file', attachment: { id: 'attachment' } }));

  publish(team.changeMessage(4, { attachment: null, deleted: true }));

  expect(files.deleteDownloads).toHaveBeenCalledWith({ id: 'attachment' });
});

it('opens a long conversation with one page', async () => {
  const { chat, team } = await startChat(5000);

  expect(chat.createWindow('team').state.getState().messages).toEqual(team.messages.slice(-50));
});

it('extends a window at an old message in both directions', async () => {
  const { chat, team } = await startChat(1000);
  const messageWindow = chat.createWindow('team', 300);
  messageWindow.open();
  await flushPromises();

  await Promise.all([messageWindow.loadOlder(), messageWindow.loadNewer()]);

  expect(messageWindow.state.getState().messages).toEqual(team.messages.slice(225, 375));
});

it('loads the first page of a window on retry', async () => {
  const { services, chat, team } = await startChat(1000);
  const { handlers } = services.api;
  services.api.handlers = new Map();
  const messageWindow = chat.createWindow('team', 300);
  messageWindow.open();
  await flushPromises();
  services.api.handlers = handlers;

  await messageWindow.retryLoading();

  expect(messageWindow.state.getState().messages).toEqual(team.messages.slice(275, 325));
});

const SERVER_CHANGES = {
  receive: team => team.addMessage(),
  mention: team => team.addMessage({ mentionUserIds: ['sara'] }),
  send: team => team.addMessage({ senderId: 'sara' }),
  edit: (team, sequence) =>
    team.changeMessage(sequence, { text: `v${team.version}`, editedAt: 'now', mentionUserIds: [] }),
  delete: (team, sequence) => team.changeMessage(sequence, { text: null, deleted: true, mentionUserIds: [] }),
  read: (team, sequence) => team.markRead('sara', sequence),
  peerRead: (team, sequence) => team.markRead('omar', sequence),
};

const stepArbitrary = fc.record({
  change: fc.constantFrom(...Object.keys(SERVER_CHANGES)),
  target: fc.nat(),
  // No delay drops the event, and two duplicate it.
  delays: fc.array(fc.nat(5), { maxLength: 2 }),
  microtaskCount: fc.nat(40),
});

it('equals a fresh load after any duplicated, dropped and delayed events and a catch-up', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async steps => {
      const { team, chat, publish } = await startChat();
      const deliveries = [];
      for (const [index, { change, target, delays, microtaskCount }] of steps.entries()) {
        const event = SERVER_CHANGES[change](team, (target % team.messages.length) + 1);
        deliveries.push(...delays.map(delay => ({ event, index: index + delay })));
        deliveries.filter(delivery => delivery.index === index).forEach(delivery => publish(delivery.event));
        // Lets the requests in flight advance part of the way, so that events race their replies.
        for (let count = 0; count < microtaskCount; count++) {
          await Promise.resolve();
        }
      }

      await chat.sync.catchUp();
      await flushPromises();

      expect(readMessages(chat)).toEqual(team.messages);
      expect(chat.store.getConversation('team')).toMatchObject(team.getSnapshot());
    }),
  ));
