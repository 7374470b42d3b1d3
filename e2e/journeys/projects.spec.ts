import { expect, getButton, getText, test } from '../support/fixtures';
import { chooseOption, getTab, getWeekDay, openSegment, pickDate } from '../support/projects';

const START_BUTTON = 'Start timer on Riyadh Data Center';

async function listEntries(callApi, day) {
  const { entries } = await callApi('GET', `/weeks/${day}/timesheet`);
  return entries.map(entry => [entry.date, entry.minutes]);
}

async function openPendingAction(page, kind, text) {
  await page.getByTestId('tab-Activity').click();
  await getTab(page, /^Pending/).click();
  return page.getByTestId(`action-${kind}`).filter({ hasText: text });
}

test(
  'a timer across midnight gives an entry on each day',
  { tag: '@acceptance-10' },
  async ({ openApp, server }) => {
    const [saturday, sunday] = [getWeekDay(-8), getWeekDay(-7)];
    const page = await openApp('khalid');
    await page.clock.setFixedTime(`${saturday}T23:30:00+03:00`);
    await openSegment(page, 'Hub');
    await getButton(page, START_BUTTON).click();

    await page.clock.setFixedTime(`${sunday}T00:20:00+03:00`);
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText('00:50:00');
    await getButton(page, 'Stop timer').click();

    await openSegment(page, 'Timesheet');
    await expect(getButton(page, /^Riyadh Data Center · Sunday.*0:20$/)).toBeVisible();
    await getButton(page, 'Previous week').click();
    await expect(getButton(page, /^Riyadh Data Center · Saturday.*0:30$/)).toBeVisible();
    const callApi = await server.signIn('khalid');
    expect(await listEntries(callApi, saturday)).toEqual([[saturday, 30]]);
    expect(await listEntries(callApi, sunday)).toEqual([[sunday, 20]]);
  },
);

test('a timer that ran offline is logged when the network returns', async ({ openApp }) => {
  const page = await openApp('khalid');
  await page.clock.setFixedTime(`${getWeekDay(-7)}T09:00:00+03:00`);
  await openSegment(page, 'Timesheet');
  await expect(page.getByTestId('week-total')).toHaveText('0:00');
  await page.context().setOffline(true);

  await getTab(page, 'Hub').click();
  await getButton(page, START_BUTTON).click();
  await page.clock.setFixedTime(`${getWeekDay(-7)}T09:45:00+03:00`);
  await getButton(page, 'Stop timer').click();
  await getTab(page, 'Timesheet').click();
  await expect(getText(page, '0:45 not sent yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByTestId('week-total')).toHaveText('0:45');
});

test('a timer started on one phone is stopped on another', async ({ openApp }) => {
  const [firstPhone, secondPhone] = [await openApp('khalid'), await openApp('khalid')];
  await openSegment(firstPhone, 'Hub');

  await getButton(firstPhone, START_BUTTON).click();
  await getButton(secondPhone, 'Stop timer').click();

  await expect(firstPhone.getByTestId('timer-bar')).toBeHidden();
});

test('the timer bar shows on every tab', async ({ openApp }) => {
  const page = await openApp('khalid');
  await openSegment(page, 'Hub');

  await getButton(page, START_BUTTON).click();

  for (const tab of ['Communication', 'Documents', 'Projects', 'Activity', 'Assistant']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(page.getByTestId('timer-bar')).toBeInViewport();
  }
});

test('a week is entered, submitted, and approved from Activity', async ({ openApp }) => {
  const member = await openApp('reem');
  await openSegment(member, 'Timesheet');
  await getButton(member, /Monday/).click();
  await member.getByLabel('Hours').fill('٧٫٥');
  await getButton(member, 'Save').click();
  await expect(member.getByTestId('week-total')).toHaveText('7:30');
  await getButton(member, 'Submit week').click();
  await getButton(member, 'Submit').click();
  await expect(getText(member, 'Waiting for approval')).toBeVisible();

  const action = await openPendingAction(
    await openApp('khalid'),
    'timesheet_approval_request',
    'ريم الدوسري',
  );
  await getButton(action, 'Approve').click();

  await expect(action).toBeHidden();
  await expect(getText(member, 'Approved by Khalid Alsubaie')).toBeVisible();
});

test('a week rejected from Activity returns to its owner with the comment', async ({ openApp }) => {
  const lead = await openApp('layla');
  const action = await openPendingAction(lead, 'timesheet_approval_request', 'Omar Haddad');
  await getButton(action, 'Open').click();
  await expect(getText(lead, 'On your projects')).toBeVisible();
  await expect(getText(lead, 'Riyadh Data Center')).toBeHidden();
  await getButton(lead, 'Reject').click();
  await lead.getByLabel('What needs to change').fill('Thursday was a holiday');
  await getButton(lead, 'Reject week').click();
  await expect(getText(lead, /^Rejected$/)).toBeVisible();

  const member = await openApp('omar');
  await member.getByTestId('tab-Activity').click();
  await getTab(member, /^Notifications/).click();
  await getButton(member, /Timesheet rejected/).click();

  await expect(getText(member, 'Rejected by Layla Mansour')).toBeVisible();
  await expect(getButton(member, 'Submit week')).toBeEnabled();
});

test('an assigned task waits in Pending until it is started', async ({ openApp }) => {
  const lead = await openApp('layla');
  await openSegment(lead, 'My tasks');
  await getButton(lead, 'New task').click();
  await lead.getByLabel('Title').fill('Rotate the signing keys');
  await chooseOption(lead, 'Project', 'Mobile Banking');
  await chooseOption(lead, 'Assignee', 'Omar Haddad');
  await pickDate(lead, 'Due date', getWeekDay(-1));
  await getButton(lead, 'Save').click();

  const member = await openApp('omar');
  const action = await openPendingAction(member, 'task_assignment', 'Rotate the signing keys');
  await getButton(action, 'Open').click();
  await expect(getText(member, 'Overdue')).toBeVisible();
  await getTab(member, 'In progress').click();
  await getButton(member, 'Back').click();

  await expect(getTab(member, /^Pending/)).toBeVisible();
  await expect(action).toBeHidden();
});
