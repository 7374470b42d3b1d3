import { create } from 'zustand';
import type { AccountModule } from '@/entities/account';
import { setShowsHijriDate } from '@/shared/i18n';

const STORAGE_KEY = 'settings';

/** The settings of the account on this phone. Language and theme belong to the device instead. */
type Settings = {
  appLock: boolean;
  lockTimeoutMin: number;
  notifyChat: boolean;
  notifyMeetings: boolean;
  notifyApprovals: boolean;
  notifyUpdates: boolean;
  showsHijriDate: boolean;
};

const DEFAULT_SETTINGS: Settings = {
  appLock: false,
  lockTimeoutMin: 5,
  notifyChat: true,
  notifyMeetings: true,
  notifyApprovals: true,
  notifyUpdates: true,
  showsHijriDate: false,
};

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

useSettingsStore.subscribe(settings => setShowsHijriDate(settings.showsHijriDate));

export const settingsModule: AccountModule = {
  async start({ services: { plainStorage } }) {
    const storedJson = await plainStorage.getItem(STORAGE_KEY);
    useSettingsStore.setState({ ...DEFAULT_SETTINGS, ...JSON.parse(storedJson ?? '{}') });
    const unsubscribe = useSettingsStore.subscribe(settings =>
      plainStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
    );
    return () => {
      unsubscribe();
      useSettingsStore.setState(DEFAULT_SETTINGS);
    };
  },
  erase: ({ plainStorage }) => plainStorage.removeItem(STORAGE_KEY),
};
