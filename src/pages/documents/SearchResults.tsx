import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FolderRow,
  getDocumentIcon,
  getDocumentTitle,
  useDescribeFile,
  useDocumentSearch,
  useFolderSearch,
} from '@/entities/document';
import { getPageItems, type DocumentSearchResult } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { EmptyState, HighlightedText, QueryList, Text, Tile, Touchable } from '@/shared/ui';

function SearchResultRow({
  document,
  excerpt,
  excerptMatches,
  pageNumber,
}: DocumentSearchResult): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const describeFile = useDescribeFile();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Document', { documentId: document.id, pageNumber: pageNumber ?? undefined })
      }
      style={styles.row}
    >
      <Tile icon={getDocumentIcon(document.mime)} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="title" numberOfLines={2} style={styles.texts}>
            {getDocumentTitle(document.name)}
          </Text>
          {pageNumber !== null && (
            <Text variant="secondary">{t('documents.search.page', { number: pageNumber })}</Text>
          )}
        </View>
        {excerpt ? (
          <HighlightedText
            variant="secondary"
            align="content"
            numberOfLines={2}
            text={excerpt}
            ranges={excerptMatches}
          />
        ) : (
          <Text variant="secondary">{describeFile(document)}</Text>
        )}
      </View>
    </Touchable>
  );
}

export function SearchResults({ searchQuery }: { searchQuery: string }): ReactElement {
  const { t } = useTranslation();
  const query = useDocumentSearch(searchQuery);
  const folders = useFolderSearch(searchQuery).data ?? [];
  const empty = (
    <EmptyState
      illustration="interface-essential-search-1"
      title={t('documents.search.emptyTitle')}
      message={t('documents.search.emptyMessage')}
    />
  );
  return (
    <QueryList
      query={query}
      items={getPageItems(query.data)}
      keyExtractor={result => result.document.id}
      renderItem={({ item }) => <SearchResultRow {...item} />}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.folders}>
          {folders.map(folder => (
            <FolderRow key={folder.id} folder={folder} />
          ))}
        </View>
      }
      empty={folders.length === 0 ? empty : null}
    />
  );
}

const styles = StyleSheet.create({
  folders: { paddingTop: 8 },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
});
