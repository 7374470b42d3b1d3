import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import { openAccount } from '@test/account';
import { buildProfile } from '@test/factories/users';
import { createFakeServices } from '@test/fakes';
import { getCurrentRoute } from '@test/render';
import { renderAccountGate } from '@test/render-account-gate';

const MINUTE_MS = 60_000;

let services;
let deviceSecurity;

beforeEach(async () => {
  AppState.currentState = 'active';
  services = createFakeServices();
  deviceSecurity = services.deviceSecurity;
  // The first sign-in erases the phone, so the setting is stored after it.
  (await openAccount({ services })).manager.closeAccount();
  await services.plainStorage.setItem('settings', JSON.stringify({ appLock: true }));
});

afterEach(() => jest.restoreAllMocks());

const leavePromptOpen = () => deviceSecurity.authenticate.mockReturnValue(new Promise(() => {}));

async function startUnlockedApp() {
  await renderAccountGate(services);
  await screen.findByLabelText('Draft');
  leavePromptOpen();
}

async function startLockedApp() {
  deviceSecurity.authenticate.mockResolvedValue(false);
  const manager = await renderAccountGate(services);
  await screen.findByText("We couldn't confirm it's you.");
  return manager;
}

async function enterPasscode(isCorrect) {
  deviceSecurity.authenticate.mockResolvedValue(isCorrect);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Use passcode' })));
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(
    ([name, callback]) => name === 'change' && callback.length === 1,
  );
  AppState.currentState = state;
  return act(async () => listener(state));
}

async function simulateBackgroundPeriod(durationMs) {
  await emitAppState('background');
  deviceSecurity.getUptimeMs.mockReturnValue(durationMs);
  await emitAppState('active');
}

const isLockShown = () => screen.queryByText('Sadu is locked') !== null;

describe('locking', () => {
  it('hides the content at cold start', async () => {
    await startLockedApp();

    expect(screen.queryByLabelText('Draft')).toBeNull();
  });

  it('stays off by default', async () => {
    await services.plainStorage.removeItem('settings');
    await startUnlockedApp();

    await simulateBackgroundPeriod(60 * MINUTE_MS);

    expect(isLockShown()).toBe(false);
  });

  it.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
  ])('after %i ms in the background, is shown: %s', async (durationMs, expected) => {
    await startUnlockedApp();

    await simulateBackgroundPeriod(durationMs);

    expect(isLockShown()).toBe(expected);
  });

  it('is not skipped by setting the clock back', async () => {
    await startUnlockedApp();
    await emitAppState('background');

    deviceSecurity.getUptimeMs.mockReturnValue(6 * MINUTE_MS);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 60 * MINUTE_MS);
    await emitAppState('active');

    expect(isLockShown()).toBe(true);
  });

  it('is not lifted by a short trip to the background', async () => {
    await startLockedApp();

    await simulateBackgroundPeriod(1000);

    expect(isLockShown()).toBe(true);
  });

  it('counts the time in the background after an unlock that finished there', async () => {
    await startLockedApp();
    await emitAppState('background');
    await enterPasscode(true);

    deviceSecurity.getUptimeMs.mockReturnValue(6 * MINUTE_MS);
    leavePromptOpen();
    await emitAppState('active');

    expect(isLockShown()).toBe(true);
  });

  it('is drawn above the system screens that iOS presents', async () => {
    await startLockedApp();

    expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  it('covers the content as soon as the app leaves the foreground', async () => {
    await startUnlockedApp();

    await emitAppState('background');

    expect(screen.queryByLabelText('Draft')).toBeNull();
  });

  it('protects the content in the app switcher', async () => {
    await startUnlockedApp();

    expect(deviceSecurity.setContentProtected).toHaveBeenLastCalledWith(true);
  });

  it('never reports the app as visible between the return and the lock', async () => {
    await startUnlockedApp();
    await emitAppState('background');
    const visibilities = [];
    const unsubscribe = useDeviceStore.subscribe(state => visibilities.push(isAppVisible(state)));

    deviceSecurity.getUptimeMs.mockReturnValue(6 * MINUTE_MS);
    await act(async () => useDeviceStore.setState({ isForeground: true }));
    await emitAppState('active');
    unsubscribe();

    expect(new Set(visibilities)).toEqual(new Set([false]));
  });

  it('keeps typed text through a long visit to the camera or a picker', async () => {
    await startUnlockedApp();
    const input = screen.getByLabelText('Draft');
    deviceSecurity.authenticate.mockResolvedValue(false);

    await simulateBackgroundPeriod(6 * MINUTE_MS);
    await screen.findByText("We couldn't confirm it's you.");
    await enterPasscode(true);

    expect(screen.getByLabelText('Draft')).toBe(input);
  });

  it("consumes Android's Back before the navigator sees it", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startLockedApp();

    // React Native calls the newest listener first.
    const [, newestListener] = addListener.mock.lastCall;

    expect(newestListener()).toBe(true);
  });
});

