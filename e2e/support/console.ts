import { expect } from '@playwright/test';

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

export function findCode(mailBody) {
  return mailBody.match(/\b[0-9]{6}\b/)[0];
}

export async function submitConsoleCredentials(page, username, password) {
  await page.locator('[name="login_name"]').fill(username);
  await page.locator('[name="password"]').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.locator('[name="code"]')).toBeVisible();
}

export async function submitConsoleCode(page, code) {
  await page.locator('[name="code"]').fill(code);
  await page.keyboard.press('Enter');
  await expect(page.locator('.sidebar')).toBeVisible();
}

export async function pickPerson(page, fieldName, name) {
  await page.locator(`#${fieldName}`).fill(name);
  await page.getByRole('option').filter({ hasText: name }).first().click();
}

export async function uploadStaffFile(page, lines) {
  const file = { name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await page.locator('[name="file"]').setInputFiles(file);
  await page.locator('main form .primary').click();
}
