import AxeBuilder from '@axe-core/playwright';
import {
  DESKTOP_VIEWPORT,
  findCode,
  pickPerson,
  submitConsoleCode,
  submitConsoleCredentials,
  uploadStaffFile,
} from '../support/console';
import { API_URL } from '../support/environment';
import { expect, PASSWORD, test } from '../support/fixtures';

const PATH_BY_PAGE_NAME = {
  overview: '',
  staff: 'staff',
  'staff-empty': 'staff?query=zzz',
  'staff-new': 'staff/new',
  departments: 'staff/departments',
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

for (const language of ['en', 'ar']) {
  test.describe(language, () => {
    test.use({
      baseURL: `${API_URL}/admin/`,
      viewport: DESKTOP_VIEWPORT,
      deviceScaleFactor: 1,
      locale: language,
    });

    test('every console page is accessible and within its content security policy', async ({
      page,
      server,
    }) => {
      const policyViolations = [];
      page.on(
        'console',
        message => /Content Security/.test(message.text()) && policyViolations.push(message.text()),
      );
      page.on('dialog', dialog => dialog.accept());

      async function capturePage(name) {
        await page.evaluate(() => document.fonts.ready);
        for (const theme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme: theme });
          await page.screenshot({ path: `screenshots/console-${name}.${language}.${theme}.png` });
          const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
          expect
            .soft(violations.map(({ id, nodes }) => `${name} ${theme}: ${id} ${nodes[0].html}`))
            .toEqual([]);
        }
      }

      async function openRow(path, selector) {
        await page.goto(path);
        await page.locator(selector).first().click();
        await page.waitForLoadState();
      }

      await page.goto('');
      await capturePage('sign-in');
      await submitConsoleCredentials(page, server.getUsername('abdullah'), PASSWORD);
      await capturePage('code');
      await submitConsoleCode(page, findCode((await server.listMails('abdullah')).at(-1).body));

      for (const [name, path] of Object.entries(PATH_BY_PAGE_NAME)) {
        const response = await page.goto(path);
        expect(response.status(), name).toBe(name === 'not-found' ? 404 : 200);
        await capturePage(name);
      }

      await openRow('projects', 'tbody a');
      await capturePage('project');

      await openRow('routes', 'tbody a');
      await capturePage('document');
      await page.locator('.breadcrumbs a').last().click();
      await pickPerson(page, 'approver_ids', 'Layla');
      await page.locator('#approver_ids').fill('al');
      await expect(page.getByRole('listbox')).toBeVisible();
      await capturePage('folder');

      await openRow('staff?query=omar', 'tbody a');
      await page.locator('[name="username"]').fill(server.getUsername('sara'));
      await page.keyboard.press('Enter');
      await expect(page.getByRole('alert')).toBeVisible();
      await capturePage('account');
      await page.locator('[action$="/password"] button').click();
      await capturePage('confirmation');
      await page.locator('[value="confirm"]').click();
      await expect(page.locator('.secret')).toBeVisible();
      await capturePage('password');

      const rows = [
        'الاسم;البريد الإلكتروني;المسمى الوظيفي;الإدارة;الجوال',
        `هند الزهراني;${server.getUsername('hind')}@alnakheel.example;محللة مالية;المالية;0500000001`,
        `Ziad Nasser;${server.getUsername('ziad')}@alnakheel.example;Auditor;Internal Audit;0500000002`,
      ];
      await page.goto('staff/import');
      await uploadStaffFile(page, rows);
      await expect(page.locator('.figures')).toBeVisible();
      await capturePage('import-preview');
      await page.goto('staff/import');
      await uploadStaffFile(page, [...rows, 'سلمان الدوسري;salman@;;', rows[1]]);
      await expect(page.getByRole('alert')).toBeVisible();
      await capturePage('import-errors');

      await page.setViewportSize({ width: 390, height: 844 });
      await page.goto('staff');
      await capturePage('narrow');
      expect(policyViolations).toEqual([]);
    });
  });
}
