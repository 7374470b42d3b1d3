import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/features/choose-password';
import { changePassword, getErrorCode, zPasswordChange, type PasswordChange } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { Button, createFormResolver, FormField } from '@/shared/ui';

const resolver = createFormResolver(zPasswordChange);

type PasswordFormProps = { asksCurrentPassword?: boolean; onChanged: () => unknown };

export function PasswordForm({ asksCurrentPassword, onChanged }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver,
    defaultValues: { currentPassword: asksCurrentPassword ? '' : null, newPassword: '' },
  });
  const mutation = useMutation({
    mutationFn: (body: PasswordChange) => changePassword({ body }),
    onSuccess: onChanged,
    onError(error) {
      const field = getErrorCode(error) === 'wrong_password' ? 'currentPassword' : 'newPassword';
      form.setError(field, { message: translateError(error) });
    },
    meta: { showsOwnError: true },
  });
  const submit = form.handleSubmit(body => !mutation.isPending && mutation.mutate(body));

  return (
    <>
      {asksCurrentPassword && (
        <FormField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={() => submit()} />
      <Button label={t('settings.password.save')} isBusy={mutation.isPending} onPress={() => submit()} />
    </>
  );
}
