import { readFile } from 'node:fs/promises';
import { getMessage, openChat } from '../support/chat';
import { expect, getButton, getText, test } from '../support/fixtures';
import { buildFile, drawPhoto, holdRecordButton, pickFiles, sendFiles } from '../support/media';

async function openChatWithOmar(openApp) {
  const sara = await openApp('sara');
  await openChat(sara, 'Omar Haddad');
  return sara;
}

async function openChatWithSara(openApp) {
  const omar = await openApp('omar');
  await openChat(omar, 'Sara Alharbi');
  return omar;
}

/** The preview saves its database shortly after a write, whereas a phone writes at once. */
async function waitForSavedText(page, text) {
  const readDatabase = async () => (await caches.match('/account.sqlite')).text();
  await expect.poll(async () => (await page.evaluate(readDatabase)).includes(text)).toBe(true);
}

test(
  'a voice note recorded offline is sent on reconnection',
  { tag: '@acceptance-5' },
  async ({ openApp }) => {
    const sara = await openChatWithOmar(openApp);
    await sara.context().setOffline(true);
    await holdRecordButton(sara, 10);
    await sara.mouse.up();
    await expect(getText(sara, /^sending$/)).toBeVisible();

    await sara.context().setOffline(false);

    await expect(getText(sara, /^sending$/)).toHaveCount(0);
    const omar = await openChatWithSara(openApp);
    await expect(getMessage(omar, /0:1[0-2]/)).toBeVisible();
    await getButton(omar, 'Play voice note').click();
    await expect(omar.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  },
);

test('sliding away cancels a recording', async ({ openApp }) => {
  const sara = await openChatWithOmar(openApp);
  await holdRecordButton(sara, 1);

  await sara.mouse.move(150, 810, { steps: 5 });
  await sara.mouse.up();

  await expect(getButton(sara, 'Record a voice note')).toBeVisible();
  await expect(getButton(sara, 'Play voice note')).toHaveCount(0);
});

test('a tap on the waveform seeks', async ({ openApp }) => {
  const sara = await openApp('sara');
  await openChat(sara, 'Mobile Banking');

  await sara.getByRole('slider').click();

  await expect(sara.getByRole('slider')).toHaveAttribute('aria-valuenow', /^2[01]$/);
});

test('a drag along the waveform seeks', async ({ openApp }) => {
  const sara = await openApp('sara');
  await openChat(sara, 'Mobile Banking');
  const slider = sara.getByRole('slider');
  await slider.hover({ position: { x: 5, y: 20 } });
  const { x, y, width } = await slider.boundingBox();

  await sara.mouse.down();
  await sara.mouse.move(x + width / 2, y + 20, { steps: 20 });
  await sara.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', /^2[01]$/);
});

test('a photo reaches the peer with its caption', async ({ openApp }) => {
  const [sara, omar] = [await openChatWithOmar(openApp), await openChatWithSara(openApp)];
  await sara.getByTestId('composer').fill('The site this morning');

  await sendFiles(sara, 'Photo library', [await drawPhoto(sara, { width: 400, height: 300 })]);

  await expect(getButton(getMessage(omar, 'The site this morning'), 'View photo')).toBeVisible();
});

test('a picked file is still in the composer after a restart', async ({ openApp }) => {
  const sara = await openChatWithOmar(openApp);
  await pickFiles(sara, 'File', [buildFile('minutes.pdf')]);
  await waitForSavedText(sara, 'minutes.pdf');

  await sara.reload();
  await openChat(sara, 'Omar Haddad');

  await expect(getButton(sara, /^Remove .*minutes\.pdf/)).toBeVisible();
});

test('a file reaches the peer with its Arabic name and its bytes', async ({ openApp }) => {
  const [sara, omar] = [await openChatWithOmar(openApp), await openChatWithSara(openApp)];

  await sendFiles(sara, 'File', [buildFile('عقد ١٤٤٧.pdf', 'signed')]);

  const [download] = await Promise.all([
    omar.waitForEvent('download'),
    getButton(omar, /^Open .*عقد ١٤٤٧\.pdf/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('عقد ١٤٤٧.pdf');
  expect(await readFile(await download.path(), 'utf8')).toBe('signed');
});

test('a photo opens at 2048 pixels and zooms on a double tap', async ({ openApp }) => {
  const [sara, omar] = [await openChatWithOmar(openApp), await openChatWithSara(openApp)];
  await sendFiles(sara, 'Photo library', [await drawPhoto(sara)]);
  await getButton(omar, 'View photo').click();
  const image = omar.getByRole('img', { name: 'dunes.jpg' });
  await expect(image).toHaveJSProperty('naturalWidth', 2048);

  await omar.mouse.dblclick(195, 450, { delay: 50 });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(900);
});

test('an unfinished upload resumes after a restart', async ({ openApp }) => {
  const sara = await openChatWithOmar(openApp);
  await sara.route('**/attachments', () => {});
  await sendFiles(sara, 'File', [buildFile('minutes.pdf')]);
  await expect(getButton(sara, 'Cancel upload')).toBeVisible();
  await waitForSavedText(sara, '"status":"sending"');

  await sara.unroute('**/attachments');
  await sara.reload();

  await expect(getMessage(await openChatWithSara(openApp), 'minutes.pdf')).toBeVisible();
});

test('a damaged photo can be discarded but not retried', async ({ openApp }) => {
  const sara = await openChatWithOmar(openApp);

  await sendFiles(sara, 'Photo library', [
    { ...(await drawPhoto(sara)), buffer: Buffer.from('not a photo') },
  ]);

  await expect(getButton(sara, 'Discard')).toBeVisible();
  await expect(getButton(sara, 'Retry')).toHaveCount(0);
});

test('a failed upload is sent on Retry', async ({ openApp }) => {
  const sara = await openChatWithOmar(openApp);
  await sara.route('**/attachments', route => route.abort());
  await sendFiles(sara, 'File', [buildFile('minutes.pdf')]);
  await expect(getButton(sara, 'Retry')).toBeVisible();
  await sara.unroute('**/attachments');

  await getButton(sara, 'Retry').click();

  await expect(getMessage(await openChatWithSara(openApp), 'minutes.pdf')).toBeVisible();
});

test('cancelling an upload aborts its request', async ({ openApp }) => {
  const sara = await openChatWithOmar(openApp);
  await sara.route('**/attachments', () => {});
  await sendFiles(sara, 'File', [buildFile('minutes.pdf')]);
  await getButton(sara, 'Cancel upload').click();

  const [request] = await Promise.all([
    sara.waitForEvent('requestfailed'),
    getButton(sara, 'Discard').click(),
  ]);

  expect(request.url()).toMatch(/\/attachments$/);
  await expect(getText(sara, 'minutes.pdf')).toHaveCount(0);
});
