import { expect, test } from '@playwright/test';
import { listLayoutFaults } from '../support/screen-checks';

const ELLIPSIS = 'overflow: hidden; white-space: nowrap; width: 30px';
const CASES = [
  ['a control with no role', '<div tabindex="0" style="height: 44px">Save</div>', 'no role: Save'],
  [
    'a control with no label',
    '<button style="width: 44px; height: 44px"></button>',
    'no label: button of 44x44',
  ],
  ['a small target', '<button style="width: 60px; height: 43px">Save</button>', 'target of 60x43: Save'],
  ['text in the other language', '<div dir="auto">حفظ</div>', 'untranslated: حفظ'],
  ['an ellipsis', `<div dir="auto" style="${ELLIPSIS}">Settings</div>`, 'truncated: Settings'],
  [
    'an ellipsis in text with a number',
    `<div dir="auto" style="${ELLIPSIS}">120 KB</div>`,
    'truncated: 120 KB',
  ],
  [
    'a hidden line',
    '<div dir="auto" style="overflow: hidden; width: 70px; height: 20px; line-height: 20px">Open Settings</div>',
    'truncated: Open Settings',
  ],
  [
    'a broken word',
    '<div dir="auto" style="overflow-wrap: anywhere; width: 30px">Settings</div>',
    'broken word: Settings',
  ],
  [
    'an overflow of less than a point',
    `<div dir="auto" style="${ELLIPSIS}; font-family: monospace; width: calc(4ch - 0.2px)">Save</div>`,
    'truncated: Save',
  ],
  [
    'text that leaves its card',
    '<div style="border: 2px solid; width: 30px"><div dir="auto" style="width: 60px">Sara</div></div>',
    'outside its border: Sara',
  ],
  ['tiny text', '<div dir="auto" style="font-size: 8px">Save</div>', 'font size of 8: Save'],
  [
    'text that an ancestor cuts',
    '<div style="overflow: hidden; height: 8px"><div dir="auto">Sara</div></div>',
    'clipped: Sara',
  ],
];

for (const [name, html, expectedFault] of CASES) {
  test(`the screen check reports ${name}`, async ({ page }) => {
    await page.setContent(html);
    expect(await listLayoutFaults(page, 'en')).toEqual([expectedFault]);
  });
}

test('the screen check accepts a name with an ellipsis', async ({ page }) => {
  await page.setContent(`<div dir="auto" style="${ELLIPSIS}">Sara Alqahtani</div>`);
  expect(await listLayoutFaults(page, 'en')).toEqual([]);
});

test('the screen check accepts text that scrolling reveals', async ({ page }) => {
  await page.setContent('<div style="overflow: auto; height: 8px"><div dir="auto">Save</div></div>');
  expect(await listLayoutFaults(page, 'en')).toEqual([]);
});

test('the screen check accepts only the listed content in the other language', async ({ page }) => {
  await page.setContent('<div dir="auto">إلغاء</div><div dir="auto">حفظ</div>');
  expect(await listLayoutFaults(page, 'en', ['إلغاء'])).toEqual(['untranslated: حفظ']);
});

test('the screen check reports listed content that is clipped', async ({ page }) => {
  await page.setContent('<div style="overflow: hidden; height: 8px"><div dir="auto">إلغاء</div></div>');
  expect(await listLayoutFaults(page, 'en', ['إلغاء'])).toEqual(['clipped: إلغاء']);
});
