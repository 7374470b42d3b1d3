import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestPasswordReset, zPasswordResetRequest, type PasswordResetRequest } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { Button, createFormResolver, ErrorMessage, FormField, Screen, ScreenHeader, Text } from '@/shared/ui';
import type { SignInProps } from './routes';
import { USERNAME_INPUT_PROPS } from './username-input';

const resolver = createFormResolver(zPasswordResetRequest);

export function ForgotPasswordScreen({ route, navigation }: SignInProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: route.params });
  const mutation = useMutation({
    mutationFn: (body: PasswordResetRequest) => requestPasswordReset({ body }),
    onSuccess: (_response, body) => navigation.navigate('ResetPassword', body),
  });
  const submit = form.handleSubmit(body => !mutation.isPending && mutation.mutate(body));

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('signIn.reset.title')} />}
      offlineMessage={t('signIn.offline')}
    >
      <Text color="textSecondary">{t('signIn.reset.message')}</Text>
      <FormField
        control={form.control}
        name="username"
        label={t('signIn.username')}
        {...USERNAME_INPUT_PROPS}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {mutation.error && <ErrorMessage message={translateError(mutation.error)} />}
      <Button label={t('signIn.reset.sendCode')} isBusy={mutation.isPending} onPress={() => submit()} />
    </Screen>
  );
}
