import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, useIsLargeText } from '@/shared/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DetailRowProps = {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Beside the subtitle, or below it when both do not fit. */
  detail?: ReactNode;
  isMuted?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

/** Unlike ListRow, it gives a long title the whole width and a second line. */
export function DetailRow({
  title,
  subtitle,
  leading,
  detail,
  isMuted,
  ...props
}: DetailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable style={styles.row} {...props}>
      {leading}
      <View style={styles.texts}>
        <Text
          variant={isMuted ? 'body' : 'title'}
          color={isMuted ? 'textSecondary' : 'foreground'}
          numberOfLines={2}
        >
          {title}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" numberOfLines={isLargeText ? 2 : 1} style={styles.subtitle}>
            {subtitle}
          </Text>
          {detail}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  details: {
    minHeight: 26,
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
    rowGap: 4,
  },
  subtitle: { flexGrow: 1, flexShrink: 1 },
});
