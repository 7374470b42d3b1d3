import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTask, createProjectServices } from '@test/factories/projects';
import { buildColleague } from '@test/factories/users';
import { Refusal } from '@test/fakes/api';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { timerModule } from '@/entities/timer';
import { TaskScreen } from '../TaskScreen';

async function renderTask(task = buildTask()) {
  const services = createProjectServices();
  services.api.on('GET /tasks/task', task).on('GET /tasks/task/time', { ownMinutes: 95, teamMinutes: null });
  await renderScreen(TaskScreen, {
    services,
    params: { taskId: 'task' },
    modules: [timerModule],
    otherRoutes: ['Colleague'],
  });
  await screen.findByText('1:35');
  return services.api;
}

/** Returns the function that refuses the pending request. */
async function selectDone(api) {
  let reject;
  api.on('PUT /tasks/task/status', () => new Promise((_resolve, rejectRequest) => (reject = rejectRequest)));
  fireEvent.press(screen.getByRole('tab', { name: 'Done' }));
  await waitFor(() => expect(reject).toBeDefined());
  return () => act(async () => reject(new Refusal(503, 'service_unavailable')));
}

it('shows a new status before the server answers', async () => {
  await selectDone(await renderTask());

  expect(await screen.findByRole('tab', { name: 'Done', selected: true })).toBeOnTheScreen();
});

it('rolls the status back with a message when the change fails', async () => {
  const refuseChange = await selectDone(await renderTask());

  await refuseChange();

  expect(await screen.findByText(/The status wasn't changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'To do', selected: true })).toBeOnTheScreen();
});

it('starts the timer on the task', async () => {
  const api = await renderTask();

  fireEvent.press(screen.getByRole('button', { name: 'Start timer' }));

  await waitFor(() => expect(api.getRequests('POST /timer/start')[0].body.taskId).toBe('task'));
  expect(screen.getByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
});

it("opens the assignee's profile", async () => {
  await renderTask(buildTask({ assignee: buildColleague('omar') }));

  await pressButton(/Omar/);

  expect(getCurrentRoute()).toEqual({ name: 'Colleague', params: { userId: 'omar' } });
});

it.each([true, false])('offers Edit exactly when canEdit is %s', async canEdit => {
  await renderTask(buildTask({ canEdit }));

  expect(screen.queryByRole('button', { name: 'Edit task' }) !== null).toBe(canEdit);
});
