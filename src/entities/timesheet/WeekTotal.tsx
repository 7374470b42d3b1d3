import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { Text } from '@/shared/ui';

type WeekTotalProps = { label: string; minutes: number; children?: ReactNode };

export function WeekTotal({ label, minutes, children }: WeekTotalProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.total}>
        <Text variant="secondary">{label}</Text>
        <Text variant="display" testID="week-total">
          {useFormatters().formatMinutes(minutes)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  total: { flexGrow: 1, gap: 2 },
});
