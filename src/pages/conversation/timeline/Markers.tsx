import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { GUTTER, useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';

function Marker({ label, color }: { label: string; color: 'danger' | 'textSecondary' }): ReactElement {
  const rule = <View style={[styles.rule, { backgroundColor: useColors()[color] }]} />;
  return (
    <View style={styles.marker}>
      {rule}
      <Text role="heading" variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {rule}
    </View>
  );
}

export function DayMarker({ sentAt }: { sentAt: string }): ReactElement {
  return <Marker label={useFormatters().formatDayHeading(sentAt)} color="textSecondary" />;
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  return <Marker label={t('chat.newMarker')} color="danger" />;
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 8,
  },
  rule: { width: 14, height: 1 },
  label: { flexShrink: 1, textTransform: 'uppercase' },
});
