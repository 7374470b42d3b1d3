import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Icon, type IconName } from './icons/Icon';

/** The rounded square that stands for a group, a file or any other thing that is not a person. */
export function Tile({ icon, size = 44 }: { icon: IconName; size?: number }): ReactElement {
  return (
    <View style={[useStyles().tile, { width: size, height: size }]}>
      <Icon name={icon} size={Math.max(20, size / 2)} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fillStrong,
  },
}));
