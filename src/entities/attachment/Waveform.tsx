import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/theme';
import { resampleLevels } from './levels';

const BAR_WIDTH = 3;
const BAR_GAP = 2;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

type WaveformProps = {
  /** From 0 to 100. */
  levels: number[];
  /** The played share, from 0 to 1. Without it, the recording is live and only its latest levels show. */
  progress?: number;
};

function getLatestLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => levels[levels.length - count + index] ?? 0);
}

/** Draws as many bars as its width holds. */
export function Waveform({ levels, progress }: WaveformProps): ReactElement {
  const styles = useStyles();
  const [barCount, setBarCount] = useState(0);
  const barLevels = (progress === undefined ? getLatestLevels : resampleLevels)(levels, barCount);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) =>
        setBarCount(Math.floor(nativeEvent.layout.width / (BAR_WIDTH + BAR_GAP)))
      }
      style={styles.bars}
    >
      {barLevels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: MIN_BAR_HEIGHT + Math.round((level / 100) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT)) },
            index >= (progress ?? 1) * barCount && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: BAR_GAP,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, backgroundColor: colors.foreground },
  unplayed: { opacity: 0.35 },
}));