describe('unlocking', () => {
  it('tries biometrics first and then the passcode', async () => {
    await startLockedApp();

    await enterPasscode(true);

    expect(deviceSecurity.authenticate.mock.calls.map(([method]) => method)).toEqual([
      'biometrics',
      'passcode',
    ]);
  });

  it('starts with the passcode on a phone with no biometrics', async () => {
    deviceSecurity.getAvailability.mockResolvedValue({ biometrics: false, passcode: true });

    await startLockedApp();

    expect(deviceSecurity.authenticate.mock.calls.map(([method]) => method)).toEqual(['passcode']);
  });

  async function failFourTimes() {
    const manager = await startLockedApp();
    for (let failureCount = 1; failureCount < 4; failureCount++) {
      await enterPasscode(false);
    }
    return manager;
  }

  it('offers no sign-out after four failures', async () => {
    await failFourTimes();

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  it('offers sign-out after four failures, a restart and one more failure', async () => {
    const manager = await failFourTimes();
    screen.unmount();
    manager.closeAccount();

    await startLockedApp();

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('forgets the failures after a success', async () => {
    await failFourTimes();
    await enterPasscode(true);
    deviceSecurity.authenticate.mockResolvedValue(false);

    await simulateBackgroundPeriod(6 * MINUTE_MS);
    await screen.findByText("We couldn't confirm it's you.");

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  it('allows only sign-out, which erases the lock, once the passcode was removed', async () => {
    deviceSecurity.getAvailability.mockResolvedValue({ biometrics: false, passcode: false });
    const manager = await renderAccountGate(services);

    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    await waitFor(() => expect(manager.store.getState().status).toBe('signedOut'));
    expect(await services.plainStorage.getItem('settings')).toBeNull();
  });
});

describe('a notification press', () => {
  const TARGET = { refType: 'task', refId: 'task-1' };

  it('does not get past the lock', async () => {
    await startLockedApp();

    await act(async () => services.notifications.press(TARGET));

    expect(getCurrentRoute().name).toBe('Home');
  });

  it('from a cold start opens its screen after the unlock', async () => {
    services.notifications.press(TARGET);
    await startLockedApp();

    await enterPasscode(true);

    expect(getCurrentRoute()).toEqual({ name: 'Task', params: { taskId: 'task-1' } });
  });

  it('from a cold start with no lock opens its screen', async () => {
    await services.plainStorage.removeItem('settings');
    services.notifications.press(TARGET);

    await renderAccountGate(services);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Task'));
  });
});

it('shows only the password form while a temporary password is in force', async () => {
  await renderAccountGate(services, buildProfile('sara', { mustChangePassword: true }));

  await screen.findByText('Choose your own password');

  expect(screen.queryByLabelText('Draft', { includeHiddenElements: true })).toBeNull();
});
