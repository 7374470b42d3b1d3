import { useTranslation } from 'react-i18next';
import { useAccount, useAccountManager } from '@/entities/account';
import { confirmAction } from '@/shared/ui';

/** Confirms first, and warns of work that has not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const accountManager = useAccountManager();
  return async () => {
    const count = accountManager.countUnsent(account);
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await accountManager.signOut();
    }
  };
}
