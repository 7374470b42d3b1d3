import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRefetchTimesheets } from '@/entities/timesheet';
import { rejectTimesheet, zTimesheetRejectionInput, type TimesheetRejectionInput } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import {
  Button,
  createFormResolver,
  ErrorMessage,
  FormField,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/shared/ui';

const resolver = createFormResolver(
  z.object({ comment: z.string().trim().pipe(zTimesheetRejectionInput.shape.comment) }),
);

export function TimesheetRejectionScreen({
  route,
  navigation,
}: ScreenProps<'TimesheetRejection'>): ReactElement {
  const { t } = useTranslation();
  const { timesheetId, ownerName } = route.params;
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: { comment: '' } });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const mutation = useMutation({
    mutationFn: (body: TimesheetRejectionInput) =>
      rejectTimesheet({ path: { timesheet_id: timesheetId }, body }),
    onSettled: useRefetchTimesheets(),
    meta: { showsOwnError: true },
  });

  function closeForm(): void {
    showToast(t('projects.review.rejectedToast', { name: ownerName }));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      layout="form"
      offlineMessage={t('common.offlineForm')}
      header={<ScreenHeader title={t('projects.review.rejectTitle')} subtitle={ownerName} />}
    >
      <Text color="textSecondary">{t('projects.review.rejectMessage')}</Text>
      <FormField control={control} name="comment" label={t('projects.review.comment')} autoFocus multiline />
      {mutation.error && <ErrorMessage message={translateError(mutation.error)} />}
      <Button
        variant="danger"
        icon="close"
        label={t('projects.review.rejectTitle')}
        isBusy={mutation.isPending}
        onPress={handleSubmit(body => mutation.mutate(body, { onSuccess: closeForm }))}
      />
    </Screen>
  );
}
