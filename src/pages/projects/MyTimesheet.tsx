import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/entities/account';
import {
  getCalendarWeek,
  isDayInWeek,
  StateChip,
  useWeekTimesheet,
  WeekNavigator,
} from '@/entities/timesheet';
import { useFormatters } from '@/shared/i18n';
import { Button, QueryList } from '@/shared/ui';
import { TimesheetNotices } from './TimesheetNotices';
import { WeekEditor } from './WeekEditor';

type MyTimesheetProps = {
  /** A day of the week to show. The current week by default. */
  date: string | undefined;
  onChangeDate: (date: string | undefined) => void;
};

export function MyTimesheet({ date, onChangeDate }: MyTimesheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormatters().getCalendarDay(Date.now());
  const { weekStart: firstWeekday } = useProfile().organization;
  const day = date ?? today;
  const query = useWeekTimesheet(day);
  const week = query.data ?? getCalendarWeek(day, firstWeekday);
  return (
    <QueryList
      query={query}
      items={query.data ? [query.data] : []}
      renderItem={({ item }) => <WeekEditor key={item.weekStart} timesheet={item} />}
      empty={null}
      ListHeaderComponent={
        <>
          <TimesheetNotices day={day} />
          <WeekNavigator week={week} onChange={onChangeDate}>
            <View style={styles.state}>{query.data && <StateChip state={query.data.state} />}</View>
          </WeekNavigator>
        </>
      }
      ListFooterComponent={
        isDayInWeek(today, week) ? null : (
          <Button
            variant="plain"
            icon="calendar"
            label={t('projects.week.showCurrent')}
            onPress={() => onChangeDate(undefined)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  state: { minHeight: 26 },
});
