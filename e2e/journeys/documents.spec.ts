import { PDFDocument } from 'pdf-lib';
import { answerSystemPrompt, enableAppLock } from '../support/device';
import {
  chooseFiles,
  downloadDocument,
  fillScanForm,
  openDocumentsTab,
  openRow,
  scanThreePages,
} from '../support/documents';
import { expect, getButton, getText, test } from '../support/fixtures';

const AGREEMENT = 'Cloud hosting agreement';

async function openLibrary(openApp, name) {
  const page = await openApp(name);
  await openDocumentsTab(page);
  return page;
}

async function findDocuments(callApi, query) {
  return (await callApi('GET', `/documents/search?query=${query}`)).items.map(item => item.document);
}

async function listStepStates(server) {
  const callApi = await server.signIn('khalid');
  const [{ id }] = await findDocuments(callApi, AGREEMENT);
  return (await callApi('GET', `/documents/${id}`)).routes[0].steps.map(step => step.state);
}

async function dragPage(page, fromNumber, toNumber) {
  const source = await page.getByTestId(`scan-page-${fromNumber}`).boundingBox();
  const target = await page.getByTestId(`scan-page-${toNumber}`).boundingBox();
  await page.mouse.move(source.x + 60, source.y + 60);
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(target.x + 60, target.y + 60, { steps: 10 });
  await page.mouse.up();
}

function buildTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

test(
  'three scanned pages are stored as one PDF in the chosen order',
  { tag: '@acceptance-8' },
  async ({ openApp, server, request }) => {
    const page = await openLibrary(openApp, 'sara');
    await scanThreePages(page);

    await dragPage(page, 3, 1);
    await getButton(page, 'Move page 3 up').click();
    await fillScanForm(page, 'Invoice-March', 'Mobile Banking');
    await getButton(page, 'Upload').click();

    await expect(getButton(page, /^Invoice-March/)).toBeVisible();
    await server.runJobs();
    await expect(getButton(page, /^Invoice-March/)).toContainText('3 pages');
    const [document] = await findDocuments(await server.signIn('sara'), 'Invoice-March');
    const pdf = await PDFDocument.load(await downloadDocument(request, server.getUsername('sara'), document));
    const aspectRatios = pdf.getPages().map(pdfPage => (pdfPage.getWidth() / pdfPage.getHeight()).toFixed(1));
    expect(aspectRatios).toEqual(['0.5', '0.8', '0.7']);
    expect(document.sizeBytes).toBeLessThan(3 * 500_000);
  },
);

test('a scan survives a failed upload and a restart', async ({ openApp, server }) => {
  const page = await openLibrary(openApp, 'sara');
  await scanThreePages(page);
  await fillScanForm(page, 'Invoice-March', 'Mobile Banking');
  await page.route('**/folders/*/documents', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await getButton(page, 'Upload').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  const callApi = await server.signIn('sara');
  await expect.poll(() => findDocuments(callApi, 'Invoice-March')).toHaveLength(1);
});

test(
  'approving with biometrics records the step and clears the action',
  { tag: '@acceptance-9' },
  async ({ openApp, server }) => {
    const page = await openApp('sara');
    await enableAppLock(page);
    await page.getByTestId('tab-Activity').click();
    await page.getByRole('tab', { name: /^Pending/ }).click();
    await expect(getText(page, /Step 2 of 3 · from/)).toBeVisible();
    await openDocumentsTab(page);

    await getButton(page, 'Review').click();
    await getButton(page, 'Approve').click();
    await expect(getText(page, 'Approve document')).toBeVisible();
    await getButton(page, 'Approve').click();
    await answerSystemPrompt(page, true);

    await expect(getText(page, 'Step 3 of 3').first()).toBeVisible();
    expect(await listStepStates(server)).toEqual(['approved', 'approved', 'pending']);
    await getButton(page, 'Back').click();
    await page.getByTestId('tab-Activity').click();
    await expect(getText(page, /Step 2 of 3 · from/)).toHaveCount(0);
  },
);

test('a rejection reaches the submitter with its reason', async ({ openApp }) => {
  const submitter = await openLibrary(openApp, 'khalid');
  const approver = await openLibrary(openApp, 'sara');

  await getButton(approver, 'Review').click();
  await getButton(approver, 'Reject').click();
  await approver.getByRole('textbox', { name: 'Reason' }).fill('The fee exceeds the budget.');
  await getButton(approver, 'Reject').click();

  const sentRow = submitter.getByTestId('documents-sent').getByRole('button', { name: AGREEMENT });
  await expect(sentRow).toContainText('Rejected');
  await sentRow.click();
  await openRow(submitter, 'Rejected');
  await expect(submitter.getByTestId('timeline')).toContainText('The fee exceeds the budget.');
});

test('a search in Arabic opens the page that matched', async ({ openApp }) => {
  const page = await openLibrary(openApp, 'sara');

  await page.getByRole('textbox', { name: 'Search documents' }).fill('تذكره السفر');
  await getButton(page, /بدل تذكرة سفر/).click();

  await expect(getText(page, 'Page 2 of 2')).toBeVisible();
});

test('an opened document opens again offline', async ({ openApp }) => {
  const page = await openLibrary(openApp, 'sara');
  await getButton(page, 'Review').click();
  await expect(getText(page, 'Page 1 of 3')).toBeVisible();
  await getButton(page, 'Back').click();
  // The preview fetches pdf.js itself over the network, so only the server is cut off.
  await page.route('**/documents/**', route => route.abort());
  await page.waitForTimeout(1500);

  await page.reload();
  await openDocumentsTab(page);
  await getButton(page, 'Review').click();

  await expect(getText(page, 'Page 1 of 3')).toBeVisible();
});

test('a writer creates a folder, uploads, adds a version, renames, moves and deletes', async ({
  openApp,
}) => {
  const page = await openLibrary(openApp, 'omar');
  await openRow(page, 'Technology');
  await getButton(page, 'Add').click();
  await getButton(page, 'New folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Releases');
  await getButton(page, 'Save').click();
  await openRow(page, 'Releases');
  await getButton(page, 'Add').click();
  await chooseFiles(page, 'Upload a file', buildTextFile('Notes.txt', 'first'));
  await openRow(page, 'Notes');

  await getButton(page, 'More actions').click();
  await chooseFiles(page, 'Add a version', buildTextFile('Other.txt', 'second'));
  await expect(getText(page, /^Version 2/)).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Changelog');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Changelog' })).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: /^Mobile Banking/ }).click();
  await expect(getText(page, 'Moved to Mobile Banking')).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Delete Changelog?')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'This folder is empty')).toBeVisible();
});

test('sharing into a chat warns that members get a copy, and sends it', async ({ openApp, server }) => {
  const page = await openLibrary(openApp, 'sara');
  await getButton(page, 'Review').click();

  await getButton(page, 'Share').click();
  await getButton(page, 'Send a copy to a chat').click();
  await expect(getText(page, /Everyone in the chat gets their own copy/)).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Omar Haddad/ })
    .first()
    .click();

  await expect(getText(page, 'Copy sent to the chat')).toBeVisible();
  const callApi = await server.signIn('omar');
  const { items } = await callApi('GET', `/messages/search?query=${AGREEMENT}`);
  expect(JSON.stringify(items)).toContain(`${AGREEMENT}.pdf`);
});
