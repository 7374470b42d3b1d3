import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMeetings, useRoomOccupants } from '@/entities/meeting';
import { NotificationPermissionNotice } from '@/features/allow-notifications';
import { getPageItems, type MeetingDetails } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { MINUTE_MS, useNow } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { EmptyState, FLOATING_BUTTON_CLEARANCE, FloatingButton, QueryList, SectionLabel } from '@/shared/ui';
import { MeetingRow } from './MeetingRow';

export function MeetingList(): ReactElement {
  const { t } = useTranslation();
  const { getCalendarDay, formatDayHeading } = useFormatters();
  const navigation = useAppNavigation();
  const query = useMeetings();
  const getOccupantIds = useRoomOccupants();
  const today = getCalendarDay(useNow(MINUTE_MS));

  // A list that was saved on an earlier day still has that day's meetings.
  const meetings = getPageItems(query.data).filter(meeting => getCalendarDay(meeting.endAt) >= today);
  const openForm = (): void => navigation.navigate('MeetingForm');

  function isFirstOfDay(meeting: MeetingDetails, index: number): boolean {
    const previous = meetings[index - 1];
    return !previous || getCalendarDay(previous.startAt) !== getCalendarDay(meeting.startAt);
  }

  return (
    <View style={styles.container}>
      <QueryList
        query={query}
        items={meetings}
        keyExtractor={meeting => meeting.id}
        ListHeaderComponent={meetings.length > 0 ? <NotificationPermissionNotice showsDenial /> : null}
        contentContainerStyle={styles.content}
        renderItem={({ item: meeting, index }) => (
          <>
            {isFirstOfDay(meeting, index) && <SectionLabel>{formatDayHeading(meeting.startAt)}</SectionLabel>}
            <MeetingRow meeting={meeting} occupantCount={getOccupantIds(meeting).length} />
          </>
        )}
        empty={
          <EmptyState
            illustration="interface-essential-calendar-date"
            title={t('meetings.list.emptyTitle')}
            message={t('meetings.list.emptyMessage')}
            action={{ label: t('meetings.form.newTitle'), icon: 'plus', onPress: openForm }}
          />
        }
      />
      {meetings.length > 0 && (
        <FloatingButton icon="plus" label={t('meetings.form.newTitle')} onPress={openForm} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
