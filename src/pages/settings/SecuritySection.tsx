import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { authenticateUser, useConfirmIdentity } from '@/entities/app-lock';
import { useSettingsStore } from '@/entities/settings';
import { useAppNavigation } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { GUTTER } from '@/shared/theme';
import { ErrorMessage, SectionLabel, showMenu, SwitchRow } from '@/shared/ui';
import { LinkRow } from './LinkRow';

const LOCK_TIMEOUTS_MIN = [1, 5, 15, 30];

function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const appLock = useSettingsStore(settings => settings.appLock);
  // Turning the lock on prompts too, which proves that the user will be able to unlock.
  const change = useMutation({
    async mutationFn(isEnabled: boolean) {
      const { biometrics, passcode } = await services.deviceSecurity.getAvailability();
      const isAvailable = biometrics || passcode;
      if (isAvailable && (await authenticateUser(services, t('settings.appLock.prompt')))) {
        useSettingsStore.setState({ appLock: isEnabled });
      }
      return { isAvailable };
    },
  });
  return (
    <>
      <SwitchRow
        icon="lock"
        title={t('settings.appLock.title')}
        subtitle={t('settings.appLock.message')}
        value={appLock}
        onChange={isEnabled => !change.isPending && change.mutate(isEnabled)}
      />
      {change.data?.isAvailable === false && (
        <View style={styles.error}>
          <ErrorMessage message={t('settings.appLock.noPasscode')} />
        </View>
      )}
    </>
  );
}

function LockTimeoutRow(): ReactElement {
  const { t } = useTranslation();
  const confirmIdentity = useConfirmIdentity();
  const lockTimeoutMin = useSettingsStore(settings => settings.lockTimeoutMin);

  async function setLockTimeout(minutes: number): Promise<void> {
    if (minutes <= lockTimeoutMin || (await confirmIdentity(t('settings.appLock.prompt')))) {
      useSettingsStore.setState({ lockTimeoutMin: minutes });
    }
  }

  const choices = LOCK_TIMEOUTS_MIN.map(minutes => ({
    label: t('settings.appLock.minutes', { count: minutes }),
    isSelected: minutes === lockTimeoutMin,
    onPress: () => setLockTimeout(minutes),
  }));
  return (
    <LinkRow
      icon="clock"
      title={t('settings.appLock.timeout')}
      subtitle={t('settings.appLock.minutes', { count: lockTimeoutMin })}
      onPress={() => showMenu(choices, t('settings.appLock.timeout'))}
    />
  );
}

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appLock = useSettingsStore(settings => settings.appLock);
  return (
    <>
      <SectionLabel>{t('settings.security')}</SectionLabel>
      <AppLockRow />
      {appLock && <LockTimeoutRow />}
      <LinkRow
        icon="key"
        title={t('settings.password.change')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <LinkRow
        icon="smartphone"
        title={t('settings.devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
