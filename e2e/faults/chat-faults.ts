/** Clients exchange MESSAGE_COUNT messages while the API, Redis, PostgreSQL and the sockets fail in turn. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createConversation, listMessages, unwrapData } from '@/shared/api';
import { startChatClient } from './chat-client';
import { startDeployment, waitUntil } from './processes';

const MESSAGE_COUNT = Number(process.env.MESSAGE_COUNT ?? 1000);
const USERNAMES = ['sara', 'omar', 'noura', 'layla'];
const MAX_QUEUED_PER_CLIENT = 10;

const cleanups = [];
/** Messages that used up their attempts and were retried, which moves them behind later ones by design. */
const retriedTexts = new Set();
let clients, conversationId, serverMessages;

function retryFailedMessages({ chat }) {
  for (const item of chat.outbox.store.listItems().filter(({ status }) => status === 'failed')) {
    retriedTexts.add(item.text);
    chat.outbox.retryItem(item.id);
  }
}

async function drainOutbox(client, maxItemCount) {
  await waitUntil(`an outbox holds at most ${maxItemCount} items`, () => {
    retryFailedMessages(client);
    return client.chat.outbox.store.listItems().length <= maxItemCount;
  });
}

/** Each fault starts at its share of the messages, and sending goes on during it. */
async function exchangeMessages(faults) {
  const faultInterval = Math.ceil(MESSAGE_COUNT / (faults.length + 1));
  let currentFault;
  for (let index = 0; index < MESSAGE_COUNT; index++) {
    if (index > 0 && index % faultInterval === 0) {
      await currentFault;
      currentFault = faults[index / faultInterval - 1]();
    }
    const client = clients[index % clients.length];
    await drainOutbox(client, MAX_QUEUED_PER_CLIENT);
    client.chat.sendMessage({ conversationId, kind: 'text', text: String(index) });
  }
  await currentFault;
  await Promise.all(clients.map(client => drainOutbox(client, 0)));
}

async function fetchAllMessages({ apiClient }) {
  const messages = [];
  let cursor;
  do {
    const page = await unwrapData(
      listMessages({ client: apiClient, path: { conversation_id: conversationId }, query: { cursor } }),
    );
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

function describeMessages(messages) {
  return messages.map(({ id, sequence, version, text }) => ({ id, sequence, version, text }));
}

before(async () => {
  const { postgres, redis, apis } = await startDeployment(cleanup => cleanups.push(cleanup));
  clients = await Promise.all(
    USERNAMES.map((username, index) => startChatClient(username, apis[index % apis.length].port)),
  );
  cleanups.push(...clients.map(client => client.stop));
  const body = { type: 'group', title: 'Faults', memberIds: clients.slice(1).map(({ userId }) => userId) };
  conversationId = (await unwrapData(createConversation({ client: clients[0].apiClient, body }))).id;
  await Promise.all(clients.map(({ chat }) => chat.sync.catchUp()));

  await exchangeMessages([
    () => apis[0].restart('SIGKILL'),
    () => redis.restart('SIGKILL'),
    // An immediate shutdown: PostgreSQL recovers from its log, as after a crash.
    () => postgres.restart('SIGQUIT'),
    () => clients.forEach(client => client.dropSocket()),
  ]);
  serverMessages = await fetchAllMessages(clients[0]);
  console.log(`${serverMessages.length} messages stored, ${retriedTexts.size} after a manual retry`);
});

after(async () => {
  for (const cleanup of cleanups.reverse()) {
    await cleanup();
  }
});

test('every message is stored exactly once', () => {
  const indexes = serverMessages.map(({ text }) => Number(text)).sort((left, right) => left - right);

  assert.deepEqual(
    indexes,
    Array.from({ length: MESSAGE_COUNT }, (_, index) => index),
  );
});

test("each sender's messages keep their order", () => {
  for (const { userId } of clients) {
    const indexes = serverMessages
      .filter(({ senderId, text }) => senderId === userId && !retriedTexts.has(text))
      .map(({ text }) => Number(text));

    assert.deepEqual(
      indexes,
      [...indexes].sort((left, right) => left - right),
    );
  }
});

test('every client equals a fresh load', async () => {
  for (const { chat } of clients) {
    await waitUntil(
      'the client has caught up',
      () => chat.store.getConversation(conversationId).cursor === serverMessages.at(-1).version,
    );
    const messageWindow = chat.createWindow(conversationId);
    while (messageWindow.state.getState().messages[0]?.sequence !== 1) {
      await messageWindow.loadOlder();
      assert.equal(messageWindow.state.getState().error, null);
    }

    assert.deepEqual(
      describeMessages(messageWindow.state.getState().messages),
      describeMessages(serverMessages),
    );
  }
});
