import { openChat, pressMessage, sendText } from '../support/chat';
import { createPeerGroup } from '../support/conversation-peer';
import { expect, getButton, getText, test } from '../support/fixtures';

const SETTLE_DELAY_MS = 1000;

function getLine(page, number) {
  return page.getByTestId('timeline').getByText(`Line ${number}`, { exact: true }).filter({ visible: true });
}

async function scrollBy(page, distance) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

/** Each step is shorter than the screen, so no line is passed over. */
async function scrollToLine(page, number, step) {
  await expect(async () => {
    await scrollBy(page, step);
    await expect(getLine(page, number)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

async function openGroup({ openApp, server }, lineCount) {
  const group = await createPeerGroup(server);
  await group.sendLines(lineCount);
  const page = await openApp('sara');
  await openChat(page, 'Release log');
  return { group, page };
}

async function openGroupAtLatest(fixtures, lineCount) {
  const { group, page } = await openGroup(fixtures, lineCount);
  await getButton(page, 'Jump to latest').click();
  await expect.poll(group.getReadSequence).toBe(lineCount);
  return { group, page };
}

test('a chat opens at the first unread message, and reads only what is on screen', async ({
  openApp,
  server,
}) => {
  const { group, page } = await openGroupAtLatest({ openApp, server }, 80);
  await getButton(page, 'Back').click();
  await group.sendLines(120);
  await expect(getButton(page, /^Release log · 120 unread/)).toBeVisible();

  await openChat(page, 'Release log');
  await page.waitForTimeout(SETTLE_DELAY_MS);

  await expect(page.getByRole('heading', { name: 'New', exact: true })).toBeInViewport();
  await expect(getLine(page, 81)).toBeInViewport();
  await expect.poll(group.getReadSequence).toBeGreaterThan(81);
  await expect(getLine(page, await group.getReadSequence())).toBeInViewport();
});

// Lines that arrive while sara is signed in are stored, so their pages load without a delay.
for (const [source, linesBeforeSignIn] of [
  ['the server', 300],
  ['SQLite', 0],
]) {
  test(`a search hit opens at its message while history loads from ${source}`, async ({
    openApp,
    server,
  }) => {
    const group = await createPeerGroup(server);
    await group.sendLines(linesBeforeSignIn);
    const page = await openApp('sara');
    await group.sendLines(300 - linesBeforeSignIn);
    await openChat(page, 'Release log');
    await getButton(page, 'Search in chat').click();
    await page.getByRole('textbox').filter({ visible: true }).last().fill('Line 120');

    await getButton(page, /Line 120/).click();
    await page.waitForTimeout(SETTLE_DELAY_MS);

    await expect(getLine(page, 120)).toBeInViewport();
  });
}

test('a slow page of history leaves the top message in place', async ({ openApp, server }) => {
  const { page } = await openGroupAtLatest({ openApp, server }, 300);
  const olderPageRoute = new Promise(resolve => page.route(/\/messages\?before=251/, resolve));
  await scrollBy(page, -100_000);
  await expect(getLine(page, 251)).toBeInViewport();
  await page.waitForTimeout(SETTLE_DELAY_MS);

  await (await olderPageRoute).continue();
  await page.waitForTimeout(SETTLE_DELAY_MS);

  await expect(getLine(page, 251)).toBeInViewport();
  await scrollToLine(page, 190, -400);
});

test('new messages are followed at the end of the list', async ({ openApp, server }) => {
  const { group, page } = await openGroupAtLatest({ openApp, server }, 60);

  await group.sendLines(20);

  await expect(getLine(page, 80)).toBeInViewport();
  await expect.poll(group.getReadSequence).toBe(80);
});

test('new messages are followed once a short chat outgrows the screen', async ({ openApp, server }) => {
  const { group, page } = await openGroup({ openApp, server }, 2);
  await expect.poll(group.getReadSequence).toBe(2);

  await group.sendLines(40);

  await expect(getLine(page, 42)).toBeInViewport();
  await expect.poll(group.getReadSequence).toBe(42);
});

test('new messages stay unread and move nothing while the user is scrolled up', async ({
  openApp,
  server,
}) => {
  const { group, page } = await openGroupAtLatest({ openApp, server }, 60);
  await scrollToLine(page, 25, -300);

  await group.sendLines(3);
  await page.waitForTimeout(SETTLE_DELAY_MS);

  await expect(getLine(page, 25)).toBeInViewport();
  await expect(page.getByTestId('timeline-frame').getByText('3', { exact: true })).toBeVisible();
  expect(await group.getReadSequence()).toBe(60);
});

test('sending from an old part of the history shows the sent message', async ({ openApp, server }) => {
  const { page } = await openGroup({ openApp, server }, 120);
  await expect(getLine(page, 1)).toBeInViewport();

  await sendText(page, 'Caught up');

  await expect(getText(page, 'Caught up').last()).toBeInViewport();
});

test('the actions of the last message scroll into view', async ({ openApp, server }) => {
  const { page } = await openGroupAtLatest({ openApp, server }, 60);

  await pressMessage(page, 'Line 60');

  await expect(getButton(page, 'Reply')).toBeInViewport({ ratio: 1 });
});

test('the actions of the lowest visible message scroll into view in old history', async ({
  openApp,
  server,
}) => {
  const { group, page } = await openGroup({ openApp, server }, 120);
  await expect.poll(group.getReadSequence).toBeGreaterThan(1);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const { y, height } = await page.getByTestId('timeline').boundingBox();

  await page.mouse.click(40, y + height - 4);

  await expect(getButton(page, 'Reply')).toBeInViewport({ ratio: 1 });
});

test('the day stays at the top of the list after its marker has scrolled away', async ({
  openApp,
  server,
}) => {
  const { page } = await openGroupAtLatest({ openApp, server }, 60);

  await expect(page.getByTestId('sticky-day')).toContainText(/Today|Yesterday/);
});
