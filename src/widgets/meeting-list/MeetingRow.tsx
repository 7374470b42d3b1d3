import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import { formatTimeRange, getResponse, useMeetingStatus } from '@/entities/meeting';
import { useCallManager, useIsInMeeting } from '@/features/calling';
import type { MeetingDetails } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, GUTTER, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Button, Card, Chip, Icon, ListRow, Text, Touchable } from '@/shared/ui';

type MeetingRowProps = { meeting: MeetingDetails; occupantCount: number };

/** A row, which becomes a card with Join while the meeting is open. */
export function MeetingRow({ meeting, occupantCount }: MeetingRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const callManager = useCallManager();
  const isInMeeting = useIsInMeeting(meeting.id);
  const response = getResponse(meeting, useAccount().userId);
  const status = useMeetingStatus(meeting, occupantCount);
  const openMeeting = (): void => navigation.navigate('Meeting', { meetingId: meeting.id });
  const people = t('meetings.people', { count: meeting.attendees.length });

  if ((status === 'open' || status === 'overrunning') && response !== 'declined') {
    return (
      <Card style={styles.card}>
        <Touchable onPress={openMeeting} style={styles.summary}>
          <View style={styles.titleRow}>
            <Icon name="video" />
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {meeting.title}
            </Text>
          </View>
          <View style={styles.facts}>
            <Text variant="secondary" style={styles.schedule}>
              {formatters.joinParts(formatTimeRange(formatters, meeting), people)}
            </Text>
            {occupantCount > 0 && <Chip label={t('meetings.inRoomCount', { total: occupantCount })} />}
          </View>
        </Touchable>
        <Button
          isCompact
          label={t(isInMeeting ? 'meetings.returnToRoom' : 'meetings.join')}
          onPress={() => callManager.joinMeeting(meeting, 'audio')}
        />
      </Card>
    );
  }

  const isInactive = status === 'ended' || response === 'declined';
  const note =
    status === 'ended' ? t('meetings.ended') : response !== 'accepted' && t(`meetings.responses.${response}`);
  return (
    <ListRow
      title={meeting.title}
      subtitle={formatters.joinParts(note, people)}
      leading={
        <View style={[styles.times, isInactive && styles.inactiveTimes]}>
          <Text variant="label" color={isInactive ? 'textSecondary' : 'foreground'} align="center">
            {formatters.formatTime(meeting.startAt)}
          </Text>
          <Text variant="caption" align="center">
            {formatters.formatTime(meeting.endAt)}
          </Text>
        </View>
      }
      trailing={<Icon name="chevron-right" size={20} color="textSecondary" />}
      onPress={openMeeting}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { marginHorizontal: GUTTER, marginVertical: 6 },
  summary: { minHeight: TOUCH_TARGET, gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  schedule: { flexGrow: 1, flexShrink: 1 },
  times: {
    minWidth: 56,
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.transparent,
    backgroundColor: colors.fillStrong,
  },
  inactiveTimes: { borderColor: colors.fillStrong, backgroundColor: colors.transparent },
}));
