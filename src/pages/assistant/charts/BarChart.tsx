import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';
import type { ChartProps } from './chart-props';
import { BAR_HEIGHT, buildBarPath, CHART_WIDTH, getMirrorTransform } from './geometry';

export function BarChart({ chart, layout }: ChartProps): ReactElement {
  const colors = useColors();
  const maxValue = chart.maxValue ?? (Math.max(...chart.series.map(({ value }) => value)) || 1);
  return (
    <View style={styles.bars}>
      {chart.series.map(({ label, value, valueText }, index) => (
        <View key={index} style={styles.bar}>
          <View style={[layout.row, styles.labels]}>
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
          <Svg
            width="100%"
            height={BAR_HEIGHT}
            viewBox={`0 0 ${CHART_WIDTH} ${BAR_HEIGHT}`}
            preserveAspectRatio="none"
          >
            <G transform={getMirrorTransform(layout.isRtl, CHART_WIDTH)}>
              {chart.maxValue !== null && <Path d={buildBarPath(1)} fill={colors.fillStrong} />}
              {value > 0 && <Path d={buildBarPath(value / maxValue)} fill={colors.foreground} />}
            </G>
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 8 },
  bar: { gap: 3 },
  labels: { alignItems: 'flex-end', gap: 8 },
  label: { flex: 1 },
});
