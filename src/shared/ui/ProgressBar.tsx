import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/theme';

const BLOCK_COUNT = 24;

/** A row of blocks that fills from the start side. `progress` is from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }): ReactElement {
  const styles = useStyles();
  const filledCount = Math.round(progress * BLOCK_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {Array.from({ length: BLOCK_COUNT }, (_, index) => (
        <View key={index} style={[styles.block, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', gap: 2, height: 10 },
  block: { flex: 1, backgroundColor: colors.fillStrong },
  filled: { backgroundColor: colors.foreground },
}));
