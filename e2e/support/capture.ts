import { expect, test } from '@playwright/test';
import { getText } from './fixtures';
import { listLayoutFaults, listSeriousViolations } from './screen-checks';

// SCREEN_WIDTH=320 or TEXT_SCALE=1.4 captures a variant into its own directory.
const VARIANT = [process.env.SCREEN_WIDTH, process.env.TEXT_SCALE].filter(Boolean).join('-');
const SETTLE_DELAY_MS = 350;
// A loading state holds its request for ever, so the wait is bounded.
const REQUEST_WAIT_MS = 2500;

/** The server renders some text, so a change of language also waits for the refetches that it starts. */
async function setAppearance(page, appearance) {
  const responses = [];
  const recordRequest = request => responses.push(request.response().catch(() => null));
  page.on('request', recordRequest);
  await page.evaluate(value => window.preview.setAppearance(value), appearance);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  page.off('request', recordRequest);
  if (responses.length > 0) {
    await Promise.race([
      Promise.all(responses),
      new Promise(resolve => setTimeout(resolve, REQUEST_WAIT_MS)),
    ]);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
  await page.evaluate(() => document.fonts.ready);
}

/**
 * Checks the current screen, saves it in both languages and themes, and leaves it in English and light.
 * The `screens` project saves nothing, and runs axe on one theme per language instead.
 * `prepare(language)` runs once per language, for a state that does not follow a switch, such as an open menu.
 * `contentTexts` lists the strings that the server sent in one language, such as an answer of the assistant.
 */
export async function captureScreen(page, name, prepare, contentTexts) {
  for (const [language, theme, otherTheme] of [
    ['ar', 'dark', 'light'],
    ['en', 'light', 'dark'],
  ]) {
    await setAppearance(page, { language, theme });
    if (prepare) {
      await prepare(language);
      await page.waitForTimeout(SETTLE_DELAY_MS);
    }
    expect.soft(await listLayoutFaults(page, language, contentTexts), `${name}.${language}`).toEqual([]);
    if (test.info().project.name === 'screens') {
      expect.soft(await listSeriousViolations(page), `${name}.${language}`).toEqual([]);
    } else {
      await page.screenshot({ path: `screenshots/${VARIANT}/${name}.${language}.${theme}.png` });
      await setAppearance(page, { language, theme: otherTheme });
      await page.screenshot({ path: `screenshots/${VARIANT}/${name}.${language}.${otherTheme}.png` });
      await page.evaluate(value => window.preview.setAppearance(value), { language, theme });
    }
  }
}

/** A menu or confirmation keeps the language that it opened in, so `trigger` reopens it in each. It stays open. */
export async function capturePrompt(page, name, trigger, clickOptions) {
  const element = await trigger.elementHandle();
  await captureScreen(page, name, async language => {
    if (language === 'en') {
      await page.mouse.click(8, 8);
    }
    await element.click(clickOptions);
  });
}

/** A toast keeps its language, so it would be English in the Arabic screenshots. */
export async function waitForToastToClose(page, text) {
  await expect(getText(page, text)).toBeVisible();
  await expect(getText(page, text)).toBeHidden();
}
