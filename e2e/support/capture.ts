const SETTLE_DELAY_MS = 350;

async function setAppearance(page, appearance) {
  await page.evaluate(value => window.preview.setAppearance(value), appearance);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(() => document.fonts.ready);
}

/** Saves the current screen in both languages and themes, and leaves it in English and light. */
export async function captureScreen(page, name) {
  for (const language of ['ar', 'en']) {
    for (const theme of ['dark', 'light']) {
      await setAppearance(page, { language, theme });
      await page.screenshot({ path: `screenshots/${name}.${language}.${theme}.png` });
    }
  }
}
