import { getMessage, openChat, pressMessage, sendText } from '../support/chat';
import { expect, getButton, getText, test } from '../support/fixtures';

async function openDirectChat(openApp) {
  const [sara, omar] = [await openApp('sara'), await openApp('omar')];
  await openChat(sara, 'Omar Haddad');
  await openChat(omar, 'Sara Alharbi');
  return { sara, omar };
}

/** The app learns the server's time when it connects. */
async function advanceServerClock(server, page, minutes) {
  await server.setClockOffset(minutes * 60);
  await page.reload();
  await openChat(page, 'Omar Haddad');
  await expect(getText(page, /^online$/)).toBeVisible();
}

async function editMessage(page, text, newText) {
  await pressMessage(page, text, { isLong: true });
  await getButton(page, 'Edit').click();
  await page.getByTestId('composer').fill(newText);
  await getButton(page, 'Save').click();
}

async function deleteMessage(page, text) {
  await pressMessage(page, text, { isLong: true });
  await getButton(page, 'Delete for everyone').click();
  await getButton(page, 'Delete').click();
}

test(
  'a message can be edited at 14 minutes and not at 16',
  { tag: '@acceptance-2' },
  async ({ openApp, server }) => {
    const { sara, omar } = await openDirectChat(openApp);
    await sendText(sara, 'v1');
    await expect(getMessage(omar, 'v1')).toBeVisible();

    await advanceServerClock(server, sara, 14);
    await editMessage(sara, 'v1', 'v2');
    await expect(getMessage(omar, 'v2')).toContainText('edited');

    await advanceServerClock(server, sara, 16);
    await pressMessage(sara, 'v2', { isLong: true });
    await expect(getButton(sara, 'Delete for everyone')).toBeVisible();
    await expect(getButton(sara, 'Edit')).toHaveCount(0);
  },
);

test(
  'deleting a starred message leaves tombstones and no star',
  { tag: '@acceptance-3' },
  async ({ openApp }) => {
    const { sara, omar } = await openDirectChat(openApp);
    await sendText(sara, 'The door code is 4471');
    await expect(getMessage(omar, '4471')).toBeVisible();
    await pressMessage(sara, '4471', { isLong: true });
    await getButton(sara, 'Star').click();
    await getButton(sara, 'Back').click();
    await getButton(sara, 'Starred').click();
    await getButton(sara, /4471/).click();

    await deleteMessage(sara, '4471');

    await expect(getMessage(sara, 'message deleted')).toBeVisible();
    await expect(getMessage(omar, 'message deleted')).toBeVisible();
    await getButton(sara, 'Back').click();
    await expect(getButton(sara, /Test-plan-v3/)).toBeVisible();
    await expect(sara.getByText('4471')).toHaveCount(0);
    await expect(omar.getByText('4471')).toHaveCount(0);
  },
);

test('an edit and a delete reach a peer who was offline', async ({ openApp }) => {
  const { sara, omar } = await openDirectChat(openApp);
  await sendText(sara, 'Meet at nine');
  await sendText(sara, 'Wrong chat');
  await expect(getMessage(omar, 'Wrong chat')).toBeVisible();
  await omar.context().setOffline(true);
  await editMessage(sara, 'Meet at nine', 'Meet at ten');
  await deleteMessage(sara, 'Wrong chat');
  await expect(getMessage(sara, 'message deleted')).toBeVisible();

  await omar.context().setOffline(false);

  await expect(getMessage(omar, 'Meet at ten')).toContainText('edited');
  await expect(getMessage(omar, 'message deleted')).toBeVisible();
});
