import { test as base } from '@playwright/test';
import {
  DESKTOP_VIEWPORT,
  findCode,
  pickPerson,
  submitConsoleCode,
  submitConsoleCredentials,
  uploadStaffFile,
} from '../support/console';
import { expect, getButton, getText, submitCredentials } from '../support/fixtures';
import { Deployment, pointAppAtProduction, PRODUCTION_URL } from '../support/production';

const ADMINISTRATOR_PASSWORD = 'dates and coffee at noon';
const EMPLOYEE_PASSWORD = 'palm trees at dawn';
const STAFF_FILE = [
  '\ufeffقائمة الموظفين',
  'الاسم;البريد الإلكتروني;الإدارة;اللغة',
  'Hind Alzahrani;hind@example.com;المالية;English',
  'سلمان الدوسري;salman@example.com;المالية;العربية',
];

const test = base.extend({
  async deployment({}, provide) {
    const deployment = new Deployment();
    await provide(deployment);
    await deployment.stop();
  },
});

function clickLink(page, name) {
  return page.getByRole('link', { name, exact: true }).click();
}

async function uploadInvoice(request, folderId) {
  const data = { username: 'abdullah', password: ADMINISTRATOR_PASSWORD };
  const { accessToken } = await (await request.post(`${PRODUCTION_URL}/auth/login`, { data })).json();
  await request.post(`${PRODUCTION_URL}/folders/${folderId}/documents`, {
    headers: { Authorization: `Bearer ${accessToken}` },
    multipart: {
      file: { name: 'Invoice-March.txt', mimeType: 'text/plain', buffer: Buffer.from('SAR 900') },
    },
    failOnStatusCode: true,
  });
}

test('an organization goes from an empty database to an approved document', async ({
  browser,
  deployment,
  request,
  page: phone,
}) => {
  test.setTimeout(420_000);
  const desktop = await browser.newPage({ viewport: DESKTOP_VIEWPORT, locale: 'en' });

  await test.step('the operator creates the organization', async () => {
    deployment.runCommand(['sadu', 'migrate']);
    const options = ['--name=Al Waha', '--username=abdullah', '--email=abdullah@example.com'];
    deployment.runCommand(
      ['sadu', 'create-organization', ...options, '--display-name=Abdullah Alshehri'],
      `${ADMINISTRATOR_PASSWORD}\n${ADMINISTRATOR_PASSWORD}\n`,
    );
    await deployment.start();
  });

  await test.step('the administrator signs in and imports the staff', async () => {
    await desktop.goto(`${PRODUCTION_URL}/admin`);
    await submitConsoleCredentials(desktop, 'abdullah', ADMINISTRATOR_PASSWORD);
    await submitConsoleCode(desktop, findCode(await deployment.takeMail('abdullah@example.com')));
    await desktop.getByRole('link', { name: 'Import staff' }).click();
    await uploadStaffFile(desktop, STAFF_FILE);
    await getButton(desktop, 'Import').click();
    await expect(desktop.getByRole('status')).toContainText('New: 2');
  });

  await test.step('the administrator publishes an announcement', async () => {
    await clickLink(desktop, 'Announcements');
    await clickLink(desktop, 'New announcement');
    await desktop.getByLabel('English title').fill('Welcome to Sadu');
    await desktop.getByLabel('English text').fill('Invoices are now approved in the app.');
    await getButton(desktop, 'Publish').click();
    await getButton(desktop.getByRole('dialog'), 'Publish').click();
    await expect(desktop.getByText('Read by 0 of 3')).toBeVisible();
  });

  await test.step('the administrator routes a folder, and an invoice arrives in it', async () => {
    await clickLink(desktop, 'Library');
    await desktop.getByLabel('New folder').fill('Invoices');
    await getButton(desktop, 'Create').click();
    await desktop.getByLabel('Grant to').selectOption('Everyone');
    await desktop.getByLabel('Level').selectOption('Read and write');
    await getButton(desktop, 'Grant access').click();
    await expect(desktop.getByRole('status')).toContainText('Access granted');
    await pickPerson(desktop, 'approver_ids', 'سلمان');
    await pickPerson(desktop, 'approver_ids', 'Hind');
    await getButton(desktop, 'Move Hind Alzahrani up').click();
    await getButton(desktop, 'Save route').click();
    await expect(desktop.getByRole('status')).toContainText('Route saved');
    await uploadInvoice(request, desktop.url().split('/').at(-1));
  });

  await test.step('the invited employee chooses a password and signs in to the app', async () => {
    expect(await deployment.takeMail('hind@example.com')).toContain('Your username: hind');
    await pointAppAtProduction(phone);
    await phone.goto('/');
    await phone.getByTestId('username').fill('hind');
    await getButton(phone, 'Forgot password?').click();
    await getButton(phone, 'Email me a code').click();
    await phone.getByLabel('One-time code').fill(findCode(await deployment.takeMail('hind@example.com')));
    await phone.getByLabel('New password').fill(EMPLOYEE_PASSWORD);
    await getButton(phone, 'Save password').click();
    await expect(getText(phone, 'Password saved')).toBeVisible();
    await submitCredentials(phone, 'hind', EMPLOYEE_PASSWORD);
  });

  await test.step('the employee reads the announcement and approves the invoice', async () => {
    await phone.getByTestId('tab-Activity').click();
    await getText(phone, 'Welcome to Sadu').click();
    await expect(getButton(phone, 'Back')).toBeVisible();
    await expect(getText(phone, 'Invoices are now approved in the app.')).toBeVisible();
    await getButton(phone, 'Back').click();
    await phone.getByRole('tab', { name: /^Pending/ }).click();
    await expect(getText(phone, 'Invoice-March')).toBeVisible();
    await getButton(phone, 'Approve').click();
    await expect(phone.getByTestId('action-document_approval')).toHaveCount(0);
  });

  await test.step('the console shows the read count and the next approver', async () => {
    await clickLink(desktop, 'Announcements');
    await expect(desktop.getByText('Read by 1 of 3')).toBeVisible();
    await clickLink(desktop, 'Routes in progress');
    await expect(desktop.getByRole('row', { name: /Invoice-March.*سلمان.*Step 2 of 2/ })).toBeVisible();
  });
  await desktop.close();
});
