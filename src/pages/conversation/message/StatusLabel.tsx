import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_ICONS } from '@/entities/chat';
import { Icon, Text } from '@/shared/ui';

export const STATUS_HEIGHT = 21;

type StatusLabelProps = { status: keyof typeof STATUS_ICONS; label?: string };

export function StatusLabel({ status, label }: StatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const color = status === 'failed' ? 'danger' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Icon name={STATUS_ICONS[status]} size={16} color={color} />
      <Text variant="secondary" color={color} style={styles.label}>
        {label ?? t(`chat.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: STATUS_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
