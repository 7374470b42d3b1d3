import { fireEvent, screen } from '@testing-library/react-native';
import { buildColleague } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render';
import { TeamTimesheetsScreen } from '../TeamTimesheetsScreen';

const REMINDER_ROUTE = 'POST /weeks/2027-01-10/team/reminders';

function buildTeamWeek(remindedIds = []) {
  const members = Object.entries({ omar: 'draft', priya: 'rejected', noura: 'submitted' }).map(
    ([id, state]) => ({
      user: buildColleague(id),
      state,
      minutes: 60,
      timesheetId: null,
      canRemind: state !== 'submitted' && !remindedIds.includes(id),
    }),
  );
  return { weekStart: '2027-01-10', weekEnd: '2027-01-16', members };
}

async function sendReminder(buttonName) {
  const services = createFakeServices();
  services.api
    .on('GET /weeks/2027-01-10/team', buildTeamWeek())
    .on(REMINDER_ROUTE, ({ body }) => buildTeamWeek(body.userIds));
  await renderScreen(TeamTimesheetsScreen, { services, params: { date: '2027-01-13' } });
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await screen.findAllByText('1:00 · Reminded');
  return services.api.getRequests(REMINDER_ROUTE)[0].body.userIds;
}

it('reminds one member', async () => {
  expect(await sendReminder('Remind Omar')).toEqual(['omar']);
});

it('reminds everyone who has not submitted', async () => {
  expect(await sendReminder('Remind all (2)')).toEqual(['omar', 'priya']);
});
