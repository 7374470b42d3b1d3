import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CallStatus, getSubjectTitle, type CallSession } from '@/features/calling';
import { useFormatters } from '@/shared/i18n';
import { Chip, Screen, Text } from '@/shared/ui';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CameraNotice } from './CameraNotice';
import { ParticipantSheet } from './ParticipantSheet';
import { OwnTile, ParticipantTile } from './ParticipantTile';

const MAX_SINGLE_COLUMN_TILES = 2;
const MAX_FULL_SIZE_ROWS = 2;

export function RoomView({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { subject } = useStore(session.store);
  const { participants, activeSpeakerId, status } = useStore(session.room.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const tileCount = participants.length + 1;
  const columnCount = tileCount > MAX_SINGLE_COLUMN_TILES ? 2 : 1;
  const rowCount = Math.ceil(tileCount / columnCount);
  const isCompact = rowCount > MAX_FULL_SIZE_ROWS;
  // One wrapping parent keeps each video mounted when the grid changes.
  const cellStyle = [
    styles.cell,
    { flexBasis: `${100 / columnCount}%`, height: `${100 / rowCount}%` } as const,
  ];

  const header = (
    <CallHeader>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {getSubjectTitle(subject)}
        </Text>
        <CallStatus session={session} variant="secondary" />
      </View>
      <Chip
        icon="users"
        label={formatNumber(tileCount)}
        accessibilityLabel={t('meetings.room.participants', { total: tileCount })}
        onPress={() => setIsSheetOpen(true)}
      />
    </CallHeader>
  );

  return (
    <Screen header={header} offlineMessage={t('meetings.call.offline')}>
      <CameraNotice session={session} />
      <View style={styles.grid}>
        {participants.map(participant => (
          <View key={participant.id} style={cellStyle}>
            <ParticipantTile
              {...participant}
              isSpeaking={participant.id === activeSpeakerId}
              isCompact={isCompact}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <OwnTile session={session} isCompact={isCompact} />
        </View>
      </View>
      {status === 'connected' && tileCount === 1 && (
        <Text variant="secondary" align="center" style={styles.waiting}>
          {t('meetings.room.waiting')}
        </Text>
      )}
      <CallControls
        session={session}
        hangUpLabel={t(subject.type === 'call' ? 'meetings.call.hangUp' : 'meetings.call.leave')}
      />
      {isSheetOpen && <ParticipantSheet session={session} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingEnd: 8 },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 8 },
  cell: { flexGrow: 1, minWidth: 0, padding: 4 },
  waiting: { paddingTop: 12, paddingHorizontal: 12 },
});
