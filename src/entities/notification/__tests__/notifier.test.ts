import { settingsModule, useSettingsStore } from '@/entities/settings';
import { openAccount } from '@test/account';
import { getNotifier, notificationModule } from '..';

const MINUTE_MS = 60_000;
const REMINDER_PUSH = { notificationId: 'reminder', channel: 'meetings' };

let manager;
let services;
let notifications;
let notifier;

async function startApp(options = {}) {
  const opened = await openAccount({ modules: [settingsModule, notificationModule], ...options });
  ({ manager, services } = opened);
  notifications = services.notifications;
  notifier = getNotifier(opened.account);
}

function buildReminder(id = 'reminder', offsetMs = MINUTE_MS) {
  return {
    id,
    channel: 'meetings',
    title: 'Sprint review',
    body: 'At 10:00',
    time: new Date(Date.now() + offsetMs),
  };
}

async function changeSettings(settings) {
  useSettingsStore.setState(settings);
  // Operations run in order, so an unrelated one resolves after the settings are applied.
  await notifier.cancel('unrelated');
}

afterEach(() => jest.restoreAllMocks());

describe('a server push', () => {
  it("is shown in the app's language, with its target", async () => {
    await startApp({ language: 'ar' });

    await services.pushChannel.deliver();

    expect(notifications.history).toMatchObject([
      { channel: 'approvals', title: 'عقد الصيانة', target: { refType: 'document', refId: 'contract' } },
    ]);
  });

  it.each([
    ['chat', 'notifyChat'],
    ['meetings', 'notifyMeetings'],
    ['approvals', 'notifyApprovals'],
    ['general', 'notifyUpdates'],
  ])('in channel %s is dropped when %s is off', async (channel, setting) => {
    await startApp();
    await changeSettings({ [setting]: false });

    await services.pushChannel.deliver({ channel });

    expect(notifications.history).toEqual([]);
  });

  it('holds no text while app lock is on', async () => {
    await startApp();
    await changeSettings({ appLock: true });

    await services.pushChannel.deliver();

    expect(notifications.history).toMatchObject([{ title: 'Sadu', body: 'Approval update' }]);
  });

  it('is removed from the tray when app lock is turned on', async () => {
    await startApp();
    await services.pushChannel.deliver();

    await changeSettings({ appLock: true });

    expect(notifications.displayed.size).toBe(0);
  });

  it('still arrives after a failure of the previous one', async () => {
    await startApp();
    jest.spyOn(notifications, 'display').mockRejectedValueOnce(new Error('Native failure'));
    await services.pushChannel.deliver();

    await services.pushChannel.deliver();

    expect(notifications.history).toHaveLength(1);
  });
});

describe('a scheduled notification', () => {
  beforeEach(async () => {
    await startApp();
    await notifier.replaceScheduled('meetings', [buildReminder()]);
  });

  const listScheduledIds = () => [...notifications.scheduled.keys()];

  it('is cancelled when the next schedule omits it', async () => {
    await notifier.replaceScheduled('meetings', [buildReminder('other')]);

    expect(listScheduledIds()).toEqual(['other']);
  });

  it('is skipped if its time has passed', async () => {
    await notifier.replaceScheduled('meetings', [buildReminder('past', -MINUTE_MS)]);

    expect(listScheduledIds()).toEqual([]);
  });

  it('is kept while its inexact alarm is late', async () => {
    const reminder = buildReminder();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * MINUTE_MS);

    await notifier.replaceScheduled('meetings', [reminder]);

    expect(listScheduledIds()).toEqual(['reminder']);
  });

  it("is limited to the nearest 60, for iOS's limit", async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      buildReminder(`${index}`, (index + 1) * MINUTE_MS),
    );

    await notifier.replaceScheduled('meetings', reminders.reverse());

    expect(listScheduledIds()).toEqual(Array.from({ length: 60 }, (_, index) => `${index}`));
  });

  it('follows its toggle off and on', async () => {
    await changeSettings({ notifyMeetings: false });
    const idsWhileOff = listScheduledIds();
    await changeSettings({ notifyMeetings: true });

    expect([idsWhileOff, listScheduledIds()]).toEqual([[], ['reminder']]);
  });

  it('loses its text when app lock is turned on', async () => {
    await changeSettings({ appLock: true });

    expect(notifications.scheduled.get('reminder')).toMatchObject({ title: 'Sadu', body: 'Meeting update' });
  });

  it('silences the push that follows it, also after a restart', async () => {
    await notifications.fire('reminder');
    manager.closeAccount();
    await startApp({ services });

    await services.pushChannel.deliver(REMINDER_PUSH);

    expect(notifications.history).toHaveLength(1);
  });

  it('is replaced for good by a push that arrives first', async () => {
    await services.pushChannel.deliver(REMINDER_PUSH);
    await notifier.replaceScheduled('meetings', [buildReminder()]);

    expect([[...notifications.displayed.keys()], listScheduledIds()]).toEqual([['reminder'], []]);
  });

  it('is cancelled at sign-out', async () => {
    await manager.signOut();

    expect(listScheduledIds()).toEqual([]);
  });
});

describe('the permission', () => {
  it('is not requested at start', async () => {
    await startApp();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested once, even if refused', async () => {
    await startApp();
    notifications.isPermitted = false;

    await notifier.requestPermission();
    await notifier.requestPermission();

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});
