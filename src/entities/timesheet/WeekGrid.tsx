import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useProfile } from '@/entities/account';
import type { TimesheetDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { isWeekend } from '@/shared/lib';
import { createThemedStyles, GUTTER, RADIUS, TOUCH_TARGET } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';
import { listWeekDays, sumMinutes } from './week';

type GridProject = { id: string; name: string };
export type GridCell = { project: GridProject; day: string };

type WeekGridProps = {
  timesheet: TimesheetDetail;
  /** Projects that get a row even if they have no entries. */
  extraProjects?: GridProject[];
  isEditable?: boolean;
  onPressCell: (cell: GridCell) => void;
};

const CELL_GAP = 2;
/** Below this width, in points at normal text size, a weekday is shown as one letter. */
const MIN_WEEKDAY_NAME_WIDTH = 340;
const FITTED_TEXT = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.15,
} as const;

function listGridProjects(timesheet: TimesheetDetail, extraProjects: GridProject[]): GridProject[] {
  const loggedProjects = timesheet.entries.map(entry => ({ id: entry.projectId, name: entry.projectName }));
  const projectsById = new Map([...extraProjects, ...loggedProjects].map(project => [project.id, project]));
  return [...projectsById.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export function WeekGrid({
  timesheet,
  extraProjects = [],
  isEditable,
  onPressCell,
}: WeekGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMinutes, getCalendarDay, joinParts } = useFormatters();
  const firstWeekday = useProfile().organization.weekStart;
  const days = listWeekDays(timesheet);
  const today = getCalendarDay(Date.now());
  const { width, fontScale } = useWindowDimensions();
  const weekdayFormat = width / fontScale < MIN_WEEKDAY_NAME_WIDTH ? 'narrow' : 'short';
  // On a narrow phone the gutter gives way, so that the cells keep their touch target.
  const paddingHorizontal = Math.min(GUTTER - CELL_GAP, (width - 7 * TOUCH_TARGET) / 2);

  function getMinutes(day: string | null, projectId: string | null): number {
    return sumMinutes(
      timesheet.entries.filter(
        entry =>
          (day === null || entry.date === day) && (projectId === null || entry.projectId === projectId),
      ),
    );
  }

  /** Arabic has no short weekday names, so its calendars drop the definite article to save width. */
  function formatWeekday(day: string): string {
    return formatDate(day, { weekday: weekdayFormat }).replace(/^ال/, '');
  }

  function describeDay(day: string, minutes: number): string {
    return joinParts(formatDate(day, { weekday: 'long', day: 'numeric' }), formatMinutes(minutes));
  }

  function renderCell(project: GridProject, day: string): ReactElement {
    const minutes = getMinutes(day, project.id);
    const emptyStyle = isWeekend(day, firstWeekday) ? styles.weekend : styles.empty;
    return (
      <Touchable
        key={day}
        aria-label={joinParts(project.name, describeDay(day, minutes))}
        disabled={minutes === 0 && !isEditable}
        onPress={() => onPressCell({ project, day })}
        style={styles.column}
      >
        <View style={[styles.cell, minutes > 0 ? styles.filled : emptyStyle]}>
          <Text variant="label" color="foreground" {...FITTED_TEXT}>
            {minutes > 0 ? formatMinutes(minutes) : ''}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.grid, { paddingHorizontal }]}>
      <View aria-hidden style={styles.row}>
        {days.map(day => (
          <View key={day} style={[styles.column, day === today && styles.today]}>
            {[formatWeekday(day), formatDate(day, { day: 'numeric' })].map(text => (
              <Text
                key={text}
                variant="caption"
                color={day === today ? 'background' : undefined}
                {...FITTED_TEXT}
              >
                {text}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {listGridProjects(timesheet, extraProjects).map(project => (
        <View key={project.id}>
          <View style={[styles.projectLine, { paddingHorizontal: GUTTER - paddingHorizontal }]}>
            <Text variant="label" color="foreground" numberOfLines={2} style={styles.projectName}>
              {project.name}
            </Text>
            <Text variant="caption">{formatMinutes(getMinutes(null, project.id))}</Text>
          </View>
          <View style={styles.row}>{days.map(day => renderCell(project, day))}</View>
        </View>
      ))}
      <View style={styles.row}>
        {days.map(day => {
          const minutes = getMinutes(day, null);
          const label = joinParts(t('projects.week.total'), describeDay(day, minutes));
          return (
            <View key={day} accessible role="group" aria-label={label} style={styles.column}>
              <Text variant="label" color="foreground" {...FITTED_TEXT}>
                {minutes > 0 ? formatMinutes(minutes) : '–'}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1, padding: CELL_GAP },
  today: { borderRadius: RADIUS.chip, backgroundColor: colors.foreground },
  projectLine: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  projectName: { flex: 1 },
  cell: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.chip },
  filled: { backgroundColor: colors.fillStrong },
  empty: { backgroundColor: colors.fillSubtle },
  weekend: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fillStrong },
}));
