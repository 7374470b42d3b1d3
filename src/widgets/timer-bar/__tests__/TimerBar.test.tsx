import { act, fireEvent, screen } from '@testing-library/react-native';
import { TIMER_TARGET } from '@test/factories/projects';
import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render';
import { notificationModule } from '@/entities/notification';
import { settingsModule } from '@/entities/settings';
import { timerModule } from '@/entities/timer';
import { TimerBar } from '../TimerBar';

const NOW = Date.parse('2027-01-10T09:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

async function renderBar(elapsedSeconds) {
  const services = createFakeServices();
  const startedAt = new Date(NOW - elapsedSeconds * 1000).toISOString();
  services.api.on('GET /timer', { timer: { ...TIMER_TARGET, id: 'run', startedAt } });
  await renderScreen(TimerBar, { services, modules: [settingsModule, notificationModule, timerModule] });
  await advanceTime(0);
  return services;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressStop() {
  fireEvent.press(screen.getByRole('button', { name: 'Stop timer' }));
  await advanceTime(0);
}

/** An element gets a new props object whenever its parent renders. */
function listElementProps() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string').map(node => node.props);
}

it('shows the time since the start', async () => {
  await renderBar(5046);

  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('01:24:07');
});

it('re-renders only the elapsed time on a tick', async () => {
  await renderBar(60);
  await advanceTime(2000);
  const propsBeforeTick = new Set(listElementProps());

  await advanceTime(1000);

  const renderedProps = listElementProps().filter(props => !propsBeforeTick.has(props));
  expect(renderedProps.map(props => props.role)).toEqual(['timer']);
});

it('stops offline and says how long the run was', async () => {
  await renderBar(3000);

  await pressStop();

  expect(screen.queryByTestId('timer-bar')).toBeNull();
  expect(screen.getByText('Timer stopped: 0:50 on Banking')).toBeOnTheScreen();
});

it('says that a run under a minute is discarded', async () => {
  await renderBar(59);

  await pressStop();

  expect(screen.getByText('Under a minute, so no time was logged.')).toBeOnTheScreen();
});

it('says that time needs correcting when the server reports a conflict', async () => {
  const { api } = await renderBar(3000);
  api.on('POST /timer/stop', { outcome: 'recorded', entries: [], conflicts: [{ minutes: 50 }] });
  api.on('GET /timer', { timer: null });

  await pressStop();

  expect(screen.getByText(/Correct it in Timesheet/)).toBeOnTheScreen();
});

it('says so when a timer on another device has shortened the run', async () => {
  const { api } = await renderBar(3000);
  api.on('POST /timer/stop', { outcome: 'recorded', entries: [{ minutes: 5 }], conflicts: [] });
  api.on('GET /timer', { timer: null });

  await pressStop();

  expect(screen.getByText(/Less time was logged/)).toBeOnTheScreen();
});

it('schedules a warning for 10 hours after the start', async () => {
  const { notifications } = await renderBar(3600);

  expect(notifications.scheduled.get('long_timer_warning:run')).toMatchObject({
    timeMs: NOW + 9 * 3_600_000,
  });
});

it('cancels the warning on Stop', async () => {
  const { notifications } = await renderBar(3600);

  await pressStop();

  expect(notifications.scheduled.size).toBe(0);
});
