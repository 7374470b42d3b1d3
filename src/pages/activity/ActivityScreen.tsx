import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ACTIVITY_QUERY_KEY,
  useActivityCounts,
  useActivityItems,
  useMarkAllRead,
  useMarkRead,
} from '@/entities/activity';
import { NotificationPermissionNotice } from '@/features/allow-notifications';
import { getPageItems, type ActivityItem } from '@/shared/api';
import { isAppVisible, useDeviceStore } from '@/shared/lib';
import { useAppNavigation, type TabProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, EmptyState, IconButton, QueryList, SegmentedControl, Text } from '@/shared/ui';
import { TabScreen } from '@/widgets/tab-screen';
import { ActionRow } from './ActionRow';
import { NotificationRow } from './NotificationRow';
import { PinnedAnnouncements } from './PinnedAnnouncements';

/** An action counts as seen once it is listed on screen, which keeps it out of the reminder mail. */
function useMarkActionsSeen(items: ActivityItem[]): void {
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isVisible = useDeviceStore(isAppVisible);
  useEffect(() => {
    const itemIds = items.filter(item => item.type === 'action' && !item.read).map(item => item.id);
    if (isFocused && isVisible && itemIds.length > 0) {
      markRead({ itemIds });
    }
  }, [items, isFocused, isVisible, markRead]);
}

function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  const markAllRead = useMarkAllRead();
  return (
    <View style={styles.summary}>
      <Text variant="secondary">{t('activity.unreadCount', { total: unreadCount })}</Text>
      <Button
        isCompact
        variant="plain"
        icon="check-double"
        label={t('activity.markAllRead')}
        isBusy={markAllRead.isPending}
        onPress={() => markAllRead.mutate()}
      />
    </View>
  );
}

export function ActivityScreen({ route, navigation }: TabProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const appNavigation = useAppNavigation();
  const queryClient = useQueryClient();
  const segment = route.params?.segment ?? 'notifications';
  const isPending = segment === 'pending';
  const { unreadNotifications, openActions } = useActivityCounts();
  // Both lists load, so that the other segment opens at once and offline.
  const notificationsQuery = useActivityItems('notification');
  const actionsQuery = useActivityItems('action');
  const query = isPending ? actionsQuery : notificationsQuery;
  const items = useMemo(() => getPageItems(query.data), [query.data]);
  useMarkActionsSeen(items);

  const pendingLabel =
    openActions > 0 ? t('activity.pendingCount', { total: openActions }) : t('activity.pending');
  const header = (
    <>
      <PinnedAnnouncements />
      <SegmentedControl
        options={[
          { value: 'notifications' as const, label: t('activity.notifications') },
          { value: 'pending' as const, label: pendingLabel },
        ]}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {!isPending && <NotificationPermissionNotice />}
      {!isPending && items.length > 0 && unreadNotifications > 0 && (
        <UnreadSummary unreadCount={unreadNotifications} />
      )}
    </>
  );
  const emptyKey = isPending ? 'noActions' : 'noNotifications';

  return (
    <TabScreen
      title={t('common.tabs.Activity')}
      actions={
        <IconButton
          icon="megaphone"
          label={t('activity.announcements.title')}
          onPress={() => appNavigation.navigate('Announcements')}
        />
      }
    >
      <QueryList
        query={{ ...query, refetch: () => queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY }) }}
        items={items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        // The key keeps a recycled row from inheriting the progress of another item's approval.
        renderItem={({ item }) =>
          item.type === 'action' ? <ActionRow key={item.id} item={item} /> : <NotificationRow item={item} />
        }
        ListHeaderComponent={header}
        empty={
          <EmptyState
            illustration={isPending ? 'food-drink-coffee-cup' : 'interface-essential-notification-alert'}
            title={t(`activity.${emptyKey}.title`)}
            message={t(`activity.${emptyKey}.message`)}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 8 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: GUTTER,
    paddingEnd: 4,
  },
});
