import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { DESKTOP_VIEWPORT } from './console';

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Runs in the page. Returns how far the page or a box in it would scroll horizontally. */
function measureOverflow() {
  const elements = [document.documentElement, ...document.querySelectorAll('.table, .card, .panel, dialog')];
  return Math.max(...elements.map(element => element.scrollWidth - element.clientWidth));
}

/**
 * Checks the current console page in a phone's window and a desktop's, and saves it in both themes.
 * The `screens` project saves nothing, and runs axe on one theme per window instead.
 */
export async function captureConsolePage(page, name) {
  const { project } = test.info();
  // After a form submission, the content is visible before the stylesheets have loaded.
  await page.waitForLoadState();
  const language = await page.locator('html').getAttribute('lang');
  await page.evaluate(() => document.fonts.ready);
  for (const [device, viewport, checkedTheme] of [
    ['phone', project.use.viewport, 'dark'],
    ['desktop', DESKTOP_VIEWPORT, 'light'],
  ]) {
    const label = `console-${name}.${device}.${language}`;
    await page.setViewportSize(viewport);
    expect.soft(await page.evaluate(measureOverflow), `${label} overflow`).toBe(0);
    if (project.name === 'screens') {
      await page.emulateMedia({ colorScheme: checkedTheme });
      expect.soft(await listViolations(page), label).toEqual([]);
    } else {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({ path: `screenshots/${label}.${colorScheme}.png` });
      }
    }
  }
}
