import { openAccount } from '@test/account';
import { createFakeServices } from '@test/fakes';
import { Refusal } from '@test/fakes/api';
import { FakeChatServer } from '@test/fakes/chat-server';
import { FakeSocketServer } from '@test/fakes/socket-server';
import { Chat } from '../model/chat';

const UPLOAD = { kind: 'file', file: { name: 'plan.pdf' } };

let services, server, team, files, chat, manager;

async function startApp() {
  const start = account => (chat = new Chat(account, files)).start();
  ({ manager } = await openAccount({ services, modules: [{ start }] }));
  jest.useFakeTimers();
  await advanceSeconds(1);
}

function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

function sendTexts(...texts) {
  texts.forEach(text => chat.sendMessage({ conversationId: 'team', kind: 'text', text }));
}

function goOffline() {
  services.socketServer.isReachable = false;
  services.socketServer.dropConnection();
}

/** `fail` replaces the first `count` sends of `text`. */
function failSends(
  text,
  count,
  fail = () => {
    throw new Refusal(503, 'service_unavailable');
  },
) {
  let failureCount = 0;
  services.socketServer.on('message.send', frame =>
    frame.text === text && failureCount++ < count
      ? fail(frame)
      : services.socketServer.emit(server.storeSentMessage(frame)),
  );
}

const listServerTexts = () => team.messages.map(message => message.text);
const listStatuses = () => chat.outbox.store.listItems().map(item => item.status);

beforeEach(async () => {
  services = createFakeServices();
  server = new FakeChatServer(services);
  team = server.addConversation();
  files = {
    uploadFile: jest.fn(() => new Promise(() => {})),
    deleteUpload: jest.fn(),
    deleteDownloads: jest.fn(),
  };
  await startApp();
});

afterEach(() => jest.useRealTimers());

it('replaces a sent message with the stored one', async () => {
  sendTexts('A');
  await advanceSeconds(1);

  expect(listStatuses()).toEqual([]);
  expect(chat.store.readMessages('team', 1, 9)).toMatchObject([{ text: 'A' }]);
});

it('creates one message when the acknowledgement is lost', async () => {
  failSends('A', 1, frame => server.storeSentMessage(frame) && FakeSocketServer.NO_REPLY);

  sendTexts('A');
  await advanceSeconds(30);

  expect(listServerTexts()).toEqual(['A']);
  expect(listStatuses()).toEqual([]);
});

it('keeps the order when the first message fails once', async () => {
  failSends('A', 1);

  sendTexts('A', 'B', 'C');
  await advanceSeconds(5);

  expect(listServerTexts()).toEqual(['A', 'B', 'C']);
});

it('sends a queued message after a restart', async () => {
  goOffline();
  sendTexts('A');
  manager.closeAccount();
  services.socketServer.isReachable = true;

  await startApp();

  expect(listServerTexts()).toEqual(['A']);
});

it('is still sending after ten minutes offline', async () => {
  goOffline();

  sendTexts('A');
  await advanceSeconds(600);

  expect(chat.outbox.store.listItems()).toMatchObject([{ status: 'sending', failureCount: 0 }]);
});

it('fails after three attempts', async () => {
  failSends('A', Infinity);

  sendTexts('A');
  await advanceSeconds(20);

  expect(listStatuses()).toEqual(['failed']);
  expect(services.socketServer.getFrames('message.send')).toHaveLength(3);
});

it('sends a failed message on retry', async () => {
  failSends('A', 3);
  sendTexts('A');
  await advanceSeconds(20);

  chat.outbox.retryItem(chat.outbox.store.listItems()[0].id);
  await advanceSeconds(1);

  expect(listServerTexts()).toEqual(['A']);
});

it('passes over a failed message', async () => {
  failSends('A', Infinity);

  sendTexts('A', 'B');
  await advanceSeconds(20);

  expect(listServerTexts()).toEqual(['B']);
});

it('passes over a message that is still uploading', async () => {
  chat.sendMessage({ conversationId: 'team', kind: 'file', upload: UPLOAD });

  sendTexts('B');
  await advanceSeconds(1);

  expect(listServerTexts()).toEqual(['B']);
});

it('keeps the order of attachments that were sent together', async () => {
  files.uploadFile
    .mockImplementationOnce(() => new Promise(resolve => setTimeout(resolve, 2000, { id: 'slow' })))
    .mockResolvedValueOnce({ id: 'fast' });

  chat.sendContent('team', { uploads: [UPLOAD, UPLOAD] });
  await advanceSeconds(3);

  expect(services.socketServer.getFrames('message.send')).toMatchObject([
    { attachmentId: 'slow' },
    { attachmentId: 'fast' },
  ]);
});

it('sends the rest of a batch when its first upload is cancelled', async () => {
  files.uploadFile.mockReturnValueOnce(new Promise(() => {})).mockResolvedValueOnce({ id: 'second' });
  chat.sendContent('team', { uploads: [UPLOAD, UPLOAD] });
  await advanceSeconds(1);

  chat.outbox.removeItem(chat.outbox.store.listItems()[0].id);
  await advanceSeconds(1);

  expect(services.socketServer.getFrames('message.send')).toMatchObject([{ attachmentId: 'second' }]);
});

it('puts the quote on the first attachment and the caption on the last', () => {
  chat.sendContent('team', { uploads: [UPLOAD, UPLOAD], text: 'Plans', replyTo: { id: 'question' } });

  expect(chat.outbox.store.listItems().map(({ replyTo, text }) => [replyTo?.id, text])).toEqual([
    ['question', undefined],
    [undefined, 'Plans'],
  ]);
});

it('sends the attachment id after the upload', async () => {
  files.uploadFile.mockResolvedValue({ id: 'attachment' });

  chat.sendMessage({ conversationId: 'team', kind: 'file', upload: UPLOAD });
  await advanceSeconds(1);

  expect(services.socketServer.getFrames('message.send')).toMatchObject([{ attachmentId: 'attachment' }]);
});

it('aborts the upload and deletes the file of a cancelled message', () => {
  chat.sendMessage({ conversationId: 'team', kind: 'file', upload: UPLOAD });

  chat.outbox.removeItem(chat.outbox.store.listItems()[0].id);

  expect(files.uploadFile.mock.calls[0][1].signal.aborted).toBe(true);
  expect(files.deleteUpload).toHaveBeenCalledWith(UPLOAD);
});
