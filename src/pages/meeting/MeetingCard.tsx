import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimeRange, type MeetingStatus } from '@/entities/meeting';
import { useCallManager, useIsInMeeting } from '@/features/calling';
import type { MeetingDetails } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { Button, Card, Chip, Icon, Text, type IconName } from '@/shared/ui';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text color="textSecondary" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function MeetingCard({
  meeting,
  status,
}: {
  meeting: MeetingDetails;
  status: MeetingStatus;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const callManager = useCallManager();
  const isInMeeting = useIsInMeeting(meeting.id);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {meeting.title}
      </Text>
      <Text variant="display">{formatTimeRange(formatters, meeting)}</Text>
      <Fact icon="calendar" text={formatters.formatDayHeading(meeting.startAt)} />
      {status === 'ended' || status === 'cancelled' ? (
        <View style={styles.row}>
          <Chip isDanger={status === 'cancelled'} label={t(`meetings.${status}`)} />
        </View>
      ) : (
        <>
          <Fact icon="alarm-clock" text={t('meetings.detail.reminder', { count: meeting.reminderMin })} />
          <View style={[styles.row, styles.joinButtons]}>
            <Button
              label={t(isInMeeting ? 'meetings.returnToRoom' : 'meetings.join')}
              isDisabled={status === 'upcoming'}
              onPress={() => callManager.joinMeeting(meeting, 'audio')}
              style={styles.button}
            />
            {!isInMeeting && (
              <Button
                variant="outline"
                icon="video"
                label={t('meetings.joinWithVideo')}
                isDisabled={status === 'upcoming'}
                onPress={() => callManager.joinMeeting(meeting, 'video')}
                style={styles.button}
              />
            )}
          </View>
          {status === 'upcoming' && (
            <Text variant="secondary" align="center">
              {t('meetings.detail.opensAt', { time: formatters.formatTime(meeting.joinOpensAt) })}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  joinButtons: { flexWrap: 'wrap', marginTop: 6 },
  button: { flexGrow: 1 },
});
