import { createSocketPushChannel } from '@/shared/api';
import type { AccountServices } from '@/shared/services';
import { version } from '../../package.json';
import { browserDeviceSecurity } from './device-security';
import { createBrowserNotifications } from './notifications';

export function createBrowserAccountServices(): AccountServices {
  return {
    appVersion: version,
    notifications: createBrowserNotifications(),
    createPushChannel: createSocketPushChannel,
    deviceSecurity: browserDeviceSecurity,
  };
}
