import { getMessage, openChat } from '../support/chat';
import { expect, getButton, getText, test } from '../support/fixtures';
import { searchMessages } from '../support/media';

async function openGroupDetails(page, title) {
  await openChat(page, title);
  await getButton(page, new RegExp(`^${title}`)).click();
}

async function scrollToMessage(page, text, distance) {
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(getMessage(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('a singular finds its broken plural in another chat', async ({ openApp }) => {
  const page = await openApp('sara');
  await getButton(page, 'Search messages').click();

  await searchMessages(page, 'مشروع');

  await expect(page.getByTestId('match')).toHaveText(['المشاريع', 'المشروع']);
});

test('a result opens at an old message, with history on both sides', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Riyadh Data Center');
  await getButton(page, 'Search in chat').click();
  await searchMessages(page, '1080');

  await getButton(page, /1080/).click();

  await expect(getMessage(page, '1080')).toBeInViewport();
  await page.mouse.move(200, 400);
  await scrollToMessage(page, '1020', -600);
  await scrollToMessage(page, 'When can we move staging', 600);
});

test('the owner renames a group and changes its members', async ({ openApp }) => {
  const [layla, omar, majed] = [await openApp('layla'), await openApp('omar'), await openApp('majed')];
  await openChat(omar, 'Mobile Banking');
  await openGroupDetails(layla, 'Mobile Banking');

  await getButton(layla, 'Rename group').click();
  await layla.getByLabel('Group name').fill('Banking app');
  await getButton(layla, 'Save').click();
  await getButton(layla, 'Add members').click();
  await layla.getByPlaceholder('Search colleagues').fill('majed');
  await layla.getByRole('checkbox', { name: /Majed/ }).click();
  await getButton(layla, 'Add 1 member').click();
  await expect(getButton(majed, /^Banking app/)).toBeVisible();

  await getButton(layla, /^Omar Haddad/).click();
  await getButton(layla, 'Remove from group').click();
  await getButton(layla, 'Remove').click();
  await expect(getText(omar, "This chat isn't available")).toBeVisible();
  await expect(getButton(layla, /^Omar Haddad/)).toHaveCount(0);
});

test('leaving a group removes it and its starred messages', async ({ openApp }) => {
  const page = await openApp('sara');
  await openGroupDetails(page, 'Mobile Banking');

  await getButton(page, 'Leave group').click();
  await getButton(page, 'Leave').click();

  await expect(getButton(page, 'Starred')).toBeVisible();
  await expect(getButton(page, /^Mobile Banking/)).toHaveCount(0);
  await getButton(page, 'Starred').click();
  await expect(getText(page, 'No starred messages')).toBeVisible();
});

test("a member's profile starts a direct chat", async ({ openApp }) => {
  const page = await openApp('sara');
  await openGroupDetails(page, 'Mobile Banking');
  await getButton(page, /^Khalid Alsubaie/).click();

  await getButton(page, 'Message').click();

  await expect(getText(page, 'Write the first one')).toBeVisible();
});
