import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountManager } from '@/entities/account';
import { resendCode, unwrapData, verifyCode } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import {
  Button,
  CODE_LENGTH,
  CodeField,
  ErrorMessage,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/shared/ui';
import type { SignInProps } from './routes';

export function OneTimeCodeScreen({ route }: SignInProps<'OneTimeCode'>): ReactElement {
  const { challengeId, maskedEmail } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const accountManager = useAccountManager();
  const [code, setCode] = useState('');

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const body = { challengeId, code: enteredCode, deviceName: device.name };
      await accountManager.signIn(await unwrapData(verifyCode({ body })));
    },
  });
  const resending = useMutation({
    mutationFn: () => resendCode({ body: { challengeId } }),
    onMutate: () => verification.reset(),
    onSuccess() {
      setCode('');
      showToast(t('signIn.code.resent'));
    },
  });

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  const error = verification.error ?? resending.error;
  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('signIn.code.title')} />}
      offlineMessage={t('signIn.offline')}
    >
      <Text color="textSecondary">{t('signIn.code.message', { email: maskedEmail })}</Text>
      <CodeField value={code} onChangeText={changeCode} isInvalid={verification.isError} />
      {error && <ErrorMessage message={translateError(error)} />}
      <Button
        label={t('signIn.code.submit')}
        isBusy={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verification.mutate(code)}
      />
      <Button
        variant="plain"
        label={t('signIn.code.resend')}
        isBusy={resending.isPending}
        onPress={() => resending.mutate()}
      />
    </Screen>
  );
}
