import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '@/shared/i18n';
import { TextField, type TextFieldProps } from './TextField';

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('common.tooLong', { max: issue.maximum });
  }
  if (issue.code === 'too_small' && issue.origin === 'string' && issue.input) {
    return i18n.t('common.tooShort', { min: issue.minimum });
  }
  return i18n.t(issue.input ? 'common.invalidValue' : 'common.required');
}

/** A react-hook-form resolver over a schema that was generated from the server's rules. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return zodResolver(schema, { error: translateIssue });
}

type FormFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
