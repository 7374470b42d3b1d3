import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { ScanPage } from '@/entities/scan';
import { GUTTER } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { PageRow, type Drag } from './PageRow';

export function PageList({ pages }: { pages: ScanPage[] }): ReactElement {
  const { t } = useTranslation();
  const drag = useSharedValue<Drag | null>(null);
  return (
    <ScrollView>
      {pages.length > 1 && (
        <Text variant="secondary" style={styles.hint}>
          {t('documents.scanner.reorderHint')}
        </Text>
      )}
      {pages.map((page, index) => (
        <PageRow key={page.file.path} page={page} index={index} pageCount={pages.length} drag={drag} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
