import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import type { AccountModule } from '@/entities/account';
import { useSettingsStore } from '@/entities/settings';
import { i18n } from '@/shared/i18n';
import { useDeviceStore } from '@/shared/lib';
import type { AuthenticationMethod, DeviceSecurity, Services } from '@/shared/services';

export const MAX_UNLOCK_FAILURES = 5;
const FAILURE_COUNT_KEY = 'unlock-failure-count';

/**
 * The app is `covered` from the moment it leaves the foreground, so that no frame of content is drawn and
 * no read receipt is sent between its return and the check of the timeout.
 */
type LockStatus = 'unlocked' | 'covered' | 'locked';

type LockState = { status: LockStatus; failureCount: number; coveredAtUptimeMs: number };

export const useLockStore = create<LockState>(() => ({
  status: 'unlocked',
  failureCount: 0,
  coveredAtUptimeMs: 0,
}));

function setStatus(status: LockStatus): void {
  useLockStore.setState({ status });
  useDeviceStore.setState({ isLocked: status !== 'unlocked' });
}

function startLockTimeout(deviceSecurity: DeviceSecurity): void {
  useLockStore.setState({ coveredAtUptimeMs: deviceSecurity.getUptimeMs() });
  setStatus('covered');
}

/** A cancelled prompt counts as a failure, because the system reports no single wrong attempt. */
export async function unlockApp(services: Services, method: AuthenticationMethod): Promise<void> {
  const prompt = { title: i18n.t('lock.prompt'), cancel: i18n.t('common.cancel') };
  const isAuthenticated = await services.deviceSecurity.authenticate(method, prompt);
  const failureCount = isAuthenticated ? 0 : useLockStore.getState().failureCount + 1;
  useLockStore.setState({ failureCount });
  if (isAuthenticated && AppState.currentState === 'background') {
    // The prompt's result can arrive after the app has left the foreground.
    startLockTimeout(services.deviceSecurity);
  } else if (isAuthenticated) {
    setStatus('unlocked');
  }
  await services.plainStorage.setItem(FAILURE_COUNT_KEY, String(failureCount));
}

function handleAppStateChange(deviceSecurity: DeviceSecurity, appState: AppStateStatus): void {
  const { appLock, lockTimeoutMin } = useSettingsStore.getState();
  const { status, coveredAtUptimeMs } = useLockStore.getState();
  if (appState === 'background' && status === 'unlocked' && appLock) {
    startLockTimeout(deviceSecurity);
  } else if (appState === 'active' && status === 'covered') {
    const elapsedMs = deviceSecurity.getUptimeMs() - coveredAtUptimeMs;
    setStatus(elapsedMs >= lockTimeoutMin * 60_000 ? 'locked' : 'unlocked');
  }
}

/** Starts after `settingsModule`. */
export const appLockModule: AccountModule = {
  async start({ services: { deviceSecurity, plainStorage } }) {
    const { appLock } = useSettingsStore.getState();
    setStatus(appLock ? 'locked' : 'unlocked');
    deviceSecurity.setContentProtected(appLock);
    useLockStore.setState({ failureCount: Number(await plainStorage.getItem(FAILURE_COUNT_KEY)) });
    const subscription = AppState.addEventListener('change', appState =>
      handleAppStateChange(deviceSecurity, appState),
    );
    const unsubscribe = useSettingsStore.subscribe(settings =>
      deviceSecurity.setContentProtected(settings.appLock),
    );
    return () => {
      subscription.remove();
      unsubscribe();
      deviceSecurity.setContentProtected(false);
      setStatus('unlocked');
    };
  },
  erase: ({ plainStorage }) => plainStorage.removeItem(FAILURE_COUNT_KEY),
};
