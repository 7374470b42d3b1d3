import { capturePrompt, captureScreen } from '../support/capture';
import { getMessage, openChat, pressMessage, sendText } from '../support/chat';
import { createPeerGroup } from '../support/conversation-peer';
import { expect, getButton, getText, test } from '../support/fixtures';
import { buildFile, searchMessages, sendFiles } from '../support/media';

const LONG_NAME = 'Abdulrahman bin Abdulaziz bin Mohammed Al-Dossary Al-Qahtani';
const LONG_ARABIC_NAME = 'نورة بنت عبد الرحمن بن عبد العزيز بن محمد آل سعيد القحطاني';
const LONG_TITLE = 'Steering committee for the digital transformation of regional branches';
const LONG_ARABIC_TITLE = 'اللجنة التوجيهية للتحول الرقمي في فروع المنطقة الشرقية والمنطقة الغربية';
const LONG_FILE_NAME = 'Q1_budget_reconciliation_final_revised_approved_by_finance_v12_signed.pdf';

test('chats list', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Omar Haddad');
  await page.getByTestId('composer').fill('About the Q1 budget');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'chats');

  await capturePrompt(page, 'chats-menu', getButton(page, /^Mobile Banking/), { delay: 700 });
  await getButton(page, 'Pin to top').click();

  await getButton(page, 'New chat').click();
  await page.getByRole('checkbox', { name: /Layla/ }).click();
  await page.getByRole('checkbox', { name: /Omar/ }).click();
  await getButton(page, 'Create group').click();
  await captureScreen(page, 'chats-new-group');
  await page.getByLabel('Group name').fill('Release planning');
  await getButton(page, 'Create group').click();
  await expect(getText(page, 'Write the first one')).toBeVisible();
  await captureScreen(page, 'conversation-empty');
});

test('chats list without data', async ({ openApp }) => {
  const page = await openApp('majed');
  await expect(getText(page, 'No conversations yet')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'chats-empty-offline');
});

test('chats list while loading and after an error', async ({ openApp }) => {
  const requests = [];
  const page = await openApp('sara', {
    prepare: newPage => newPage.route('**/conversations', route => requests.push(route)),
  });
  await captureScreen(page, 'chats-loading');
  await requests[0].abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chats-error');
});

test('group conversation', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Mobile Banking');
  await expect(getMessage(page, 'review the build')).toBeVisible();
  await captureScreen(page, 'conversation-group');

  await pressMessage(page, 'review the build');
  await expect(getButton(page, 'Reply')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'conversation-actions');
  await getButton(page, 'React').click();
  await captureScreen(page, 'conversation-reactions');
  await getButton(page, 'Like').click();

  await getButton(page, /^read by/).click();
  await captureScreen(page, 'conversation-readers');
  await page.mouse.click(100, 20);

  await pressMessage(page, 'review the build');
  await getButton(page, 'Forward').click();
  await captureScreen(page, 'conversation-forward');
  await getButton(page, 'Back').last().click();

  await pressMessage(page, 'review the build');
  await getButton(page, 'Reply').click();
  await page.getByTestId('composer').pressSequentially('On it, with @');
  await captureScreen(page, 'conversation-mention');
});

test('direct conversation', async ({ openApp }) => {
  const page = await openApp('noura');
  await openChat(page, 'فهد');
  await sendText(page, 'راجعته، وبقي توقيع الإدارة المالية.');
  await expect(getMessage(page, 'راجعته')).toBeVisible();
  await capturePrompt(page, 'conversation-menu', getMessage(page, 'راجعته'), { delay: 700 });
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'conversation-edit');
  await getButton(page, 'Cancel').click();

  await page.context().setOffline(true);
  await sendText(page, '@fahad راجع ملف Q3 على https://files.example.com/q3');
  await captureScreen(page, 'conversation-offline');
});

test('failed message', async ({ openApp }) => {
  const refuseSends = newPage =>
    newPage.routeWebSocket('**/ws', socket => {
      const server = socket.connectToServer();
      socket.onMessage(data => {
        const { type, id } = JSON.parse(data);
        const refusal = JSON.stringify({ type: 'error', id, code: 'service_unavailable', message: '' });
        return type === 'message.send' ? socket.send(refusal) : server.send(data);
      });
    });
  const page = await openApp('sara', { prepare: refuseSends });
  await openChat(page, 'Omar Haddad');
  await sendText(page, 'Can you check the build?');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'conversation-failed');
});

test('long history', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Riyadh Data Center');
  await captureScreen(page, 'conversation-photo');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -1500);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await captureScreen(page, 'conversation-history');
});

test('removal from an open group', async ({ openApp, server }) => {
  const group = await createPeerGroup(server);
  const page = await openApp('sara');
  await openChat(page, 'Release log');
  await group.removeSara();
  await expect(getText(page, "This chat isn't available")).toBeVisible();
  await captureScreen(page, 'conversation-unavailable');
});

test('conversation while loading and after an error', async ({ openApp, server }) => {
  const group = await createPeerGroup(server);
  await group.sendLines(120);
  const page = await openApp('sara');
  const requestRoute = new Promise(resolve => page.route(/\/messages\?before=51/, resolve));
  await openChat(page, 'Release log');
  await captureScreen(page, 'conversation-loading');
  await page.route(/\/messages\?before=51/, route => route.abort());
  await (await requestRoute).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'conversation-error');
});

test('people picker without results', async ({ openApp }) => {
  const page = await openApp('sara');
  await getButton(page, 'New chat').click();
  await page.getByPlaceholder('Search colleagues').fill('zebra');
  await expect(getText(page, 'Nobody found')).toBeVisible();
  await captureScreen(page, 'chats-new-empty');
  await page.context().setOffline(true);
  await page.getByPlaceholder('Search colleagues').fill('finance');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chats-new-offline');
});

test('long names', async ({ openApp, server }) => {
  await server.renameUser('omar', LONG_NAME);
  await server.renameUser('noura', LONG_ARABIC_NAME);
  await createPeerGroup(server, LONG_ARABIC_TITLE);
  const group = await createPeerGroup(server, LONG_TITLE);
  await group.sendTexts([
    'The minutes: https://files.example.com/committees/steering/2027/minutes-of-the-first-meeting',
    'Thanks',
    'شكرًا',
  ]);
  const page = await openApp('sara');
  await captureScreen(page, 'long-chats');

  await openChat(page, 'Steering committee');
  await pressMessage(page, 'The minutes', { isLong: true });
  await getButton(page, 'Star').click();
  await pressMessage(page, 'The minutes');
  await getButton(page, 'Reply').click();
  await sendFiles(page, 'File', [buildFile(LONG_FILE_NAME)]);
  await expect(getMessage(page, LONG_FILE_NAME)).toBeVisible();
  await pressMessage(page, 'Thanks');
  await getButton(page, 'Reply').click();
  await captureScreen(page, 'long-conversation');

  await getButton(page, /^Steering committee/).click();
  await captureScreen(page, 'long-group');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Starred').click();
  await captureScreen(page, 'long-starred');
  await getButton(page, 'Back').click();

  await getButton(page, 'Search messages').click();
  await searchMessages(page, 'budget');
  await expect(getText(page, 'reconciliation')).toBeVisible();
  await captureScreen(page, 'long-search');
  await getButton(page, 'Back').click();

  await getButton(page, 'New chat').click();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await captureScreen(page, 'long-new-chat');
  await getButton(page, 'Start chat').click();
  await expect(page.getByTestId('composer')).toBeVisible();
  await captureScreen(page, 'long-direct');
});
