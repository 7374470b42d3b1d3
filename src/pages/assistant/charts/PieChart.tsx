import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';
import type { ChartProps } from './chart-props';
import {
  buildRectangle,
  CELL_SIZE,
  getMirrorTransform,
  listPieSlices,
  PIE_SIZE,
  type Point,
} from './geometry';

const SWATCH_SIZE = 3 * CELL_SIZE;
const SWATCH_CELLS = [0, 1, 2].flatMap(x => [0, 1, 2].map(y => ({ x: x * CELL_SIZE, y: y * CELL_SIZE })));
/** What each slice draws in a cell: a square, a frame, a dot, a stripe, a check and an upright stripe. */
const CELL_PATTERNS: ((cell: Point) => string)[] = [
  ({ x, y }) => buildRectangle(x, y, 5, 5),
  ({ x, y }) => buildRectangle(x, y, 5, 5) + buildRectangle(x + 1, y + 1, 3, 3),
  ({ x, y }) => buildRectangle(x + 1.5, y + 1.5, 2, 2),
  ({ x, y }) => buildRectangle(x, y + 1, 6, 3),
  ({ x, y }) => buildRectangle(x, y, 3, 3) + buildRectangle(x + 3, y + 3, 3, 3),
  ({ x, y }) => buildRectangle(x + 1, y, 2, 6),
];
const REPEATED_PATTERN_OPACITY = 0.5;

function Slice({ cells, index }: { cells: Point[]; index: number }): ReactElement | null {
  const fill = useColors().foreground;
  const buildCell = CELL_PATTERNS[index % CELL_PATTERNS.length];
  if (!buildCell || cells.length === 0) {
    return null;
  }
  const opacity = index < CELL_PATTERNS.length ? 1 : REPEATED_PATTERN_OPACITY;
  return <Path d={cells.map(buildCell).join('')} fill={fill} fillRule="evenodd" fillOpacity={opacity} />;
}

export function PieChart({ chart: { series }, layout }: ChartProps): ReactElement {
  const slices = listPieSlices(series.map(({ value }) => value));
  return (
    <View style={styles.chart}>
      <View style={styles.pie}>
        <Svg width={PIE_SIZE} height={PIE_SIZE}>
          <G transform={getMirrorTransform(layout.isRtl, PIE_SIZE)}>
            {slices.map((cells, index) => (
              <Slice key={index} cells={cells} index={index} />
            ))}
          </G>
        </Svg>
      </View>
      {series.map(({ label, valueText }, index) => (
        <View key={index} style={[layout.row, styles.legendRow]}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            <Slice cells={SWATCH_CELLS} index={index} />
          </Svg>
          <Text
            variant="secondary"
            color="foreground"
            align={layout.align}
            numberOfLines={3}
            style={styles.label}
          >
            {label}
          </Text>
          <Text variant="label" color="foreground">
            {valueText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  pie: { alignSelf: 'center', marginBottom: 4 },
  legendRow: { alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
