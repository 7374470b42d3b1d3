import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/features/choose-password';
import {
  getErrorCode,
  requestPasswordReset,
  resetPassword,
  zPasswordReset,
  type PasswordReset,
} from '@/shared/api';
import { translateError } from '@/shared/i18n';
import {
  Button,
  CODE_LENGTH,
  CodeField,
  createFormResolver,
  ErrorMessage,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/shared/ui';
import type { SignInProps } from './routes';

const resolver = createFormResolver(zPasswordReset);

export function ResetPasswordScreen({ route, navigation }: SignInProps<'ResetPassword'>): ReactElement {
  const { username } = route.params;
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { username, code: '', newPassword: '' } });
  const code = useController({ control: form.control, name: 'code' });

  const reset = useMutation({
    mutationFn: (body: PasswordReset) => resetPassword({ body }),
    onSuccess() {
      showToast(t('signIn.reset.done'));
      navigation.popTo('SignIn', { username });
    },
    onError(error) {
      if (getErrorCode(error) === 'invalid_code') {
        form.setError('code', { message: t('signIn.reset.invalidCode') });
      } else {
        form.setError('newPassword', { message: translateError(error) });
      }
    },
  });
  const resending = useMutation({
    mutationFn: () => requestPasswordReset({ body: { username } }),
    onSuccess() {
      form.resetField('code');
      showToast(t('signIn.code.resent'));
    },
    onError: error => showToast(translateError(error), 'error'),
  });
  const submit = form.handleSubmit(body => !reset.isPending && reset.mutate(body));

  function changeCode(newCode: string): void {
    code.field.onChange(newCode);
    if (newCode.length === CODE_LENGTH) {
      form.setFocus('newPassword');
    }
  }

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('signIn.reset.title')} />}
      offlineMessage={t('signIn.offline')}
    >
      <Text color="textSecondary">{t('signIn.reset.codeMessage', { username })}</Text>
      <CodeField value={code.field.value} onChangeText={changeCode} isInvalid={code.fieldState.invalid} />
      {code.fieldState.error?.message && <ErrorMessage message={code.fieldState.error.message} />}
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={() => submit()} />
      <Button label={t('settings.password.save')} isBusy={reset.isPending} onPress={() => submit()} />
      <Button
        variant="plain"
        label={t('signIn.code.resend')}
        isBusy={resending.isPending}
        onPress={() => resending.mutate()}
      />
    </Screen>
  );
}
