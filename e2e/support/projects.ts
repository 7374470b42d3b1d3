import { getButton } from './fixtures';

const DAY_MS = 86_400_000;
const RIYADH_OFFSET_MS = 3 * 3_600_000;

/** The `YYYY-MM-DD` in Riyadh that is `dayCount` days from the Sunday of the current week. */
export function getWeekDay(dayCount) {
  const now = new Date(Date.now() + RIYADH_OFFSET_MS);
  return new Date(now.getTime() + (dayCount - now.getUTCDay()) * DAY_MS).toISOString().slice(0, 10);
}

export function getTab(page, name) {
  return page.getByRole('tab', { name, exact: typeof name === 'string' });
}

export async function openSegment(page, name) {
  await page.getByTestId('tab-Projects').click();
  await getTab(page, name).click();
}

export async function chooseOption(page, fieldLabel, option) {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  await getButton(page.getByRole('dialog'), option).click();
}

export async function pickDate(page, fieldLabel, day) {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  await page.getByTestId('date-time-input').fill(day);
  await getButton(page, 'Done').click();
}

export async function findProjectId(callApi, name) {
  return (await callApi('GET', '/projects')).items.find(project => project.name === name).id;
}
