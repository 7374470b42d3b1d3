import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

type WaveformProps = {
  /** One bar each, from 0 to 100. */
  levels: number[];
  /** The share of the bars, from the start side, that are solid. */
  progress: number;
};

export function Waveform({ levels, progress }: WaveformProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: MIN_BAR_HEIGHT + 2 * Math.round((level / 200) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT)) },
            index >= progress * levels.length && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2, pointerEvents: 'none' },
  bar: { flex: 1, backgroundColor: colors.foreground },
  unplayed: { opacity: 0.35 },
}));
