import type { NotificationTarget } from '@/shared/services';

const DEEP_LINK =
  /^sadu:\/\/(announcement|conversation|document|meeting|task|timesheet)\/([0-9a-f-]{36})\/?$/;

/** Returns null unless `url` is `sadu://<type>/<id>`. */
export function parseDeepLink(url: string): NotificationTarget | null {
  const [, refType, refId] = DEEP_LINK.exec(url) ?? [];
  return refType && refId ? { refType, refId } : null;
}
