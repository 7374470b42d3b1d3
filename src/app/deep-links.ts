import { Linking } from 'react-native';
import type { NotificationTarget } from '@/shared/services';

const DEEP_LINK =
  /^sadu:\/\/(announcement|conversation|document|meeting|task|timesheet)\/([0-9a-f-]{36})\/?$/;

/** Reports `sadu://<type>/<id>` links, the one that launched the app included. Any other URL is ignored. */
export function subscribeToDeepLinks(listener: (target: NotificationTarget) => void): () => void {
  function reportUrl(url: string | null | undefined): void {
    const [, refType, refId] = DEEP_LINK.exec(url ?? '') ?? [];
    if (refType && refId) {
      listener({ refType, refId });
    }
  }

  void Linking.getInitialURL().then(reportUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
  return () => subscription.remove();
}
