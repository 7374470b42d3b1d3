import { appLockModule } from '@/entities/app-lock';
import { notificationModule } from '@/entities/notification';
import { settingsModule } from '@/entities/settings';
import { messageNotificationModule } from '@/features/notify-messages';
import { ActivityBadge } from '@/pages/activity';
import { AnnouncementScreen, AnnouncementsScreen } from '@/pages/announcements';
import { ChangePasswordScreen } from '@/pages/change-password';
import { DevicesScreen } from '@/pages/devices';
import { LicensesScreen } from '@/pages/licenses';
import { SettingsScreen } from '@/pages/settings';
import { AccountGate } from '../AccountGate';
import type { Area } from './area';

export const accountArea: Area = {
  screens: {
    Announcement: AnnouncementScreen,
    Announcements: AnnouncementsScreen,
    ChangePassword: ChangePasswordScreen,
    Devices: DevicesScreen,
    Licenses: LicensesScreen,
    Settings: SettingsScreen,
  },
  modules: [settingsModule, appLockModule, notificationModule, messageNotificationModule],
  Wrapper: AccountGate,
  tabBadges: { Activity: ActivityBadge },
};
