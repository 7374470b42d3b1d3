import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/shared/theme';

const SHADOW_OFFSET = 4;

/** An outlined card with a solid offset shadow, which mirrors in Arabic. */
export function Card({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.shadow} />
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { paddingEnd: SHADOW_OFFSET, paddingBottom: SHADOW_OFFSET },
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    start: SHADOW_OFFSET,
    end: 0,
    bottom: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.foreground,
  },
  card: {
    gap: 8,
    padding: 14,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.foreground,
    backgroundColor: colors.background,
  },
}));
