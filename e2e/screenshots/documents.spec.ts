import { capturePrompt, captureScreen, waitForToastToClose } from '../support/capture';
import { chooseFiles, fillScanForm, openDocumentsTab, openRow, scanThreePages } from '../support/documents';
import { expect, getButton, getText, test } from '../support/fixtures';

const LIBRARY_REQUESTS = /:\d+\/(folders|documents|writable-folders)/;
const LONG_NAMES = {
  person: 'Abdulrahman Mohammed Abdulaziz Al-Abdulkarim Al-Shammari Jr.',
  arabicPerson: 'ليلى بنت عبدالرحمن بن عبدالعزيز بن محمد آل عبداللطيف القحطاني',
  folder: 'Regulatory Correspondence and Central Bank Submissions 2027',
  arabicFolder: 'محاضر اجتماعات اللجنة التنفيذية لبرنامج التحول الرقمي والتقارير الربعية',
  file: 'Cloud_hosting_agreement_final_signed_countersigned_2027_01_v12',
};

async function captureWith(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, `documents-${name}`);
}

/** A validation message keeps the language of its submission, so the form is submitted for each picture. */
async function captureInvalidForm(page, submitLabel, name) {
  const submitButton = await getButton(page, submitLabel).elementHandle();
  await captureScreen(page, `documents-${name}`, () => submitButton.click());
}

/** A confirmation keeps the language that it opened in, so it is opened from the menu in each. */
async function captureDeleteDialog(page) {
  const menuButton = await getButton(page, 'More actions').elementHandle();
  await captureScreen(page, 'documents-delete', async language => {
    if (language === 'en') {
      await getButton(page, 'Cancel').click();
    }
    await menuButton.click();
    await getButton(page, language === 'en' ? 'Delete' : 'حذف').click();
  });
}

async function goBack(page) {
  await getButton(page, 'Back').click();
}

test('library', async ({ openApp }) => {
  const page = await openApp('noura');
  await openDocumentsTab(page);
  await captureWith(page, 'Step 2 of 3', 'library');
  await getButton(page, 'Show all').scrollIntoViewIfNeeded();
  await captureWith(page, 'Recent', 'library-end');
  await getButton(page, 'Show all').click();
  await captureWith(page, 'Expense Guide', 'recent');
  await goBack(page);

  const searchField = page.getByRole('textbox', { name: 'Search documents' });
  await searchField.fill('30');
  await captureWith(page, 'Page 1', 'search');
  await searchField.fill('zebra');
  await captureWith(page, 'Nothing found', 'search-empty');
  await searchField.fill('');

  await openRow(page, 'Finance');
  await captureWith(page, 'Read only', 'folder-read-only');
  await openRow(page, 'Invoices');
  await captureWith(page, 'Uploads here go', 'folder');
  await capturePrompt(page, 'documents-folder-menu', getButton(page, 'Add'));
  await getButton(page, 'New folder').click();
  await captureInvalidForm(page, 'Save', 'name');
  await goBack(page);
  await getButton(page, 'Library').click();
  await openRow(page, 'Technology');
  await openRow(page, 'Mobile Banking');
  await captureWith(page, 'This folder is empty', 'folder-empty');
});

test('library states', async ({ openApp }) => {
  const newcomer = await openApp('majed');
  await openDocumentsTab(newcomer);
  await captureWith(newcomer, 'No documents yet', 'empty');

  const page = await openApp('omar');
  const heldRoutes = [];
  await page.route(LIBRARY_REQUESTS, route => heldRoutes.push(route));
  await openDocumentsTab(page);
  await captureScreen(page, 'documents-loading');
  await page.route(LIBRARY_REQUESTS, route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await captureWith(page, "Couldn't load this", 'error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Recent')).toBeVisible();
  await page.context().setOffline(true);
  await captureWith(page, 'Offline', 'offline');
});

test('viewer', async ({ openApp }) => {
  const page = await openApp('noura');
  await openDocumentsTab(page);
  await getButton(page, 'Review').click();
  await captureWith(page, 'Page 1 of 2', 'viewer');
  await openRow(page, 'Waiting for you');
  await captureWith(page, 'Deciding now', 'timeline');
  await goBack(page);
  await getButton(page, 'Approve').click();
  await captureWith(page, 'Approve document', 'approve');
  await goBack(page);
  await getButton(page, 'Reject').click();
  await expect(getText(page, 'Reject document')).toBeVisible();
  await captureInvalidForm(page, 'Reject', 'reject');
  await goBack(page);
  await capturePrompt(page, 'documents-share', getButton(page, 'Share'));
  await getButton(page, 'Send a copy to a chat').click();
  await captureWith(page, 'Everyone in the chat', 'share-chat');
  await page.reload();

  await openDocumentsTab(page);
  await openRow(page, 'طلب شراء تراخيص');
  await captureWith(page, 'Page 1 of 1', 'viewer-rejected');
  await openRow(page, 'Rejected');
  await captureWith(page, 'Skipped', 'timeline-rejected');
  await getButton(page, 'Finance').click();
  await openRow(page, 'Expense Guide');
  await captureWith(page, 'Opens in another app', 'viewer-other');
});

