import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton } from '@/shared/ui';

export function CallHeader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t('meetings.call.minimize')}
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    paddingStart: 10,
    paddingEnd: 16,
  },
});
