/** Controls the browser's stand-ins for the system's prompt, the notification tray and the app's state. */
import { expect, getButton } from './fixtures';

export async function answerSystemPrompt(page, isAuthenticated) {
  await getButton(page, isAuthenticated ? 'Authenticate' : 'Cancel prompt').click();
}

/** Starts and ends on a tab. */
export async function enableAppLock(page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await answerSystemPrompt(page, true);
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await getButton(page, 'Back').click();
}

export async function setForeground(page, isForeground) {
  await page.evaluate(
    visibilityState => {
      Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

export async function openDeepLink(page, url) {
  await page.evaluate(
    hash =>
      new Promise(resolve => {
        addEventListener('hashchange', () => resolve(), { once: true });
        location.hash = hash;
      }),
    url,
  );
}

/** The tray is collapsed, so assert on text or count, not on visibility. */
export function getNotifications(page) {
  return page.getByTestId('notification');
}

export async function pressNotification(page, text) {
  await getNotifications(page).filter({ hasText: text }).dispatchEvent('click');
}
