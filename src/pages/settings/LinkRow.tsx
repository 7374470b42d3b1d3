import type { ReactElement } from 'react';
import { Icon, ListRow, Text, type IconName } from '@/shared/ui';

type LinkRowProps = { icon: IconName; title: string; value?: string; onPress: () => void };

export function LinkRow({ value, ...props }: LinkRowProps): ReactElement {
  const trailing = (
    <>
      {value !== undefined && <Text color="textSecondary">{value}</Text>}
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </>
  );
  return <ListRow trailing={trailing} {...props} />;
}
