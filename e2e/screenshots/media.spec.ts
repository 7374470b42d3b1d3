import { capturePrompt, captureScreen } from '../support/capture';
import { openChat } from '../support/chat';
import { setForeground } from '../support/device';
import { expect, getButton, getText, test } from '../support/fixtures';
import {
  buildFile,
  drawPhoto,
  holdRecordButton,
  pickFiles,
  searchMessages,
  sendFiles,
  waitForRecording,
} from '../support/media';

function denyMediaPermissions(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
}

test('attachments', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Omar Haddad');
  await capturePrompt(page, 'media-attach', getButton(page, 'Attach'));
  await page.mouse.click(100, 20);

  const photos = [
    await drawPhoto(page),
    await drawPhoto(page, { name: 'site.jpg', width: 900, height: 1200 }),
  ];
  await pickFiles(page, 'Photo library', photos);
  await captureScreen(page, 'media-selection');
  await page.getByTestId('composer').fill('The site this morning');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Cancel upload')).toHaveCount(0);

  await page.route('**/attachments', () => {});
  await sendFiles(page, 'File', [buildFile('عقد صيانة أجهزة الاختبار للربع الأول ١٤٤٧.pdf')]);
  await captureScreen(page, 'media-uploading');

  await getButton(page, 'View photo').last().click();
  await captureScreen(page, 'media-viewer');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getButton(page, 'View photo').first().click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media-viewer-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Back').click();

  await getButton(page, /^Omar Haddad/).click();
  await captureScreen(page, 'media-colleague');
  await getButton(page, 'Media and files').click();
  await captureScreen(page, 'media-shared-photos');
  await page.getByRole('tab', { name: 'Files' }).click();
  await captureScreen(page, 'media-shared-empty');
});

test('refused attachments', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Omar Haddad');
  await sendFiles(page, 'Photo library', [
    { ...(await drawPhoto(page)), buffer: Buffer.from('not a photo') },
  ]);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'media-upload-failed');

  await denyMediaPermissions(page);
  await capturePrompt(page, 'media-camera-denied', getButton(page, 'Take a photo'));
});

test('voice notes', async ({ openApp }) => {
  const page = await openApp('sara');
  await openChat(page, 'Mobile Banking');
  await page.getByRole('slider').click();
  await getButton(page, /^Playback speed/).click();
  await getButton(page, 'Play voice note').click();
  await captureScreen(page, 'media-voice-playing');

  await holdRecordButton(page, 2);
  await captureScreen(page, 'media-voice-held');
  await page.mouse.move(100, 810, { steps: 5 });
  await page.mouse.up();

  await getButton(page, 'Record a voice note').click();
  await waitForRecording(page, 3);
  await captureScreen(page, 'media-voice-hands-free');

  await setForeground(page, false);
  await setForeground(page, true);
  await captureScreen(page, 'media-voice-interrupted');
  await getButton(page, 'Discard voice note').click();

  await denyMediaPermissions(page);
  await capturePrompt(page, 'media-microphone-denied', getButton(page, 'Record a voice note'));
});

test('search', async ({ openApp }) => {
  const page = await openApp('noura');
  await getButton(page, 'Search messages').click();
  await captureScreen(page, 'media-search-prompt');
  await searchMessages(page, 'اجتماعات');
  await expect(page.getByTestId('match').first()).toBeVisible();
  await captureScreen(page, 'media-search');
  await searchMessages(page, 'عقود');
  await expect(getText(page, '.pdf')).toBeVisible();
  await captureScreen(page, 'media-search-files');
  await searchMessages(page, 'zebra');
  await expect(getText(page, 'No messages found')).toBeVisible();
  await captureScreen(page, 'media-search-empty');
  await page.context().setOffline(true);
  await searchMessages(page, 'budget');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media-search-offline');
});

test('starred messages', async ({ openApp }) => {
  const page = await openApp('noura');
  const requests = [];
  await page.route('**/messages/starred', route => requests.push(route), { times: 1 });
  await getButton(page, 'Starred').click();
  await captureScreen(page, 'media-starred-loading');
  await requests[0].continue();
  await captureScreen(page, 'media-starred');

  const emptyPage = await openApp('omar');
  await getButton(emptyPage, 'Starred').click();
  await captureScreen(emptyPage, 'media-starred-empty');
});

test('group details', async ({ openApp }) => {
  const page = await openApp('layla');
  await openChat(page, 'Mobile Banking');
  await getButton(page, /^Mobile Banking/).click();
  await captureScreen(page, 'media-group');

  await capturePrompt(page, 'media-group-leave', getButton(page, 'Leave group'));
  await getButton(page, 'Cancel').click();

  await capturePrompt(page, 'media-group-member', getButton(page, /^Omar Haddad/));
  await getButton(page, 'Remove from group').click();
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Media and files').click();
  await page.getByRole('tab', { name: 'Files' }).click();
  await captureScreen(page, 'media-shared-files');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: /Majed/ }).click();
  await captureScreen(page, 'media-group-add');
  await getButton(page, 'Back').click();

  await getButton(page, 'Rename group').click();
  await page.getByLabel('Group name').fill('');
  await captureScreen(page, 'media-group-rename', () => page.getByRole('textbox').last().press('Enter'));
});

test('group details and shared media that cannot load', async ({ openApp }) => {
  const page = await openApp('sara', {
    prepare: newPage => newPage.route('**/members', route => route.abort()),
  });
  await page.route(/\/shared\?/, () => {});
  await openChat(page, 'Mobile Banking');
  await getButton(page, /^Mobile Banking/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'media-group-error');

  await getButton(page, 'Media and files').click();
  await captureScreen(page, 'media-shared-loading');
});
