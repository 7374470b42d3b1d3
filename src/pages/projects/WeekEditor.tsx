import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoProjects, useProjects } from '@/entities/project';
import {
  CellSheet,
  isDayInWeek,
  RejectionCard,
  ReviewList,
  WeekGrid,
  WeekTotal,
  type GridCell,
} from '@/entities/timesheet';
import type { TimesheetDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button } from '@/shared/ui';
import { SubmitWeekButton } from './SubmitWeekButton';

/** A user with more projects than this gets rows only for those with time in the week. */
const MAX_EMPTY_ROW_COUNT = 6;

export function WeekEditor({ timesheet }: { timesheet: TimesheetDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useFormatters().getCalendarDay(Date.now());
  const { data: projects } = useProjects();
  const [openCell, setOpenCell] = useState<GridCell>();
  const isEditable = timesheet.state === 'draft' || timesheet.state === 'rejected';
  const isCurrentWeek = isDayInWeek(today, timesheet);
  const hasEmptyRows = isEditable && projects && projects.length <= MAX_EMPTY_ROW_COUNT;

  function selectCell(cell: GridCell): void {
    if (timesheet.entries.some(entry => entry.date === cell.day && entry.projectId === cell.project.id)) {
      setOpenCell(cell);
    } else {
      navigation.navigate('TimeEntry', { date: cell.day, projectId: cell.project.id });
    }
  }

  function addEntry(): void {
    navigation.navigate('TimeEntry', {
      date: isCurrentWeek ? today : timesheet.weekStart,
      projectId: projects?.length === 1 ? projects[0]?.id : undefined,
    });
  }

  if (projects?.length === 0 && timesheet.entries.length === 0) {
    return <NoProjects />;
  }
  return (
    <View style={styles.editor}>
      <RejectionCard timesheet={timesheet} />
      <WeekGrid
        timesheet={timesheet}
        extraProjects={hasEmptyRows ? projects : []}
        isEditable={isEditable}
        onPressCell={selectCell}
      />
      <View style={styles.footer}>
        <WeekTotal
          label={t(isCurrentWeek ? 'projects.week.current' : 'projects.week.total')}
          minutes={timesheet.totalMinutes}
        >
          {isEditable && (
            <Button
              isCompact
              variant="outline"
              icon="plus"
              label={t('projects.entry.add')}
              onPress={addEntry}
            />
          )}
        </WeekTotal>
        {isEditable && <SubmitWeekButton timesheet={timesheet} />}
      </View>
      {!isEditable && <ReviewList reviews={timesheet.reviews} />}
      {openCell && (
        <CellSheet
          timesheet={timesheet}
          cell={openCell}
          isEditable={isEditable}
          onClose={() => setOpenCell(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: 12 },
  footer: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 16 },
});
