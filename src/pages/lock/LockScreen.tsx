import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useAccount, useAccountManager } from '@/entities/account';
import { MAX_UNLOCK_FAILURES, unlockApp, useLockStore } from '@/entities/app-lock';
import { useSignOutWarning } from '@/features/sign-out';
import { useDeviceStore } from '@/shared/lib';
import type { AuthenticationMethod } from '@/shared/services';
import { Button, EmptyState, ErrorMessage, Screen, Text, WeaveBand } from '@/shared/ui';

/** The warning is inline, because dialogs are drawn under the lock. */
function SignOutOffer(): ReactElement {
  const { t } = useTranslation();
  const accountManager = useAccountManager();
  const getWarning = useSignOutWarning();
  const signOut = useMutation({ mutationFn: () => accountManager.signOut() });
  return (
    <>
      <Text variant="secondary" align="center">
        {t('lock.signOutOffer')} {getWarning()}
      </Text>
      <Button
        variant="danger"
        icon="logout"
        label={t('settings.signOut.action')}
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </>
  );
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { services } = useAccount();
  const failureCount = useLockStore(state => state.failureCount);
  const isForeground = useDeviceStore(state => state.isForeground);
  const { data: methods } = useQuery({
    queryKey: ['authentication-methods'],
    queryFn: () => services.deviceSecurity.getAvailability(),
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  });
  const {
    mutate: unlock,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: (method: AuthenticationMethod) => unlockApp(services, method) });
  const hasNoMethod = methods !== undefined && !methods.biometrics && !methods.passcode;
  // Biometrics come first. After one attempt the passcode is the main offer.
  const prefersBiometrics = Boolean(methods?.biometrics) && (isIdle || !methods?.passcode);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isIdle && isForeground && methods && !hasNoMethod) {
      unlock(methods.biometrics ? 'biometrics' : 'passcode');
    }
  }, [hasNoMethod, isForeground, isIdle, methods, unlock]);

  return (
    <Screen layout="form" header={<WeaveBand />}>
      <EmptyState
        illustration="interface-essential-lock"
        title={t('lock.title')}
        message={t(hasNoMethod ? 'lock.noMethod' : 'lock.message')}
      />
      {!isIdle && !isPending && <ErrorMessage message={t('lock.failed')} />}
      {methods?.passcode && (
        <Button
          variant={prefersBiometrics ? 'outline' : 'primary'}
          icon="key"
          label={t('lock.usePasscode')}
          onPress={() => !isPending && unlock('passcode')}
        />
      )}
      {methods?.biometrics && (
        <Button
          variant={prefersBiometrics ? 'primary' : 'outline'}
          icon="unlock"
          label={t('lock.useBiometrics')}
          onPress={() => !isPending && unlock('biometrics')}
        />
      )}
      {(hasNoMethod || failureCount >= MAX_UNLOCK_FAILURES) && <SignOutOffer />}
    </Screen>
  );
}
