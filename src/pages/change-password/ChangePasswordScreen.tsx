import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/shared/navigation';
import { Screen, ScreenHeader, showToast, Text } from '@/shared/ui';
import { PasswordForm } from './PasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function finish(): void {
    showToast(t('settings.password.changed'));
    navigation.goBack();
  }

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('settings.password.change')} />}
      offlineMessage={t('settings.password.offline')}
    >
      <Text color="textSecondary">{t('settings.password.message')}</Text>
      <PasswordForm asksCurrentPassword onChanged={finish} />
    </Screen>
  );
}
