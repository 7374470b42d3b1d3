import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useMeetingStatus, useRoomOccupants } from '@/entities/meeting';
import { Avatar } from '@/entities/user';
import type { MeetingDetails } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Chip, Icon, ListRow, SectionLabel, Text } from '@/shared/ui';
import { InviteeActions, OrganizerActions } from './MeetingActions';
import { MeetingCard } from './MeetingCard';

const RESPONSE_ICONS = { accepted: 'check', declined: 'close', pending: 'clock' } as const;

export function MeetingContent({ meeting }: { meeting: MeetingDetails }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const occupantIds = useRoomOccupants()(meeting);
  const status = useMeetingStatus(meeting, occupantIds.length);
  const Actions = meeting.organizerId === userId ? OrganizerActions : InviteeActions;
  return (
    <>
      <View style={styles.top}>
        <MeetingCard meeting={meeting} status={status} />
        {(status === 'upcoming' || status === 'open') && <Actions meeting={meeting} />}
      </View>
      {meeting.agenda !== '' && (
        <>
          <SectionLabel>{t('meetings.agenda')}</SectionLabel>
          <Text selectable align="content" style={styles.agenda}>
            {meeting.agenda}
          </Text>
        </>
      )}
      <SectionLabel>{t('meetings.people', { count: meeting.attendees.length })}</SectionLabel>
      {meeting.attendees.map(attendee => (
        <ListRow
          key={attendee.id}
          title={attendee.id === userId ? t('common.you') : attendee.displayName}
          subtitle={
            attendee.id === meeting.organizerId
              ? t('meetings.detail.organizer')
              : t(`meetings.responses.${attendee.response}`)
          }
          leading={<Avatar user={attendee} />}
          trailing={
            occupantIds.includes(attendee.id) ? (
              <Chip isSelected label={t('meetings.detail.inRoom')} />
            ) : (
              <Icon name={RESPONSE_ICONS[attendee.response]} size={20} color="textSecondary" />
            )
          }
          onPress={
            attendee.id === userId
              ? undefined
              : () => navigation.navigate('Colleague', { userId: attendee.id })
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 8 },
  agenda: { paddingHorizontal: GUTTER },
});
