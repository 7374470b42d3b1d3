import { expect } from './fixtures';

export async function openAssistant(openApp, name, options) {
  const page = await openApp(name, options);
  await page.getByTestId('tab-Assistant').click();
  return page;
}

export async function submitQuestion(page, question) {
  await page.getByTestId('assistant-question').fill(question);
  await page.getByTestId('assistant-ask').click();
}

export function getLastTurn(page) {
  return page.getByTestId('assistant-turn').last();
}

/** Returns the turn once it is answered. */
export async function askQuestion(page, question) {
  await submitQuestion(page, question);
  await expect(getLastTurn(page).getByRole('heading')).toHaveText(question);
  return getLastTurn(page);
}