test('folder and viewer states', async ({ openApp }) => {
  const page = await openApp('omar');
  await openDocumentsTab(page);
  await expect(getText(page, 'Recent')).toBeVisible();
  const heldRoutes = [];
  let handleRoute = route => heldRoutes.push(route);
  await page.route(LIBRARY_REQUESTS, route => handleRoute(route));
  await openRow(page, 'Technology');
  await captureScreen(page, 'documents-folder-loading');
  await goBack(page);
  await openRow(page, 'Leave Policy');
  await captureScreen(page, 'documents-viewer-loading');

  handleRoute = route => route.abort();
  await Promise.all(heldRoutes.map(handleRoute));
  await goBack(page);
  await openRow(page, 'Technology');
  await captureWith(page, "Couldn't load this", 'folder-error');
  await goBack(page);
  await page.getByRole('textbox', { name: 'Search documents' }).fill('leave');
  await captureWith(page, "Couldn't load this", 'search-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await openRow(page, 'Leave Policy');
  await expect(getText(page, /Page \d of 2/)).toBeVisible();
  await page.context().setOffline(true);
  await captureWith(page, 'Offline', 'viewer-offline');
});

test('long names', async ({ openApp, server }) => {
  await server.renameUser('khalid', LONG_NAMES.person);
  await server.renameUser('layla', LONG_NAMES.arabicPerson);
  const callApi = await server.signIn('khalid');
  const { items: folders } = await callApi('GET', '/writable-folders');
  const folderId = folders.find(({ name }) => name === 'Mobile Banking').id;
  await callApi('PUT', `/folders/${folderId}/name`, { name: LONG_NAMES.folder });
  await callApi('POST', '/folders', { parentId: folderId, name: LONG_NAMES.arabicFolder });
  const { items: documents } = await callApi('GET', '/documents/sent');
  await callApi('PUT', `/documents/${documents[0].id}/name`, { name: LONG_NAMES.file });
  await callApi('PUT', `/documents/${documents[0].id}/location`, { folderId });

  const page = await openApp('sara');
  await openDocumentsTab(page);
  await captureWith(page, 'Step 2 of 3', 'long-library');
  await getButton(page, 'Review').click();
  await captureWith(page, 'Page 1 of 3', 'long-viewer');
  await openRow(page, 'Waiting for you');
  await captureWith(page, 'Deciding now', 'long-timeline');
  await getButton(page, LONG_NAMES.folder).scrollIntoViewIfNeeded();
  await captureWith(page, 'Location', 'long-location');
  await getButton(page, LONG_NAMES.folder).click();
  await captureWith(page, LONG_NAMES.arabicFolder, 'long-folder');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Move').click();
  await captureWith(page, 'Invoices', 'long-move');
  await page.getByRole('textbox', { name: 'Search folders' }).fill('zebra');
  await captureWith(page, 'No folder with that name', 'move-empty');
});

test('writer', async ({ openApp }) => {
  const page = await openApp('sara');
  await openDocumentsTab(page);
  await openRow(page, 'Technology');
  const heldRoutes = [];
  await page.route('**/versions/1', route => heldRoutes.push(route));
  await openRow(page, 'Office floor plan');
  await captureWith(page, 'Downloading', 'viewer-downloading');
  // A change of language refetches, so later downloads must fail too.
  await page.route('**/versions/1', route => route.abort());
  await heldRoutes[0].abort();
  await captureWith(page, "Couldn't load this", 'viewer-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await captureWith(page, 'PNG', 'viewer-image');
  await capturePrompt(page, 'documents-viewer-menu', getButton(page, 'More actions'));
  await getButton(page, 'Move').click();
  await captureWith(page, 'Invoices', 'move');
  await goBack(page);
  await getButton(page, 'More actions').click();
  await chooseFiles(page, 'Add a version', {
    name: 'Plan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('damaged'),
  });
  await waitForToastToClose(page, 'Saved');
  await captureWith(page, "Can't show this file", 'viewer-unreadable');
  await captureDeleteDialog(page);
});

test('scanner', async ({ openApp }) => {
  const page = await openApp('sara');
  await openDocumentsTab(page);
  await chooseFiles(page, 'Scan a document', []);
  await captureWith(page, 'Scan paper into a PDF', 'scanner-empty');
  await goBack(page);
  await scanThreePages(page);
  await getButton(page, 'Rotate page 2').click();
  await captureWith(page, '3 pages', 'scanner');
  await goBack(page);
  await captureWith(page, 'Unfinished scan', 'scan-draft');
  await openRow(page, 'Unfinished scan');
  await fillScanForm(page, 'Invoice-March', 'Invoices');
  await captureWith(page, 'Uploads here go', 'scan-save');

  const heldRoutes = [];
  await page.route('**/folders/*/documents', route =>
    route.request().method() === 'POST' ? heldRoutes.push(route) : route.continue(),
  );
  await getButton(page, 'Upload').click();
  await captureWith(page, 'Uploading', 'uploading');
  await heldRoutes[0].abort();
  await captureWith(page, 'Retry', 'upload-failed');
  await getButton(page, 'Retry').click();
  await expect.poll(() => heldRoutes).toHaveLength(2);
  await heldRoutes[1].fulfill({
    status: 403,
    json: { code: 'forbidden', message: 'No write access' },
    headers: { 'Access-Control-Allow-Origin': '*' },
  });
  await captureWith(page, "You don't have permission", 'upload-refused');
});

test('camera permission', async ({ openApp }) => {
  const page = await openApp('sara');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await openDocumentsTab(page);
  await getButton(page, 'Scan a document').click();
  await captureWith(page, 'Scanning needs the camera', 'scanner-permission');
});
