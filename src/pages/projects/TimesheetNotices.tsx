import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProjects } from '@/entities/project';
import { useUnsentMinutes } from '@/entities/timer';
import { usePendingTimesheets, useTimeConflicts } from '@/entities/timesheet';
import type { TimeConflictDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Badge, Button, Card, Icon, ListRow, Text } from '@/shared/ui';

/** Shows the oldest of `conflictCount` conflicts. */
function ConflictCard(props: { conflict: TimeConflictDetail; conflictCount: number }): ReactElement {
  const { conflict, conflictCount } = props;
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.cardTitle}>
        <Icon name="square-alert" size={20} color="danger" />
        <Text variant="title" style={styles.cardTitleText}>
          {t('projects.conflict.title', {
            hours: formatMinutes(conflict.minutes),
            date: formatDate(conflict.date),
          })}
        </Text>
        {conflictCount > 1 && <Badge count={conflictCount} />}
      </View>
      <Text variant="secondary">{t(`projects.conflict.${conflict.reason}`)}</Text>
      <Button
        isCompact
        label={t('projects.conflict.correct')}
        onPress={() => navigation.navigate('TimeEntry', { conflict })}
      />
    </Card>
  );
}

/** What needs attention, whichever week is shown: the team's weeks, unsent runs and time to correct. */
export function TimesheetNotices({ day }: { day: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const navigation = useAppNavigation();
  const conflicts = useTimeConflicts().data ?? [];
  const unsentMinutes = useUnsentMinutes();
  const pendingCount = usePendingTimesheets().data?.length ?? 0;
  const isLead = useProjects().data?.some(project => project.isLead);
  return (
    <>
      {(isLead || pendingCount > 0) && (
        <ListRow
          icon="users"
          title={t('projects.team.title')}
          subtitle={pendingCount > 0 ? t('projects.team.pendingCount', { count: pendingCount }) : undefined}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('TeamTimesheets', { date: day })}
        />
      )}
      {unsentMinutes > 0 && (
        <ListRow
          icon="cloud-upload"
          title={t('projects.timer.unsentTitle', { hours: formatMinutes(unsentMinutes) })}
          subtitle={t('projects.timer.unsentMessage')}
        />
      )}
      {conflicts[0] && <ConflictCard conflict={conflicts[0]} conflictCount={conflicts.length} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 12, marginBottom: 8 },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cardTitleText: { flex: 1 },
});
