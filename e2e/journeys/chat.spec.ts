import { getMessage, openChat, pressMessage, sendText } from '../support/chat';
import { expect, getButton, getText, test } from '../support/fixtures';

test('the tick turns to read when the peer opens the chat', { tag: '@acceptance-4' }, async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar');
  await openChat(sara, 'Omar Haddad');
  await sendText(sara, 'Ready for the review?');
  await expect(getMessage(sara, 'Ready for the review?')).toContainText('delivered');

  await openChat(omar, 'Sara Alharbi');

  await expect(getMessage(sara, 'Ready for the review?').getByText('read', { exact: true })).toBeVisible({
    timeout: 3000,
  });
});

test('a new group appears for its members, who see typing and messages live', async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar');
  await getButton(sara, 'New chat').click();
  await sara.getByRole('checkbox', { name: /Omar/ }).click();
  await sara.getByRole('checkbox', { name: /Layla/ }).click();
  await sara.getByLabel('Group name').fill('Release planning');
  await getButton(sara, 'Create group').click();
  await openChat(omar, 'Release planning');
  await expect(getText(sara, '1 online')).toBeVisible();

  await omar.getByTestId('composer').fill('أهلًا');
  await expect(getText(sara, 'Omar is typing…').last()).toBeVisible();
  await getButton(omar, 'Send').click();

  await expect(getMessage(sara, 'أهلًا')).toBeVisible();
  await expect(getMessage(omar, 'أهلًا')).toContainText('read by 1');
});

test('a link takes the taps on its whole line above the reader count', async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar');
  await openChat(sara, 'Mobile Banking');
  await openChat(omar, 'Mobile Banking');

  await sendText(sara, 'example.com');

  const message = getMessage(sara, 'example.com');
  const readers = await getButton(message, 'read by 1').boundingBox();
  const link = await message.getByRole('link').boundingBox();
  expect(readers.y).toBeGreaterThanOrEqual(link.y + link.height);
});

test('messages written offline arrive in order after a restart', async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar');
  await openChat(omar, 'Sara Alharbi');
  await openChat(sara, 'Omar Haddad');
  await sara.context().setOffline(true);
  for (const text of ['Offline A', 'Offline B', 'Offline C']) {
    await sendText(sara, text);
  }
  await expect(getText(sara, 'sending')).toHaveCount(3);
  await sara.waitForTimeout(500);

  await sara.goto('about:blank');
  await sara.context().setOffline(false);
  await sara.goto('/');

  await expect(getMessage(omar, 'Offline C')).toBeVisible();
  const boxes = await Promise.all(
    ['A', 'B', 'C'].map(letter => getMessage(omar, `Offline ${letter}`).boundingBox()),
  );
  expect(boxes.map(box => box.y)).toEqual(boxes.map(box => box.y).sort((left, right) => left - right));
});

test('reading on one device clears the badge on the other', async ({ openApp }) => {
  const phone = await openApp('sara');
  const tablet = await openApp('sara');
  await expect(getButton(tablet, /^Mobile Banking · \d+ unread/)).toBeVisible();

  await openChat(phone, 'Mobile Banking');

  await expect(getButton(tablet, /^Mobile Banking · Omar/)).toBeVisible();
});

test('a swipe replies, and the peer sees the quote and a reaction', async ({ openApp }) => {
  const sara = await openApp('sara');
  const omar = await openApp('omar');
  await openChat(sara, 'Omar Haddad');
  await openChat(omar, 'Sara Alharbi');

  const { y } = await getMessage(sara, 'Procurement').boundingBox();
  await sara.mouse.move(45, y + 12);
  await sara.mouse.down();
  await sara.mouse.move(200, y + 12, { steps: 10 });
  await sara.mouse.up();
  await expect(getText(sara, 'Replying to Omar')).toBeVisible();
  await sendText(sara, 'Returned it');
  await pressMessage(omar, 'Returned it');
  await getButton(omar, 'React').click();
  await getButton(omar, 'Like').click();

  await expect(getMessage(omar, 'Returned it')).toContainText('Procurement');
  await expect(getMessage(sara, 'Returned it').getByRole('checkbox', { name: 'Like · 1' })).toBeVisible();
});

test('a forwarded message arrives in the chosen chat', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Omar Haddad');
  await pressMessage(page, 'Procurement');

  await getButton(page, 'Forward').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Layla Mansour/ })
    .click();

  await getButton(page, 'Back').click();
  await openChat(page, 'Layla Mansour');
  await expect(getMessage(page, 'Procurement')).toContainText('forwarded');
});

test('history pages in as the user scrolls, and the button returns to the latest', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Riyadh Data Center');
  const olderPage = page.waitForResponse(/\/messages\?before=/);
  await page.mouse.move(200, 400);

  for (let step = 0; step < 8; step++) {
    await page.mouse.wheel(0, -700);
    await page.waitForTimeout(150);
  }
  await olderPage;
  await getButton(page, 'Jump to latest').click();

  await expect(getMessage(page, 'الخزائن الأربع')).toBeInViewport();
});

test('muting and pinning a chat reach the other device', async ({ openApp }) => {
  const phone = await openApp('sara');
  const tablet = await openApp('sara');

  for (const action of ['Mute', 'Pin to top']) {
    await getButton(phone, /^Layla Mansour/).click({ delay: 700 });
    await getButton(phone, action).click();
    await expect(getButton(phone, action)).toBeHidden();
  }

  await expect(getButton(tablet, /^Layla Mansour .* muted · pinned/)).toBeVisible();
});
