import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { createThemedStyles, GUTTER, useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';

type MarkerProps = { label: string; color?: 'danger' | 'textSecondary'; style?: StyleProp<ViewStyle> };

const Marker = memo(function MarkerContent({
  label,
  color = 'textSecondary',
  style,
}: MarkerProps): ReactElement {
  const styles = useStyles();
  const rule = <View style={[styles.rule, { backgroundColor: useColors()[color] }]} />;
  return (
    <View style={[styles.marker, style]}>
      {rule}
      <Text role="heading" variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {rule}
    </View>
  );
});

export function DayMarker({ day }: { day: string }): ReactElement {
  return <Marker label={useFormatters().formatDayHeading(day)} />;
}

/** Covers the top of the list. A screen reader gets the day from the markers in the list. */
export function StickyDayMarker({ day }: { day: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay} testID="sticky-day">
      <Marker label={useFormatters().formatDayHeading(day)} style={styles.compact} />
    </View>
  );
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  return <Marker label={t('chat.newMarker')} color="danger" />;
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 8,
  },
  compact: { paddingTop: 4, paddingBottom: 4 },
  overlay: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderColor: colors.fillStrong,
    backgroundColor: colors.background,
  },
  rule: { width: 14, height: 1 },
  label: { flexShrink: 1, textTransform: 'uppercase' },
}));
