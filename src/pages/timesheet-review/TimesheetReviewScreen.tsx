import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import {
  CellSheet,
  formatWeek,
  RejectionCard,
  ReviewList,
  StateChip,
  useTimesheet,
  WeekGrid,
  WeekTotal,
  type GridCell,
} from '@/entities/timesheet';
import { Avatar } from '@/entities/user';
import { useApproveTimesheet } from '@/features/approve-timesheet';
import type { TimesheetDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, ListRow, QueryView, Screen, ScreenHeader, SkeletonRows } from '@/shared/ui';

type ReviewProps = { timesheetId: string; timesheet: TimesheetDetail };

function Review({ timesheetId, timesheet }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const approval = useApproveTimesheet();
  const [openCell, setOpenCell] = useState<GridCell>();
  const ownerName = timesheet.user.displayName;
  return (
    <>
      <ListRow
        leading={<Avatar user={timesheet.user} />}
        title={ownerName}
        subtitle={formatWeek(timesheet, useFormatters())}
        style={styles.owner}
      />
      <RejectionCard timesheet={timesheet} />
      <WeekGrid timesheet={timesheet} onPressCell={setOpenCell} />
      <View style={styles.total}>
        <WeekTotal label={t('projects.review.total')} minutes={timesheet.totalMinutes}>
          <StateChip state={timesheet.state} />
        </WeekTotal>
      </View>
      {timesheet.state !== 'rejected' && <ReviewList reviews={timesheet.reviews} />}
      {timesheet.canDecide && (
        <View style={styles.decisions}>
          <Button
            icon="check"
            label={t('projects.review.approve')}
            isBusy={approval.isPending}
            onPress={() => approval.mutate(timesheetId)}
            style={styles.decision}
          />
          <Button
            variant="danger"
            icon="close"
            label={t('projects.review.reject')}
            isDisabled={approval.isPending}
            onPress={() => navigation.navigate('TimesheetRejection', { timesheetId, ownerName })}
            style={styles.decision}
          />
        </View>
      )}
      {openCell && <CellSheet timesheet={timesheet} cell={openCell} onClose={() => setOpenCell(undefined)} />}
    </>
  );
}

export function TimesheetReviewScreen({ route, navigation }: ScreenProps<'TimesheetReview'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { timesheetId } = route.params;
  const query = useTimesheet(timesheetId);
  const ownWeekStart = query.data?.userId === userId ? query.data.weekStart : undefined;

  // Decisions and reminders link here too. Their recipient owns the timesheet, and edits it in the tab.
  useEffect(() => {
    if (ownWeekStart) {
      navigation.popTo('Home', { screen: 'Projects', params: { segment: 'timesheet', date: ownWeekStart } });
    }
  }, [navigation, ownWeekStart]);

  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('projects.review.title')} />}>
      <QueryView query={query}>
        {timesheet =>
          ownWeekStart ? <SkeletonRows /> : <Review timesheetId={timesheetId} timesheet={timesheet} />
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  owner: { marginBottom: 8 },
  total: { paddingHorizontal: GUTTER, paddingTop: 16 },
  decisions: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
  },
  decision: { flexGrow: 1 },
});
