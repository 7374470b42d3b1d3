import { i18n } from '@/shared/i18n';
import type { PermissionName, Services } from '@/shared/services';
import { confirmAction } from '@/shared/ui';

/** Asks for a permission. If it is refused, explains what needs it and offers Open Settings. */
export async function ensurePermission({ permissions }: Services, name: PermissionName): Promise<boolean> {
  if ((await permissions.request(name)) === 'granted') {
    return true;
  }
  const shouldOpenSettings = await confirmAction({
    title: i18n.t(`media.permissions.${name}.title`),
    message: i18n.t(`media.permissions.${name}.message`),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (shouldOpenSettings) {
    await permissions.openSettings();
  }
  return false;
}
