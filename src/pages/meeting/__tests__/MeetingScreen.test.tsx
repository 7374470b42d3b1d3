import { buildMeeting, buildRoomSession } from '@test/factories/meetings';
import { buildColleague, buildProfile } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useMeetingReminders } from '@/entities/meeting';
import { notificationModule } from '@/entities/notification';
import { settingsModule } from '@/entities/settings';
import { callingModule } from '@/features/calling';
import { MINUTE_MS } from '@/shared/lib';
import { MeetingScreen } from '../MeetingScreen';

beforeEach(() => jest.useFakeTimers());

describe('the detail screen', () => {
  const findJoinButton = () => screen.findByRole('button', { name: 'Join' });

  async function renderMeeting(meeting, { rooms = [], username = 'sara' } = {}) {
    const services = createFakeServices();
    services.api.on('GET /meetings/review', meeting).on('GET /meeting-rooms', { items: rooms });
    await renderScreen(MeetingScreen, {
      services,
      modules: [callingModule],
      params: { meetingId: 'review' },
      profile: buildProfile(username),
    });
    return services;
  }

  it('activates Join ten minutes before the start without a refresh', async () => {
    await renderMeeting(buildMeeting({ startMs: Date.now() + 11 * MINUTE_MS }));
    expect(await findJoinButton()).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS + 1000));

    expect(await findJoinButton()).toBeEnabled();
  });

  it('keeps Join while an overrunning meeting is occupied', async () => {
    const rooms = [{ meetingId: 'review', userIds: ['omar'] }];

    await renderMeeting(buildMeeting({ startMs: Date.now() - 40 * MINUTE_MS }), { rooms });

    expect(await findJoinButton()).toBeEnabled();
  });

  it('offers only a return to the room once joined', async () => {
    const { api } = await renderMeeting(buildMeeting({ startMs: Date.now() }));
    api.on('POST /meetings/review/join', buildRoomSession());

    fireEvent.press(await findJoinButton());

    expect(await screen.findByRole('button', { name: 'Return to the room' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'With video' })).toBeNull();
  });

  it('offers no edit after the end, which the server would refuse', async () => {
    const rooms = [{ meetingId: 'review', userIds: ['omar'] }];

    await renderMeeting(buildMeeting({ startMs: Date.now() - 40 * MINUTE_MS }), { rooms });

    await findJoinButton();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('lets an invitee decline', async () => {
    const { api } = await renderMeeting(buildMeeting(), { username: 'omar' });
    api.on('PUT /meetings/review/response', ({ body }) =>
      buildMeeting({ attendees: [buildColleague('omar', body)] }),
    );

    fireEvent.press(await screen.findByRole('checkbox', { name: 'No' }));

    expect(await screen.findByText('Declined')).toBeVisible();
  });
});

describe('reminders', () => {
  const startMs = Date.parse('2070-01-12T09:00:00+03:00');
  const meeting = buildMeeting({ startMs });
  const laterMeeting = buildMeeting({ id: 'later', startMs: startMs + 120 * MINUTE_MS });

  function Reminders() {
    useMeetingReminders();
    return null;
  }

  async function launchWith(meetings) {
    const services = createFakeServices();
    services.api.on('GET /meetings', { items: meetings, nextCursor: null });
    await renderScreen(Reminders, { services, modules: [settingsModule, notificationModule] });
    await waitFor(() => expect(services.notifications.scheduled.size).toBeGreaterThan(0));
    return services;
  }

  function listTimes({ notifications }) {
    return [...notifications.scheduled.values()].map(({ timeMs }) =>
      new Date(timeMs).toISOString().slice(11, 16),
    );
  }

  it('reminds of a 09:00 Riyadh meeting at 05:50Z, under the id of the server push', async () => {
    const { notifications } = await launchWith([meeting]);

    const seconds = Date.parse('2070-01-12T05:50:00Z') / 1000;
    expect([...notifications.scheduled.values()]).toMatchObject([
      {
        id: `meeting_reminder:review:${seconds}`,
        timeMs: seconds * 1000,
        target: { refType: 'meeting', refId: 'review' },
      },
    ]);
  });

  it.each([
    ['past', buildMeeting({ startMs: Date.now() - MINUTE_MS })],
    ['declined', buildMeeting({ startMs, attendees: [buildColleague('sara', { response: 'declined' })] })],
  ])('skips a %s meeting', async (_description, skippedMeeting) => {
    expect(listTimes(await launchWith([skippedMeeting, laterMeeting]))).toEqual(['07:50']);
  });

  it.each([
    ['moved', [buildMeeting({ startMs: startMs + 60 * MINUTE_MS })], ['06:50']],
    ['cancelled', [], []],
  ])('drops the old reminder of a %s meeting', async (_description, items, expectedTimes) => {
    const services = await launchWith([meeting]);
    services.api.on('GET /meetings', { items, nextCursor: null });

    act(() => services.socketServer.emit({ type: 'changed', topic: 'meetings' }));

    await waitFor(() => expect(listTimes(services)).toEqual(expectedTimes));
  });
});
