import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { Text } from './Text';

const MAX_COUNT = 99;

export function Badge({ count, testID }: { count: number; testID?: string }): ReactElement | null {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge} testID={testID}>
      <Text variant="label" color="onBadge" align="center" maxFontSizeMultiplier={1.2} style={styles.count}>
        {formatNumber(count > MAX_COUNT ? `${MAX_COUNT}+` : count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    justifyContent: 'center',
    backgroundColor: colors.badge,
  },
  // Digits need none of the Arabic face's tall line, which would stretch the circle.
  count: { lineHeight: 16 },
}));
