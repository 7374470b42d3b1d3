import type { ReactElement } from 'react';
import { ActivitySummary, useMarkRead } from '@/entities/activity';
import type { ActivityItem } from '@/shared/api';
import { Touchable } from '@/shared/ui';
import { getItemIcon, openItem } from './items';

export function NotificationRow({ item }: { item: ActivityItem }): ReactElement {
  const markRead = useMarkRead();

  function open(): void {
    if (!item.read) {
      markRead({ itemIds: [item.id] });
    }
    openItem(item);
  }

  return (
    <Touchable onPress={open}>
      <ActivitySummary
        icon={getItemIcon(item)}
        title={item.title}
        body={item.body}
        time={item.createdAt}
        isRead={item.read}
      />
    </Touchable>
  );
}
