import { appLockModule } from '@/entities/app-lock';
import { notificationModule } from '@/entities/notification';
import { settingsModule } from '@/entities/settings';
import { SettingsScreen } from '@/pages/settings';
import type { Area } from './area';

export const accountArea: Area = {
  screens: { Settings: SettingsScreen },
  modules: [settingsModule, appLockModule, notificationModule],
};
