import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '@/shared/theme';
import { Button, Card, Text } from '@/shared/ui';
import { ChatPicker } from '@/widgets/chat-picker';
import { BarChart } from './BarChart';
import type { ChartProps } from './chart-props';
import { LineChart } from './LineChart';
import { PieChart } from './PieChart';
import { useChartSharing } from './use-chart-sharing';

const CHART_COMPONENTS = { bar: BarChart, line: LineChart, pie: PieChart };

export function ChartCard({ chart, layout }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const figureRef = useRef<View>(null);
  const sharing = useChartSharing(figureRef, chart.title);
  const Chart = CHART_COMPONENTS[chart.kind];
  const description = [
    t(`assistant.chart.${chart.kind}`),
    chart.title,
    ...chart.series.map(({ label, valueText }) => `${label}: ${valueText}`),
  ].join('. ');
  return (
    <Card>
      <View style={styles.inset}>
        <View
          ref={figureRef}
          accessible
          role="img"
          aria-label={description}
          collapsable={false}
          onLayout={sharing.recordSize}
          style={styles.figure}
        >
          <Text variant="title" align={layout.align}>
            {chart.title}
          </Text>
          <Chart chart={chart} layout={layout} />
        </View>
      </View>
      <Button
        isCompact
        variant="outline"
        icon="send"
        label={t('assistant.chart.send')}
        isBusy={sharing.isCapturing}
        onPress={sharing.captureChart}
      />
      {sharing.isPickerOpen && (
        <ChatPicker
          title={t('assistant.chart.send')}
          note={t('assistant.chart.sendNote')}
          onPick={sharing.sendChart}
          onClose={sharing.closePicker}
        />
      )}
    </Card>
  );
}

// The figure takes over part of the card's padding, so that its picture has an opaque margin.
const useStyles = createThemedStyles(colors => ({
  inset: { margin: -10, marginBottom: -6 },
  figure: { gap: 8, padding: 10, backgroundColor: colors.background },
}));
