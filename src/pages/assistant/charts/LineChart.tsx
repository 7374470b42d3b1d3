import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';
import type { ChartProps } from './chart-props';
import {
  buildRectangle,
  CHART_WIDTH,
  getLineY,
  getMirrorTransform,
  LINE_HEIGHT,
  listLinePoints,
} from './geometry';

const MARKER_SIZE = 5;
const GRID_PATH = [0, 0.5, 1].map(fraction => `M0 ${getLineY(fraction)}H${CHART_WIDTH}`).join('');

export function LineChart({ chart: { series }, layout }: ChartProps): ReactElement {
  const colors = useColors();
  const points = listLinePoints(series.map(({ value }) => value));
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const areaPath = `${linePath}V${getLineY(0)}H${points[0]?.x}z`;
  const markerPath = points
    .map(({ x, y }) => buildRectangle(x - MARKER_SIZE / 2, y - MARKER_SIZE / 2, MARKER_SIZE, MARKER_SIZE))
    .join('');
  const peak = series.reduce((highest, point) => (point.value > highest.value ? point : highest));
  const labelledIndexes = [...new Set([0, Math.round((series.length - 1) / 2), series.length - 1])];
  return (
    <View style={styles.chart}>
      <Text variant="label" color="foreground" align={layout.align}>
        {peak.valueText}
      </Text>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${LINE_HEIGHT}`}>
          <G transform={getMirrorTransform(layout.isRtl, CHART_WIDTH)}>
            <Path d={areaPath} fill={colors.fillStrong} />
            <Path d={GRID_PATH} stroke={colors.textSecondary} strokeWidth={0.5} strokeDasharray="2 4" />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.foreground}
              strokeWidth={2}
              strokeLinejoin="bevel"
            />
            <Path d={markerPath} fill={colors.foreground} />
          </G>
        </Svg>
      </View>
      <View style={[layout.row, styles.axis]}>
        {labelledIndexes.map(index => (
          <Text key={index} variant="caption" style={styles.label}>
            {series[index]?.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  plot: { aspectRatio: CHART_WIDTH / LINE_HEIGHT },
  axis: { justifyContent: 'space-between', gap: 8 },
  label: { flexShrink: 1 },
});
