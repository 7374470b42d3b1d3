import { randomUUID } from 'node:crypto';
import { capturePrompt, captureScreen, waitForToastToClose } from '../support/capture';
import { expect, getButton, getText, test } from '../support/fixtures';
import { LONG_ARABIC_TITLE, LONG_ENGLISH_TITLE, LONG_PERSON_NAME, LONG_URL } from '../support/long-names';
import { holdRequests } from '../support/requests';
import { findProjectId, getTab, getWeekDay, openSegment } from '../support/projects';

async function captureWhenVisible(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, `projects-${name}`);
}

async function closeSheet(page) {
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
}

test('tasks and hub', async ({ openApp }) => {
  const page = await openApp('sara');
  await openSegment(page, 'My tasks');
  await captureWhenVisible(page, 'Overdue', 'tasks');
  await getButton(page, /Fix the OTP/).click();
  await captureWhenVisible(page, /\d:\d\d/, 'task');
  await getButton(page, 'Start timer').click();
  await getButton(page, 'Edit task').click();
  await captureWhenVisible(page, 'Description', 'task-form');
  await getButton(page, /^Due date: /).click();
  await captureWhenVisible(page, 'Done', 'date-picker');
  await closeSheet(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getTab(page, 'Hub').click();
  await captureWhenVisible(page, 'Riyadh Data Center', 'hub');
  await getButton(page, /^Mobile Banking.*members/).click();
  await captureWhenVisible(page, 'Bill payment receipts', 'project');
  await getTab(page, 'Members').click();
  await captureWhenVisible(page, 'Engineering Lead', 'members');
});

test('timesheet', async ({ openApp, server }) => {
  const callApi = await server.signIn('sara');
  const projectId = await findProjectId(callApi, 'Mobile Banking');
  const startedAt = new Date(Date.now() - 5_047_000).toISOString();
  await callApi('POST', '/timer/start', { id: randomUUID(), projectId, startedAt });
  const page = await openApp('sara');
  await openSegment(page, 'Timesheet');
  await captureWhenVisible(page, 'Submit week', 'timesheet');
  await capturePrompt(page, 'projects-submit-confirmation', getButton(page, 'Submit week'));
  await getButton(page, 'Cancel').click();

  await getButton(page, /^Mobile Banking · Sunday/).click();
  await captureWhenVisible(page, /Sunday|Today|Yesterday/, 'cell');
  await page
    .getByRole('dialog')
    .getByText(/\d:\d\d/)
    .click();
  await captureWhenVisible(page, 'Delete time', 'entry-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add time').click();
  // A validation message keeps its language until the next validation.
  await captureScreen(page, 'projects-entry-invalid', async language => {
    await getButton(page, language === 'ar' ? 'حفظ' : 'Save').click();
    await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  });
  await getButton(page, 'Back').click();

  for (const [text, name] of [
    ['Waiting for approval', 'submitted'],
    ['Rejected by', 'rejected'],
    ['Approved by', 'approved'],
  ]) {
    await getButton(page, 'Previous week').click();
    await captureWhenVisible(page, text, `timesheet-${name}`);
  }
});

test('time to correct and unsent time', async ({ openApp, server }) => {
  const callApi = await server.signIn('noura');
  const projectId = await findProjectId(callApi, 'بوابة الموظفين');
  const [startedAt, stoppedAt] = ['09:00', '10:40'].map(time => `${getWeekDay(-3)}T${time}:00+03:00`);
  await callApi('POST', '/timer/stop', { id: randomUUID(), projectId, startedAt, stoppedAt });
  await callApi('POST', '/timer/start', {
    id: randomUUID(),
    projectId,
    startedAt: new Date(Date.now() - 1_500_000).toISOString(),
  });
  const page = await openApp('noura');
  await openSegment(page, 'My tasks');
  await captureWhenVisible(page, 'Overdue', 'tasks-arabic-data');
  await getTab(page, 'Timesheet').click();
  await captureWhenVisible(page, "isn't logged", 'conflict');
  await getButton(page, 'Correct time').click();
  await captureWhenVisible(page, 'Delete time', 'conflict-form');
  await getButton(page, 'Delete time').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Submit week')).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, 'Stop timer').click();
  await waitForToastToClose(page, 'Timer stopped');
  await captureWhenVisible(page, 'not sent yet', 'offline');
});

test('lead', async ({ openApp }) => {
  const page = await openApp('layla');
  await openSegment(page, 'Timesheet');
  await captureWhenVisible(page, 'waiting for you', 'timesheet-lead');
  await getButton(page, /^Team timesheets/).click();
  await getButton(page, 'Previous week').click();
  await getButton(page, /Remind.*Priya/).click();
  await waitForToastToClose(page, 'Reminder sent');
  await getText(page, 'Reminded').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Reminded', 'team');
  await getButton(page, /^Sara Alharbi/)
    .first()
    .click();
  await captureWhenVisible(page, 'On your projects', 'review');
  await getButton(page, 'Reject').click();
  await captureWhenVisible(page, 'What needs to change', 'rejection');
});

test('lead without team members', async ({ openApp }) => {
  const page = await openApp('layla');
  // Every project in the sample data has members.
  await page.route('**/weeks/*/team', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), members: [] } });
  });
  await page.route('**/pending-timesheets', async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [] } }),
  );
  await openSegment(page, 'Timesheet');
  await getButton(page, /^Team timesheets/).click();
  await captureWhenVisible(page, 'No team members', 'team-empty');
});

