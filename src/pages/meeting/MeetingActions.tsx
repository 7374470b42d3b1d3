import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { getResponse, useMeetingMutation } from '@/entities/meeting';
import {
  cancelMeeting,
  respondToMeeting,
  type MeetingDetails,
  type MeetingResponseInput,
} from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Chip, confirmAction, Text } from '@/shared/ui';

type ActionsProps = { meeting: MeetingDetails };

const ANSWERS = ['accepted', 'declined'] as const;

export function OrganizerActions({ meeting }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cancellation = useMeetingMutation(() => cancelMeeting({ path: { meeting_id: meeting.id } }));

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('meetings.detail.cancelQuestion'),
      message: t('meetings.detail.cancelConsequence'),
      confirmLabel: t('meetings.detail.cancelConfirmation'),
      cancelLabel: t('meetings.detail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="outline"
        icon="pencil"
        label={t('meetings.detail.edit')}
        onPress={() => navigation.navigate('MeetingForm', { meeting })}
        style={styles.fill}
      />
      <Button
        isCompact
        variant="danger"
        label={t('meetings.detail.cancel')}
        isBusy={cancellation.isPending}
        onPress={confirmCancellation}
        style={styles.fill}
      />
    </View>
  );
}

export function InviteeActions({ meeting }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const savedResponse = getResponse(meeting, useAccount().userId);
  const answer = useMeetingMutation((body: MeetingResponseInput) =>
    respondToMeeting({ path: { meeting_id: meeting.id }, body }),
  );
  const shownResponse = answer.isPending ? answer.variables.response : savedResponse;
  return (
    <View style={styles.row}>
      <Text variant="title" style={styles.fill}>
        {t('meetings.detail.attending')}
      </Text>
      {ANSWERS.map(response => (
        <Chip
          key={response}
          icon={response === 'accepted' ? 'check' : 'close'}
          label={t(`meetings.detail.answers.${response}`)}
          isSelected={response === shownResponse}
          onPress={() => !answer.isPending && answer.mutate({ response })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  fill: { flexGrow: 1 },
});
