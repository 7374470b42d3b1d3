import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/entities/account';
import { formatWeek, getCalendarWeek, usePendingTimesheets, WeekNavigator } from '@/entities/timesheet';
import { Avatar } from '@/entities/user';
import type { TeamMemberWeek } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import {
  Button,
  EmptyState,
  Icon,
  IconButton,
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '@/shared/ui';
import { useRemindMembers, useTeamWeek } from './queries';

function PendingTimesheets(): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const { data: timesheets = [] } = usePendingTimesheets();
  if (timesheets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('projects.team.pending')}</SectionLabel>
      {timesheets.map(timesheet => (
        <ListRow
          key={timesheet.id}
          leading={<Avatar user={timesheet.user} />}
          title={timesheet.user.displayName}
          subtitle={formatters.joinParts(
            formatWeek(timesheet, formatters),
            formatters.formatMinutes(timesheet.minutes),
          )}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('TimesheetReview', { timesheetId: timesheet.id })}
        />
      ))}
    </>
  );
}

function MemberRow({ member, onRemind }: { member: TeamMemberWeek; onRemind: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes, joinParts } = useFormatters();
  const navigation = useAppNavigation();
  const { user, state, timesheetId } = member;
  const hours = formatMinutes(member.minutes);
  const person = { leading: <Avatar user={user} />, title: user.displayName };
  if (state === 'submitted' || state === 'approved') {
    return (
      <ListRow
        {...person}
        subtitle={joinParts(hours, t(`projects.state.${state}`))}
        trailing={timesheetId ? <Icon name="chevron-right" /> : null}
        onPress={timesheetId ? () => navigation.navigate('TimesheetReview', { timesheetId }) : undefined}
      />
    );
  }
  return (
    <ListRow
      {...person}
      subtitle={joinParts(hours, t(`projects.team.${member.canRemind ? state : 'reminded'}`))}
      trailing={
        <IconButton
          icon="bell"
          variant={member.canRemind ? 'filled' : 'subtle'}
          label={t('projects.team.remindMember', { name: user.displayName })}
          isDisabled={!member.canRemind}
          onPress={onRemind}
        />
      }
    />
  );
}

export function TeamTimesheetsScreen({ route, navigation }: ScreenProps<'TeamTimesheets'>): ReactElement {
  const { t } = useTranslation();
  const week = getCalendarWeek(route.params.date, useProfile().organization.weekStart);
  const query = useTeamWeek(week.weekStart);
  const reminder = useRemindMembers(week.weekStart);
  const members = query.data?.members ?? [];
  const remindableIds = members.filter(member => member.canRemind).map(member => member.user.id);
  return (
    <Screen header={<ScreenHeader title={t('projects.team.title')} />}>
      <QueryList
        query={query}
        items={members}
        keyExtractor={member => member.user.id}
        renderItem={({ item }) => (
          <MemberRow member={item} onRemind={() => reminder.mutate([item.user.id])} />
        )}
        ListHeaderComponent={
          <>
            <PendingTimesheets />
            <SectionLabel>{t('projects.team.submissions')}</SectionLabel>
            <WeekNavigator week={week} onChange={date => navigation.setParams({ date })} />
          </>
        }
        ListFooterComponent={
          remindableIds.length > 1 ? (
            <Button
              variant="outline"
              icon="bell"
              label={t('projects.team.remindAll', { memberCount: remindableIds.length })}
              isBusy={reminder.isPending}
              onPress={() => reminder.mutate(remindableIds)}
              style={styles.remindAll}
            />
          ) : null
        }
        empty={
          <EmptyState
            illustration="search-user"
            title={t('projects.team.emptyTitle')}
            message={t('projects.team.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  remindAll: { margin: GUTTER },
});
