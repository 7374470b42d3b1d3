import {
  findCode,
  pickPerson,
  submitConsoleCode,
  submitConsoleCredentials,
  uploadStaffFile,
} from '../support/console';
import { captureConsolePage } from '../support/console-capture';
import { API_URL } from '../support/environment';
import { test as base, expect, PASSWORD } from '../support/fixtures';

const LONG_NAME = 'Abdulrahman Mohammed Abdulaziz Al-Abdulkarim Al-Shammari Jr.';
const PATH_BY_PAGE_NAME = {
  overview: '',
  staff: 'staff',
  'staff-empty': 'staff?query=zzz',
  'staff-new': 'staff/new',
  import: 'staff/import',
  announcements: 'announcements',
  'announcement-new': 'announcements/new',
  library: 'folders',
  routes: 'routes',
  deleted: 'documents/deleted',
  projects: 'projects',
  hours: 'hours',
  audit: 'audit',
  settings: 'settings',
  'not-found': 'missing',
};

const test = base.extend({
  /** Fails the test if a page breaks its content security policy. */
  async page({ page }, provide) {
    const policyViolations = [];
    page.on(
      'console',
      message => /Content Security/.test(message.text()) && policyViolations.push(message.text()),
    );
    page.on('dialog', dialog => dialog.accept());
    await provide(page);
    expect(policyViolations).toEqual([]);
  },
});

async function submitAdministratorCredentials(page, server) {
  await page.goto('');
  await submitConsoleCredentials(page, server.getUsername('abdullah'), PASSWORD);
}

async function signIn(page, server) {
  await submitAdministratorCredentials(page, server);
  await submitConsoleCode(page, findCode((await server.listMails('abdullah')).at(-1).body));
}

async function deleteDocument(server, name) {
  const callApi = await server.signIn('khalid');
  const { items } = await callApi('GET', `/documents/search?query=${name}`);
  await callApi('DELETE', `/documents/${items[0].document.id}`);
}

async function followLink(page, link) {
  await page.goto(await link.getAttribute('href'));
}

async function openFirstRow(page, path) {
  await page.goto(path);
  await followLink(page, page.locator('tbody a').first());
}

async function submitField(page, name, value) {
  await page.locator(`[name="${name}"]`).fill(value);
  await page.keyboard.press('Enter');
}

for (const language of ['en', 'ar']) {
  test.describe(language, () => {
    test.use({ baseURL: `${API_URL}/admin/`, deviceScaleFactor: 1, locale: language });

    test('sign-in', async ({ page, server }) => {
      await page.goto('');
      await captureConsolePage(page, 'sign-in');
      await submitAdministratorCredentials(page, server);
      await captureConsolePage(page, 'code');
    });

    test('sections', async ({ page, server }) => {
      await deleteDocument(server, 'Office floor plan');
      await signIn(page, server);
      for (const [name, path] of Object.entries(PATH_BY_PAGE_NAME)) {
        const response = await page.goto(path);
        expect(response.status(), name).toBe(name === 'not-found' ? 404 : 200);
        await captureConsolePage(page, name);
      }
      await openFirstRow(page, 'projects');
      await captureConsolePage(page, 'project');

      await openFirstRow(page, 'routes');
      await captureConsolePage(page, 'document');
      await followLink(page, page.locator('.breadcrumbs a').last());
      await pickPerson(page, 'approver_ids', 'Layla');
      await page.locator('#approver_ids').fill('al');
      await expect(page.getByRole('listbox')).toBeVisible();
      await captureConsolePage(page, 'folder');
    });

    test("menu in a phone's window", async ({ page, server }) => {
      await signIn(page, server);
      await page.locator('[popovertarget="menu"]').click();
      await captureConsolePage(page, 'menu');
    });

    test('staff', async ({ page, server }) => {
      await signIn(page, server);
      await openFirstRow(page, 'staff?query=omar');
      await submitField(page, 'display_name', LONG_NAME);
      await expect(page.getByRole('status')).toBeVisible();
      await submitField(page, 'username', server.getUsername('sara'));
      await expect(page.getByRole('alert')).toBeVisible();
      await captureConsolePage(page, 'account');
      await page.locator('[action$="/password"] button').click();
      await captureConsolePage(page, 'confirmation');
      await page.locator('[value="confirm"]').click();
      await expect(page.locator('.secret')).toBeVisible();
      await captureConsolePage(page, 'password');

      await page.goto('staff/departments');
      await submitField(page, 'name', 'Internal Audit and Regulatory Compliance');
      const deleteButton = page.locator('[action$="/delete"] button');
      await expect(deleteButton).toBeVisible();
      await captureConsolePage(page, 'departments');
      await deleteButton.click();
      await page.locator('[value="confirm"]').click();
      await expect(deleteButton).toHaveCount(0);

      const rows = [
        'الاسم;البريد الإلكتروني;المسمى الوظيفي;الإدارة;الجوال',
        `هند الزهراني;${server.getUsername('hind')}@alnakheel.example;محللة مالية;المالية;0500000001`,
        `${LONG_NAME};${server.getUsername('ziad')}@alnakheel.example;Auditor;Internal Audit;0500000002`,
      ];
      await page.goto('staff/import');
      await uploadStaffFile(page, rows);
      await expect(page.locator('.figures')).toBeVisible();
      await captureConsolePage(page, 'import-preview');
      await page.goto('staff/import');
      await uploadStaffFile(page, [...rows, 'سلمان الدوسري;salman@;;', rows[1]]);
      await expect(page.getByRole('alert')).toBeVisible();
      await captureConsolePage(page, 'import-errors');
    });
  });
}
