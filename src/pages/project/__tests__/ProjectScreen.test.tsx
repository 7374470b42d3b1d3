import { fireEvent, screen } from '@testing-library/react-native';
import { buildProject, createProjectServices, PROJECT_ID } from '@test/factories/projects';
import { buildColleague } from '@test/factories/users';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { ProjectScreen } from '../ProjectScreen';

async function renderProject() {
  const services = createProjectServices();
  services.api.on(`GET /projects/${PROJECT_ID}`, buildProject({ members: [buildColleague('omar')] }));
  const params = { projectId: PROJECT_ID };
  await renderScreen(ProjectScreen, { services, params, otherRoutes: ['Colleague', 'TaskForm'] });
  await screen.findByText(/^Add the first one/);
}

it('offers to add the first task', async () => {
  await renderProject();

  await pressButton('New task');

  expect(getCurrentRoute()).toEqual({ name: 'TaskForm', params: { projectId: PROJECT_ID } });
});

it("opens a member's profile", async () => {
  await renderProject();
  fireEvent.press(screen.getByRole('tab', { name: 'Members' }));

  await pressButton(/Omar/);

  expect(getCurrentRoute()).toEqual({ name: 'Colleague', params: { userId: 'omar' } });
});
