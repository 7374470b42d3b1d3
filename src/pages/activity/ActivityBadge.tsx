import type { ReactElement } from 'react';
import { useActivityCounts } from '@/entities/activity';
import { Badge } from '@/shared/ui';

export function ActivityBadge(): ReactElement {
  const { unreadNotifications, openActions, unreadAnnouncements } = useActivityCounts();
  return <Badge count={unreadNotifications + openActions + unreadAnnouncements} testID="activity-badge" />;
}
