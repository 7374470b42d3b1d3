import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useProfile } from '@/entities/account';
import { useMeetingMutation } from '@/entities/meeting';
import { createMeeting, updateMeeting, type MeetingInput } from '@/shared/api';
import { translateError, useFormatters } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import {
  Button,
  createFormResolver,
  DateField,
  ErrorMessage,
  FormField,
  Screen,
  ScreenHeader,
  SelectField,
  TimeField,
} from '@/shared/ui';
import { buildInitialValues, buildSlot, zMeetingForm, type MeetingFormValues } from './form-values';
import { MinutesField } from './MinutesField';
import { SlotWarnings } from './SlotWarnings';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240, 480];
const REMINDERS_MIN = [5, 10, 15, 30, 60];
const MAX_UNCOUNTED_INVITEES = 2;
const MARK_DIRTY = { shouldDirty: true };

export function MeetingFormScreen({ route, navigation }: ScreenProps<'MeetingForm'>): ReactElement {
  const { meeting, invitees: pickedInvitees } = route.params ?? {};
  const { t } = useTranslation();
  const { getCalendarDay, joinParts } = useFormatters();
  const { timeZone } = useProfile().organization;
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    defaultValues: buildInitialValues(meeting, timeZone),
    resolver: createFormResolver(zMeetingForm),
  });
  const [day, time, durationMin, reminderMin, invitees] = watch([
    'day',
    'time',
    'durationMin',
    'reminderMin',
    'invitees',
  ]);
  const slot = buildSlot({ day, time, durationMin, invitees }, timeZone);
  const allowLeaving = useDiscardGuard(formState.isDirty);
  // A retry after a lost response must not invite everyone to a second meeting.
  const [clientId] = useState(() => createUuid());
  const saving = useMeetingMutation(
    (body: MeetingInput) =>
      meeting
        ? updateMeeting({ path: { meeting_id: meeting.id }, body })
        : createMeeting({ body: { ...body, clientId } }),
    { showsOwnError: true },
  );

  useEffect(() => {
    if (pickedInvitees) {
      setValue('invitees', pickedInvitees, MARK_DIRTY);
    }
  }, [pickedInvitees, setValue]);

  /** A long list is truncated, so it starts with its count. */
  function describeInvitees(): string {
    const names = invitees.map(invitee => isolateText(invitee.displayName));
    const isLongList = names.length > MAX_UNCOUNTED_INVITEES;
    return joinParts(isLongList && t('meetings.people', { count: names.length }), ...names);
  }

  function saveMeeting({ title, agenda }: MeetingFormValues): void {
    saving.mutate(
      { ...slot, title, agenda, reminderMin },
      {
        onSuccess({ id }) {
          allowLeaving();
          navigation.popTo('Meeting', { meetingId: id });
        },
      },
    );
  }

  return (
    <Screen
      layout="form"
      offlineMessage={t('common.offlineForm')}
      header={<ScreenHeader title={t(meeting ? 'meetings.form.editTitle' : 'meetings.form.newTitle')} />}
    >
      <FormField control={control} name="title" label={t('meetings.form.title')} />
      <SelectField
        label={t('meetings.form.invitees')}
        icon="user-plus"
        text={describeInvitees() || null}
        placeholder={t('meetings.form.addInvitees')}
        onPress={() => navigation.navigate('MeetingInvitees', { invitees })}
      />
      <DateField
        label={t('meetings.form.date')}
        value={day}
        minimumDate={getCalendarDay(Date.now())}
        onChange={value => setValue('day', value, MARK_DIRTY)}
      />
      <View style={styles.row}>
        <TimeField
          label={t('meetings.form.start')}
          value={time}
          onChange={value => setValue('time', value, MARK_DIRTY)}
          style={styles.column}
        />
        <MinutesField
          label={t('meetings.form.duration')}
          options={DURATIONS_MIN}
          value={durationMin}
          onChange={value => setValue('durationMin', value, MARK_DIRTY)}
          style={styles.column}
        />
      </View>
      <SlotWarnings slot={slot} invitees={invitees} meetingId={meeting?.id} />
      <MinutesField
        label={t('meetings.form.reminder')}
        options={REMINDERS_MIN}
        value={reminderMin}
        onChange={value => setValue('reminderMin', value, MARK_DIRTY)}
      />
      <FormField control={control} name="agenda" label={t('meetings.agenda')} multiline />
      {saving.error && <ErrorMessage message={translateError(saving.error)} />}
      <Button
        label={t(meeting ? 'common.save' : 'meetings.form.schedule')}
        isBusy={saving.isPending}
        onPress={handleSubmit(saveMeeting)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  column: { flex: 1 },
});
