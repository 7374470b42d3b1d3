import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { ProjectField } from '@/entities/project';
import { useRefetchTimesheets } from '@/entities/timesheet';
import { zTimeEntryInput, type TimeEntryInput } from '@/shared/api';
import { i18n, translateError, useFormatters } from '@/shared/i18n';
import { useDiscardGuard, type Routes, type ScreenProps } from '@/shared/navigation';
import {
  Button,
  Chip,
  confirmAction,
  createFormResolver,
  DateField,
  ErrorMessage,
  FormField,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/shared/ui';
import { parseHours } from './parse-hours';
import { deleteTime, saveTime } from './requests';
import { TaskField } from './TaskField';

const SUGGESTED_MINUTES = [30, 60, 120, 240, 480];

const resolver = createFormResolver(
  zTimeEntryInput.extend({
    minutes: z
      .string()
      .refine(text => zTimeEntryInput.shape.minutes.safeParse(parseHours(text)).success, {
        error: () => i18n.t('projects.entry.invalidHours'),
      })
      .transform(text => Number(parseHours(text))),
  }),
);

function getTitle({ entry, conflict }: Routes['TimeEntry']): string {
  if (conflict) {
    return i18n.t('projects.conflict.correct');
  }
  return i18n.t(entry ? 'projects.entry.edit' : 'projects.entry.add');
}

export function TimeEntryScreen({ route: { params }, navigation }: ScreenProps<'TimeEntry'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMinutes, getCalendarDay } = useFormatters();
  const { entry, conflict } = params;
  const savedTime = entry ?? conflict;
  const defaults = savedTime ?? params;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: {
      projectId: conflict?.reason === 'project_unavailable' ? '' : (defaults.projectId ?? ''),
      taskId: defaults.taskId ?? null,
      date: defaults.date ?? getCalendarDay(Date.now()),
      minutes: savedTime ? formatMinutes(savedTime.minutes) : '',
      note: entry?.note ?? '',
    },
  });
  const project = useController({ control, name: 'projectId' });
  const task = useController({ control, name: 'taskId' }).field;
  const date = useController({ control, name: 'date' }).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const refetchTimesheets = useRefetchTimesheets();
  const [clientId] = useState(() => createUuid());
  const saving = useMutation({
    mutationFn: (body: TimeEntryInput) => saveTime(params, body, clientId),
    async onSuccess(_result, { minutes, date: day }) {
      await refetchTimesheets();
      showToast(t('projects.entry.saved', { hours: formatMinutes(minutes), date: formatDate(day) }));
    },
    meta: { showsOwnError: true },
  });
  const deletion = useMutation({ mutationFn: () => deleteTime(params), onSuccess: refetchTimesheets });

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const title = t('projects.entry.deleteTitle');
    if (await confirmAction({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      deletion.mutate(undefined, { onSuccess: closeForm });
    }
  }

  return (
    <Screen
      layout="form"
      offlineMessage={t('common.offlineForm')}
      header={<ScreenHeader title={getTitle(params)} />}
    >
      {conflict && <Text color="textSecondary">{t(`projects.conflict.${conflict.reason}`)}</Text>}
      <View>
        <FormField
          control={control}
          name="minutes"
          label={t('projects.entry.hours')}
          hint={t('projects.entry.hoursHint')}
          // The decimal pad has no colon.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          autoFocus={!savedTime}
          selectTextOnFocus
        />
        <View style={styles.suggestions}>
          {SUGGESTED_MINUTES.map(formatMinutes).map(hours => (
            <Chip
              key={hours}
              label={hours}
              onPress={() => setValue('minutes', hours, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </View>
      </View>
      <DateField label={t('projects.entry.date')} value={date.value} onChange={date.onChange} />
      <ProjectField
        value={project.field.value}
        isInvalid={project.fieldState.invalid}
        onChange={projectId => {
          project.field.onChange(projectId);
          task.onChange(null);
        }}
      />
      <TaskField
        projectId={project.field.value}
        value={task.value}
        fallbackTitle={entry?.taskTitle ?? params.taskTitle}
        onChange={task.onChange}
      />
      <FormField control={control} name="note" label={t('projects.entry.note')} />
      {saving.error && <ErrorMessage message={translateError(saving.error)} />}
      <Button
        label={t('common.save')}
        isBusy={saving.isPending}
        onPress={handleSubmit(body => saving.mutate(body, { onSuccess: closeForm }))}
      />
      {savedTime && (
        <Button
          variant="danger"
          icon="trash"
          label={t('projects.entry.delete')}
          isBusy={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
