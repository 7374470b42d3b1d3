import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildEntry,
  buildPage,
  buildProject,
  buildTask,
  buildTimesheet,
  createProjectServices,
  PROJECT_ID,
} from '@test/factories/projects';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { ProjectsScreen } from '../ProjectsScreen';

const ENTRIES = [
  buildEntry('2027-01-10', 300, { note: 'Planning' }),
  buildEntry('2027-01-10', 30),
  buildEntry('2027-01-10', 120, { projectId: 'portal', projectName: 'Portal' }),
];

// Monday 00:30 in Riyadh, and still Sunday in UTC.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T21:30:00Z'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function renderSegment(segment, replies) {
  const services = createProjectServices();
  Object.entries(replies).forEach(([route, reply]) => services.api.on(route, reply));
  await renderScreen(ProjectsScreen, { services, params: { segment }, otherRoutes: ['TimeEntry'] });
  return services.api;
}

async function renderWeek(timesheet = buildTimesheet(ENTRIES), replies = {}) {
  const api = await renderSegment('timesheet', { 'GET /weeks/2027-01-11/timesheet': timesheet, ...replies });
  await screen.findByTestId('week-total');
  return api;
}

describe('My tasks', () => {
  it.each([
    ['2027-01-10', 'Overdue'],
    ['2027-01-11', 'Due today'],
    ['2027-01-12', 'Due 12 Jan'],
  ])("marks a task due on %s as %s in the organization's time zone", async (dueDate, expectedMark) => {
    await renderSegment('tasks', { 'GET /tasks': buildPage([buildTask({ dueDate })]) });

    expect(await screen.findByText(expectedMark)).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderSegment('tasks', {
      'GET /tasks': ({ query }) => buildPage(query.status ? [] : [buildTask()]),
    });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Done' }));

    expect(await screen.findByText('None of your tasks has this status.')).toBeOnTheScreen();
  });
});

it("shows each project's progress in the hub", async () => {
  await renderSegment('hub', {
    'GET /projects': buildPage([buildProject({ taskCount: 50, doneTaskCount: 29, progress: 0.58 })]),
  });

  expect(await screen.findByText('58%')).toBeOnTheScreen();
});

describe('Timesheet', () => {
  it('adds up each cell and each day', async () => {
    await renderWeek();

    expect(screen.getByLabelText('Banking · Sunday 10 · 5:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total · Sunday 10 · 7:30')).toBeOnTheScreen();
  });

  it("opens an entry from its cell's list", async () => {
    await renderWeek();

    await pressButton(/^Banking · Sunday/);
    await pressButton(/Planning/);

    expect(getCurrentRoute()).toEqual({ name: 'TimeEntry', params: { entry: ENTRIES[0] } });
  });

  it('adds time from an empty cell', async () => {
    await renderWeek();

    await pressButton(/^Banking · Tuesday/);

    expect(getCurrentRoute().params).toEqual({ date: '2027-01-12', projectId: PROJECT_ID });
  });

  it('offers no change to a submitted week', async () => {
    await renderWeek(buildTimesheet(ENTRIES, { state: 'submitted' }));

    await pressButton(/^Banking · Sunday/);

    expect(screen.queryAllByRole('button', { name: /Add time|Submit week|Planning/ })).toEqual([]);
  });

  it('explains a submission that nobody can approve', async () => {
    (await renderWeek()).refuse('POST /weeks/2027-01-10/timesheet/submit', 409, 'no_timesheet_reviewer');

    await pressButton('Submit week');
    await pressButton('Submit');

    expect(await screen.findByText(/Nobody can approve these hours/)).toBeOnTheScreen();
  });

  it('shows a cached week offline after leaving it and coming back', async () => {
    await renderWeek();

    await pressButton('Next week');
    await screen.findByText('17 – 23 Jan');
    await pressButton('Previous week');

    await waitFor(() => expect(screen.getByTestId('week-total')).toHaveTextContent('7:30'));
  });

  it('offers to correct time that did not fit', async () => {
    const conflict = { id: 'conflict', date: '2027-01-09', minutes: 40, reason: 'week_submitted' };
    await renderWeek(undefined, { 'GET /time-conflicts': buildPage([conflict]) });

    await pressButton('Correct time');

    expect(getCurrentRoute()).toEqual({ name: 'TimeEntry', params: { conflict } });
  });
});
