import type { ReactElement } from 'react';
import { Icon, ListRow, type IconName } from '@/shared/ui';

type LinkRowProps = { icon: IconName; title: string; subtitle?: string; onPress: () => void };

export function LinkRow(props: LinkRowProps): ReactElement {
  return <ListRow trailing={<Icon name="chevron-right" size={20} color="textSecondary" />} {...props} />;
}
