import { expect, getButton } from './fixtures';

export async function openChat(page, title) {
  await getButton(page, new RegExp(`^${title}`)).click();
  await expect(page.getByTestId('composer')).toBeVisible();
}

export async function sendText(page, text) {
  await page.getByTestId('composer').fill(text);
  await getButton(page, 'Send').click();
}

export function getMessage(page, text) {
  return page.getByTestId('message').filter({ hasText: text }).filter({ visible: true }).last();
}

/** Presses the time in the margin, which is never a link or an attachment. */
export async function pressMessage(page, text, { isLong = false } = {}) {
  await getMessage(page, text)
    .getByText(/^\[.+\]$/)
    .click({ delay: isLong ? 700 : 0 });
}
