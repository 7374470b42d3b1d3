import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TimesheetDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation, type Routes } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, ListRow, Sheet, Text } from '@/shared/ui';
import type { GridCell } from './WeekGrid';

type CellSheetProps = {
  timesheet: TimesheetDetail;
  cell: GridCell;
  isEditable?: boolean;
  onClose: () => void;
};

/** The entries of one project on one day. */
export function CellSheet({ timesheet, cell, isEditable, onClose }: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeading, formatMinutes } = useFormatters();
  const navigation = useAppNavigation();
  const entries = timesheet.entries.filter(
    entry => entry.date === cell.day && entry.projectId === cell.project.id,
  );

  function openForm(params: Routes['TimeEntry']): void {
    onClose();
    navigation.navigate('TimeEntry', params);
  }

  return (
    <Sheet title={cell.project.name} onClose={onClose}>
      <Text variant="secondary" style={styles.day}>
        {formatDayHeading(cell.day)}
      </Text>
      {entries.map(entry => (
        <ListRow
          key={entry.id}
          icon={entry.source === 'timer' ? 'clock' : 'pencil'}
          title={entry.taskTitle ?? t(`projects.entry.source.${entry.source}`)}
          subtitle={entry.note ?? undefined}
          trailing={<Text variant="title">{formatMinutes(entry.minutes)}</Text>}
          onPress={isEditable ? () => openForm({ entry }) : undefined}
        />
      ))}
      {isEditable && (
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label={t('projects.entry.add')}
          onPress={() => openForm({ date: cell.day, projectId: cell.project.id })}
          style={styles.addButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: -8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  addButton: { marginHorizontal: GUTTER, marginVertical: 8 },
});
