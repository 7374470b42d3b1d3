import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDocumentIcon, getDocumentTitle } from '@/entities/document';
import type { LibraryDocument } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Card, Chip, Icon, Text } from '@/shared/ui';

export function RoutedCard({ document }: { document: LibraryDocument }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime, joinParts } = useFormatters();
  const navigation = useAppNavigation();
  const { route } = document;
  return (
    route && (
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Icon name={getDocumentIcon(document.mime)} />
          <Text variant="title" numberOfLines={2} style={styles.title}>
            {getDocumentTitle(document.name)}
          </Text>
        </View>
        <View style={styles.facts}>
          <Text variant="secondary" style={styles.sender}>
            {joinParts(
              t('documents.library.from', { name: route.submitter.displayName }),
              formatRecentTime(route.createdAt),
            )}
          </Text>
          <Chip label={t('documents.route.step', { order: route.activeOrder, total: route.stepCount })} />
        </View>
        <Button
          isCompact
          label={t('documents.library.review')}
          onPress={() => navigation.navigate('Document', { documentId: document.id })}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  sender: { flexGrow: 1, flexShrink: 1 },
});
