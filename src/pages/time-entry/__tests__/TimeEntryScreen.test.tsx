import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEntry, createProjectServices, PROJECT_ID } from '@test/factories/projects';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { TimeEntryScreen } from '../TimeEntryScreen';

const NEW_ENTRY = { date: '2027-01-11', projectId: PROJECT_ID };

async function renderForm(params) {
  const services = createProjectServices();
  await renderScreen(TimeEntryScreen, { services, params });
  await screen.findByText('Banking');
  return services.api;
}

async function saveHours(text) {
  fireEvent.changeText(screen.getByLabelText('Hours'), text);
  await pressButton('Save');
}

function waitForClose() {
  return waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
}

it('saves hours typed in Arabic digits as minutes', async () => {
  const api = (await renderForm(NEW_ENTRY)).on('POST /time-entries', {});

  await saveHours('٧٫٥');

  await waitForClose();
  expect(api.getRequests('POST /time-entries')[0].body).toMatchObject({ ...NEW_ENTRY, minutes: 450 });
});

it.each(['0', '24:01', 'abc'])('explains why "%s" is no duration', async text => {
  await renderForm(NEW_ENTRY);

  await saveHours(text);

  expect(await screen.findByText(/Enter from 0:01 to 24:00/)).toBeOnTheScreen();
});

it('keeps the input when the day is full', async () => {
  (await renderForm(NEW_ENTRY)).refuse('POST /time-entries', 409, 'day_limit_exceeded');

  await saveHours('9');

  expect(await screen.findByText('That day would pass 24 hours.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('9');
});

it('repeats the client id when a save is retried', async () => {
  const api = await renderForm(NEW_ENTRY);
  await saveHours('2');
  await screen.findByRole('alert');

  api.on('POST /time-entries', {});
  await saveHours('2');

  await waitForClose();
  const [first, second] = api.getRequests('POST /time-entries');
  expect([first.body.clientId, second.body.clientId]).toEqual([expect.any(String), first.body.clientId]);
});

it('deletes an entry after a confirmation', async () => {
  const api = await renderForm({ entry: buildEntry('2027-01-11', 60, { id: 'entry' }) });
  api.on('DELETE /time-entries/entry', null);

  await pressButton('Delete time');
  await pressButton('Delete');

  await waitForClose();
  expect(api.getRequests('DELETE /time-entries/entry')).toHaveLength(1);
});

it('moves the time of a conflict to another day', async () => {
  const api = await renderForm({
    conflict: { ...NEW_ENTRY, id: 'conflict', minutes: 40, reason: 'day_full' },
  });
  const route = 'POST /time-conflicts/conflict/resolve';
  api.on(route, {});

  await pressButton(/^Date: /);
  fireEvent.changeText(screen.getByTestId('date-time-input'), '2027-01-12');
  await pressButton('Save');

  await waitForClose();
  expect(api.getRequests(route)[0].body).toMatchObject({ date: '2027-01-12', minutes: 40 });
});
