import { useTranslation } from 'react-i18next';
import { useAccount, useAccountManager } from '@/entities/account';
import { confirmAction } from '@/shared/ui';

/** Returns a getter of the sentence that says what signing out would lose. */
export function useSignOutWarning(): () => string {
  const { t } = useTranslation();
  const account = useAccount();
  const accountManager = useAccountManager();
  return () => {
    const count = accountManager.countUnsent(account);
    return count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message');
  };
}

/** Confirms first, and warns of work that has not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const accountManager = useAccountManager();
  const getWarning = useSignOutWarning();
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: getWarning(),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await accountManager.signOut();
    }
  };
}
