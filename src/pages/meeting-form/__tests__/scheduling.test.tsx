import { buildMeeting } from '@test/factories/meetings';
import { buildColleague, buildProfile } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { MINUTE_MS } from '@/shared/lib';
import { MeetingFormScreen } from '../MeetingFormScreen';
import { listOverlappingPrayers, listPrayers } from '../prayer-times';
import { convertToInstant, convertToWallTime } from '../zoned-time';

const { organization } = buildProfile();

describe('prayer times in Riyadh', () => {
  it.each([
    ['2027-01-10', 90],
    ['2027-02-20', 120],
  ])('puts Isha on %s %i minutes after Maghrib', (day, expectedMin) => {
    const [maghrib, isha] = listPrayers(day, organization.location).slice(-2);

    expect((isha.timeMs - maghrib.timeMs) / MINUTE_MS).toBe(expectedMin);
  });

  // Solar noon in Riyadh on these days is within three minutes of 12:00.
  it.each([
    ['2027-01-10T11:20', []],
    ['2027-01-10T11:45', ['dhuhr']],
    ['2027-01-10T12:20', ['dhuhr']],
    ['2027-01-10T12:40', []],
    ['2027-01-15T12:40', ['jumuah']],
  ])('finds for half an hour from %s the overlaps %j', (localTime, expectedNames) => {
    const startMs = Date.parse(`${localTime}:00+03:00`);

    const prayers = listOverlappingPrayers(startMs, startMs + 30 * MINUTE_MS, organization);

    expect(prayers.map(prayer => prayer.name)).toEqual(expectedNames);
  });
});

describe('wall time', () => {
  it('reads 09:00 in Riyadh as 06:00 UTC', () => {
    expect(convertToInstant({ day: '2027-01-11', time: '09:00' }, 'Asia/Riyadh')).toBe(
      Date.parse('2027-01-11T06:00:00Z'),
    );
  });

  it('survives a round trip in zones with and without daylight saving', () => {
    const times = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
    const timeZones = fc.constantFrom('Asia/Riyadh', 'Europe/London', 'America/New_York');

    fc.assert(
      fc.property(times, timeZones, (time, timeZone) => {
        const wallTime = convertToWallTime(time.getTime(), timeZone);
        expect(convertToWallTime(convertToInstant(wallTime, timeZone), timeZone)).toEqual(wallTime);
      }),
    );
  });
});

describe('the form', () => {
  const fridayMeeting = buildMeeting({ startMs: Date.parse('2027-01-15T12:00:00+03:00') });

  async function renderForm(params, busyUserIds = []) {
    const services = createFakeServices();
    services.api.on('POST /availability', { busyUserIds });
    await renderScreen(MeetingFormScreen, { services, params, otherRoutes: ['Meeting'] });
    return services;
  }

  it('warns of the weekend, a prayer and a busy invitee', async () => {
    await renderForm({ meeting: fridayMeeting }, ['omar']);

    expect(await screen.findByText(/^Busy then: .Omar/)).toBeVisible();
    expect(screen.getByText('This is on the weekend.')).toBeVisible();
    expect(screen.getByText(/^Overlaps Friday prayer, at 12:0\d/)).toBeVisible();
  });

  it('counts the invitees when their names may not fit', async () => {
    await renderForm({ invitees: ['omar', 'noura', 'layla'].map(id => buildColleague(id)) });

    expect(await screen.findByRole('button', { name: /^Invitees: 3 people/ })).toBeVisible();
  });

  it('refuses a blank title beside its field', async () => {
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('Title'), '  ');

    fireEvent.press(screen.getByRole('button', { name: 'Schedule' }));

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });

  it('saves an edit with the same time and invitees, and opens the meeting', async () => {
    const { api } = await renderForm({ meeting: fridayMeeting });
    api.on('PUT /meetings/review', fridayMeeting);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Retrospective');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Meeting'));
    const { startAt, endAt } = fridayMeeting;
    expect(api.getRequests('PUT /meetings/review')).toMatchObject([
      { body: { title: 'Retrospective', startAt, endAt, participantIds: ['omar'] } },
    ]);
  });

  it('shows a refusal in the form, which keeps its input', async () => {
    const { api } = await renderForm();
    api.refuse('POST /meetings', 422, 'meeting_in_past');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Retrospective');

    fireEvent.press(screen.getByRole('button', { name: 'Schedule' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That time has passed/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Retrospective');
  });
});
