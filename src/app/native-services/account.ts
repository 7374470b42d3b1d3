import { createSocketPushChannel } from '@/shared/api';
import type { AccountServices } from '@/shared/services';
// eslint-disable-next-line no-restricted-imports -- package.json is build configuration, outside the layers
import { version } from '../../../package.json';
import { deviceSecurity } from './device-security';
import { subscribeToLinks } from './links';
import { createNotifeeNotifications } from './notifications';

export function createNativeAccountServices(): AccountServices {
  return {
    appVersion: version,
    notifications: createNotifeeNotifications(),
    createPushChannel: createSocketPushChannel,
    deviceSecurity,
    subscribeToLinks,
  };
}
