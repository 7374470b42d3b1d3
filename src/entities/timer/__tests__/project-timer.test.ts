import { waitFor } from '@testing-library/react-native';
import { openAccount } from '@test/account';
import { TIMER_TARGET } from '@test/factories/projects';
import { createFakeServices } from '@test/fakes';
import { getProjectTimer, timerModule } from '../timer-module';

const START_TIME = Date.parse('2027-01-10T06:00:00Z');
const REMOTE_RUN = { ...TIMER_TARGET, id: 'remote', startedAt: '2027-01-10T05:00:00Z' };

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** Until this is called, the timer's requests fail as if the phone were offline. */
function serveTimer({ api }, timer = null) {
  api
    .on('GET /timer', () => ({ timer }))
    .on('POST /timer/start', ({ body }) => ({ timer: (timer = body) }))
    .on('POST /timer/stop', () => {
      timer = null;
      return { outcome: 'recorded', entries: [], conflicts: [] };
    });
}

async function openTimer(services = createFakeServices()) {
  const opened = await openAccount({ services, modules: [timerModule] });
  await jest.advanceTimersByTimeAsync(0);
  return { ...opened, timer: getProjectTimer(opened.account) };
}

async function runTimer(timer, minutes) {
  timer.start(TIMER_TARGET);
  jest.setSystemTime(Date.now() + minutes * 60_000);
  timer.stop();
  await jest.advanceTimersByTimeAsync(0);
}

it('keeps running after an app kill', async () => {
  const { timer, manager, services } = await openTimer();
  timer.start(TIMER_TARGET);
  const { running } = timer.store.getState();
  manager.closeAccount();

  const restarted = await openTimer(services);

  expect(restarted.timer.store.getState().running).toEqual(running);
});

it('sends an offline run with its own times once the server answers', async () => {
  const { timer, services } = await openTimer();
  await runTimer(timer, 45);

  serveTimer(services);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(services.api.getRequests('POST /timer/stop').at(-1).body).toMatchObject({
    startedAt: '2027-01-10T06:00:00.000Z',
    stoppedAt: '2027-01-10T06:45:00.000Z',
  });
  expect(timer.store.getState().unsentStops).toEqual([]);
});

it('stops the first timer at the instant at which a second starts', async () => {
  const { timer } = await openTimer();
  timer.start(TIMER_TARGET);
  jest.setSystemTime(START_TIME + 600_000);

  const stoppedRun = timer.start({ ...TIMER_TARGET, projectId: 'other' });

  expect(timer.store.getState().running).toMatchObject({
    projectId: 'other',
    startedAt: stoppedRun.stoppedAt,
  });
});

it('records a repeated Stop once', async () => {
  const { timer } = await openTimer();
  await runTimer(timer, 5);

  timer.stop();

  expect(timer.store.getState().unsentStops).toHaveLength(1);
});

it('takes over a timer that another device has started', async () => {
  const { timer, services } = await openTimer();
  serveTimer(services, REMOTE_RUN);

  services.socketServer.emit({ type: 'changed', topic: 'timer' });

  await waitFor(() => expect(timer.store.getState().running).toEqual(REMOTE_RUN));
});

it('continues on the project when its task is deleted', async () => {
  const services = createFakeServices();
  serveTimer(services, { ...REMOTE_RUN, taskId: 'task', taskTitle: 'Review limits' });
  const { timer } = await openTimer(services);
  await waitFor(() => expect(timer.store.getState().running.taskId).toBe('task'));
  serveTimer(services, REMOTE_RUN);

  services.socketServer.emit({ type: 'changed', topic: 'projects' });

  await waitFor(() => expect(timer.store.getState().running).toEqual(REMOTE_RUN));
});

it('does not revive a timer that was stopped while its start was in flight', async () => {
  const { timer, services } = await openTimer();
  services.api.on(
    'POST /timer/start',
    ({ body }) => new Promise(resolve => setTimeout(resolve, 500, { timer: body })),
  );
  timer.start(TIMER_TARGET);
  await jest.advanceTimersByTimeAsync(100);

  timer.stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(timer.store.getState().running).toBeNull();
});

it('sends the minutes as a stopped run if the project is gone when an offline start arrives', async () => {
  const { timer, services } = await openTimer();
  timer.start(TIMER_TARGET);
  await jest.advanceTimersByTimeAsync(0);

  serveTimer(services);
  services.api.refuse('POST /timer/start', 404, 'not_found');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(services.api.getRequests('POST /timer/stop')).toHaveLength(1);
  expect(timer.store.getState().running).toBeNull();
});

it('keeps a run that the server refuses, and still mirrors the next timer', async () => {
  const { timer, services } = await openTimer();
  serveTimer(services);
  services.api.refuse('POST /timer/stop', 422, 'invalid_request');
  await runTimer(timer, 5);

  timer.start(TIMER_TARGET);
  await jest.advanceTimersByTimeAsync(0);

  expect(timer.store.getState()).toMatchObject({ isStartUnsent: false, unsentStops: [TIMER_TARGET] });
});

it('counts unsent runs of a minute or more, and an unsent start, for the sign-out warning', async () => {
  const { timer, manager, account } = await openTimer();
  await runTimer(timer, 30);
  await runTimer(timer, 0.5);

  timer.start(TIMER_TARGET);

  expect(manager.countUnsent(account)).toBe(2);
});

it('leaves nothing on the phone after sign-out', async () => {
  const { timer, manager, services } = await openTimer();
  await runTimer(timer, 30);

  void manager.signOut();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(services.plainStorage.items.has('timer')).toBe(false);
});
