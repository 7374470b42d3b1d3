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
        <View style={styles.heading}>
          <View style={styles.name}>
            <Icon name={getDocumentIcon(document.mime)} />
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {getDocumentTitle(document.name)}
            </Text>
          </View>
          <Chip label={t('documents.route.step', { order: route.activeOrder, total: route.stepCount })} />
        </View>
        <Text variant="secondary">
          {joinParts(
            t('documents.library.from', { name: route.submitter.displayName }),
            formatRecentTime(route.createdAt),
          )}
        </Text>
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
