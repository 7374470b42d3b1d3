import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/shared/ui';

type NewPasswordFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
};

export function NewPasswordField<Values extends FieldValues, Output>(
  props: NewPasswordFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('settings.password.new')}
      hint={t('settings.password.hint')}
      isPassword
      autoComplete="new-password"
      returnKeyType="done"
      {...props}
    />
  );
}
