import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/shared/i18n';
import { IconButton, Text } from '@/shared/ui';
import { formatWeek, shiftDay, type Week } from './week';

type WeekNavigatorProps = {
  week: Week;
  /** Receives a day of the previous or the next week. */
  onChange: (day: string) => void;
  children?: ReactNode;
};

export function WeekNavigator({ week, onChange, children }: WeekNavigatorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        label={t('projects.week.previous')}
        onPress={() => onChange(shiftDay(week.weekStart, -1))}
      />
      <View style={styles.center}>
        <Text role="heading" variant="title" align="center">
          {formatWeek(week, useFormatters())}
        </Text>
        {children}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('projects.week.next')}
        onPress={() => onChange(shiftDay(week.weekEnd, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingVertical: 8 },
  center: { flex: 1, alignItems: 'center', gap: 2 },
});
