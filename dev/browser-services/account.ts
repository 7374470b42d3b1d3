import { createSocketPushChannel } from '@/shared/api';
import type { AccountServices } from '@/shared/services';
import { version } from '../../package.json';
import { browserDeviceSecurity } from './device-security';
import { createBrowserNotifications } from './notifications';

/** The address's fragment stands in for a link: `/#sadu://task/<id>`. */
function subscribeToLinks(listener: (url: string) => void): () => void {
  const reportLink = (): void => listener(location.hash.slice(1));
  reportLink();
  addEventListener('hashchange', reportLink);
  return () => removeEventListener('hashchange', reportLink);
}

export function createBrowserAccountServices(): AccountServices {
  return {
    appVersion: version,
    notifications: createBrowserNotifications(),
    createPushChannel: createSocketPushChannel,
    deviceSecurity: browserDeviceSecurity,
    subscribeToLinks,
  };
}
