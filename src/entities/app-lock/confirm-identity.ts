import { useSettingsStore } from '@/entities/settings';
import { i18n } from '@/shared/i18n';
import { useServices, type Services } from '@/shared/services';

/** Shows one system prompt that accepts whatever the phone has: biometrics, the passcode, or both. */
export async function authenticateUser({ deviceSecurity }: Services, title: string): Promise<boolean> {
  const { biometrics, passcode } = await deviceSecurity.getAvailability();
  const singleMethod = biometrics ? 'biometrics' : 'passcode';
  return deviceSecurity.authenticate(biometrics && passcode ? 'either' : singleMethod, {
    title,
    cancel: i18n.t('common.cancel'),
  });
}

/** With app lock on, every call prompts, however recent the last unlock. With it off, the answer is true. */
export function useConfirmIdentity(): (reason: string) => Promise<boolean> {
  const services = useServices();
  return async reason => !useSettingsStore.getState().appLock || authenticateUser(services, reason);
}