test('project without tasks', async ({ openApp, server }) => {
  const callApi = await server.signIn('khalid');
  const projectId = await findProjectId(callApi, 'Riyadh Data Center');
  const page = await openApp('khalid');
  await openSegment(page, 'Hub');
  await getButton(page, /^Riyadh Data Center.*members/).click();
  await getButton(page, /Load test the new gateway/).click();
  await captureWhenVisible(page, "The team's logged time", 'task-lead');

  for (const task of (await callApi('GET', `/projects/${projectId}/tasks`)).items) {
    await callApi('DELETE', `/tasks/${task.id}`);
  }
  await captureWhenVisible(page, 'no longer available', 'task-unavailable');
  await getButton(page, 'Back').click();
  await captureWhenVisible(page, 'Add the first one', 'project-empty');
});

test('long names', async ({ openApp, server }) => {
  const callApi = await server.signIn('layla');
  const projectId = await findProjectId(callApi, 'Mobile Banking');
  await server.renameProject(projectId, LONG_ENGLISH_TITLE);
  await server.renameProject(await findProjectId(callApi, 'بوابة الموظفين'), LONG_ARABIC_TITLE);
  await server.renameUser('sara', LONG_PERSON_NAME);
  const { id: assigneeId } = await callApi('GET', '/me');
  const task = { title: LONG_ARABIC_TITLE, description: LONG_URL, assigneeId, dueDate: getWeekDay(400) };
  const { id: taskId } = await callApi('POST', `/projects/${projectId}/tasks`, task);
  for (const dayIndex of [0, 1, 2, 3, 4]) {
    const entry = { projectId, taskId, date: getWeekDay(dayIndex), minutes: 765, note: LONG_URL };
    await callApi('POST', '/time-entries', entry);
  }
  const page = await openApp('layla');
  await openSegment(page, 'Hub');
  await getButton(page, `Start timer on ${LONG_ENGLISH_TITLE}`).click();
  await captureWhenVisible(page, 'you lead', 'long-hub');
  await getButton(page, new RegExp(`^${LONG_ENGLISH_TITLE}.*members`)).click();
  await captureWhenVisible(page, 'Bill payment receipts', 'long-project');
  await getButton(page, 'Back').click();

  await getTab(page, 'My tasks').click();
  await captureWhenVisible(page, LONG_ARABIC_TITLE, 'long-tasks');
  await getButton(page, new RegExp(LONG_ARABIC_TITLE)).click();
  await captureWhenVisible(page, '63:45', 'long-task');
  await getButton(page, 'Add time').click();
  await captureWhenVisible(page, 'Note', 'long-entry');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getTab(page, 'Timesheet').click();
  await captureWhenVisible(page, '12:45', 'long-timesheet');
  await getButton(page, /Sunday.*12:45/).click();
  await captureWhenVisible(page, LONG_URL, 'long-cell');
  await closeSheet(page);
  await getButton(page, /^Team timesheets/).click();
  await captureWhenVisible(page, 'Not submitted', 'long-team');
  await getButton(page, new RegExp(`^${LONG_PERSON_NAME}`))
    .first()
    .click();
  await captureWhenVisible(page, 'On your projects', 'long-review');
});

test('timesheet loading and errors', async ({ openApp }) => {
  const page = await openApp('layla');
  const failRequests = await holdRequests(page, /\/timesheet$/);
  await page.route(/\/team$|\/timesheets\//, route => route.abort());
  await openSegment(page, 'Timesheet');
  await captureScreen(page, 'projects-timesheet-loading');
  failRequests();
  await captureWhenVisible(page, "Couldn't load this", 'timesheet-error');
  await getButton(page, /^Team timesheets/).click();
  await captureWhenVisible(page, "Couldn't load this", 'team-error');
  await getButton(page, /^Sara Alharbi/).click();
  await captureWhenVisible(page, "Couldn't load this", 'review-error');
});

test('saving offline', async ({ openApp }) => {
  const page = await openApp('reem');
  await openSegment(page, 'My tasks');
  await getButton(page, 'New task').click();
  await page.getByLabel('Title').fill('Close the quarter');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'projects-task-form-offline');
});

test('loading, error and empty', async ({ openApp }) => {
  const page = await openApp('majed');
  const failRequests = await holdRequests(page, '**/tasks');
  await openSegment(page, 'My tasks');
  await captureScreen(page, 'projects-loading');
  failRequests();
  await captureWhenVisible(page, "Couldn't load this", 'error');
  await page.unroute('**/tasks');
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page, 'No tasks yet', 'tasks-empty');
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await captureWhenVisible(page, 'Show all tasks', 'tasks-filter-empty');
  await getTab(page, 'Hub').click();
  await captureWhenVisible(page, 'No projects yet', 'hub-empty');
  await getTab(page, 'Timesheet').click();
  await captureWhenVisible(page, 'No projects yet', 'timesheet-empty');
});
