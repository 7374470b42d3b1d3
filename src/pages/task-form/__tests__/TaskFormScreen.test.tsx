import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProject, buildTask, createProjectServices, PROJECT_ID } from '@test/factories/projects';
import { buildColleague } from '@test/factories/users';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { TaskFormScreen } from '../TaskFormScreen';

async function renderForm({ isLead = false, params = { projectId: PROJECT_ID } } = {}) {
  const services = createProjectServices();
  const members = [buildColleague('sara'), buildColleague('omar')];
  services.api.on(`GET /projects/${PROJECT_ID}`, buildProject({ isLead, members }));
  await renderScreen(TaskFormScreen, { services, params });
  return services.api;
}

it.each([
  [true, ['Sara', 'Omar']],
  [false, ['Sara']],
])('offers these assignees when isLead is %s: %j', async (isLead, expectedNames) => {
  await renderForm({ isLead });
  await screen.findByText('Banking');

  await pressButton(/^Assignee: /);

  expect(screen.getAllByText(/Sara|Omar/).map(text => text.props.children)).toEqual(expectedNames);
});

it('refuses a blank title', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Title'), '   ');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('confirms that a task was added', async () => {
  (await renderForm()).on(`POST /projects/${PROJECT_ID}/tasks`, buildTask());

  fireEvent.changeText(screen.getByLabelText('Title'), 'Review limits');
  await pressButton('Save');

  expect(await screen.findByText('Task added')).toBeOnTheScreen();
});

it('removes a due date', async () => {
  const api = await renderForm({ params: { task: buildTask({ dueDate: '2027-01-12' }) } });
  api.on('PUT /tasks/task', buildTask());

  await pressButton('Clear');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(api.getRequests('PUT /tasks/task')[0].body).toMatchObject({ title: 'Review limits', dueDate: null });
});
