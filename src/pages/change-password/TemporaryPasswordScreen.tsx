import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useSignOut } from '@/features/sign-out';
import { Button, Illustration, Screen, Text, WeaveBand } from '@/shared/ui';
import { PasswordForm } from './PasswordForm';

/** The server refuses everything else, the socket included, until this form succeeds. */
export function TemporaryPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { queryClient, socket } = useAccount();
  const signOut = useSignOut();

  function openApp(): Promise<void> {
    socket.connect();
    return queryClient.invalidateQueries();
  }

  return (
    <Screen layout="form" header={<WeaveBand />} offlineMessage={t('settings.password.offline')}>
      <View style={styles.introduction}>
        <Illustration name="interface-essential-key" />
        <Text role="heading" variant="heading">
          {t('settings.password.temporaryTitle')}
        </Text>
        <Text color="textSecondary">{t('settings.password.temporaryMessage')}</Text>
      </View>
      <PasswordForm onChanged={openApp} />
      <Button variant="plain" label={t('settings.signOut.action')} onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'flex-start', gap: 12, paddingTop: 28, paddingBottom: 8 },
});
