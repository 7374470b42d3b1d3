import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FolderRow,
  useDocumentList,
  useRefetchLibrary,
  useSubfolders,
  type DocumentListName,
} from '@/entities/document';
import { UploadRows, useUploads } from '@/entities/document-upload';
import { useScanDraft } from '@/entities/scan';
import { getPageItems } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  ListRow,
  QueryList,
  SectionLabel,
  Tile,
} from '@/shared/ui';
import { ManagedDocumentRow } from './ManagedDocumentRow';
import { RoutedCard } from './RoutedCard';

const PREVIEW_COUNTS = { routed: 3, sent: 3, recent: 5 };

function DocumentSection({ list }: { list: DocumentListName }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documents = getPageItems(useDocumentList(list).data);
  const Row = list === 'routed' ? RoutedCard : ManagedDocumentRow;
  if (documents.length === 0) {
    return null;
  }
  return (
    <View testID={`documents-${list}`}>
      <SectionLabel>{t(`documents.library.${list}`)}</SectionLabel>
      {documents.slice(0, PREVIEW_COUNTS[list]).map(document => (
        <Row key={document.id} document={document} />
      ))}
      {documents.length > PREVIEW_COUNTS[list] && (
        <Button
          isCompact
          variant="plain"
          label={t('documents.library.showAll')}
          onPress={() => navigation.navigate('DocumentList', { list })}
          style={styles.showAll}
        />
      )}
    </View>
  );
}

/** The unfinished scan and the queued uploads. */
function UnsentSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pageCount = useScanDraft().pages.length;
  const uploadCount = useUploads({}).length;
  if (pageCount === 0 && uploadCount === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('documents.library.unsent')}</SectionLabel>
      {pageCount > 0 && (
        <ListRow
          title={t('documents.scanner.draft')}
          subtitle={t('documents.pageCount', { count: pageCount })}
          leading={<Tile icon="camera" />}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
      <UploadRows />
    </>
  );
}

export function LibraryOverview(): ReactElement {
  const { t } = useTranslation();
  const query = useSubfolders();
  const folders = getPageItems(query.data);
  // An approver can have documents without any folder.
  const hasDocuments = getPageItems(useDocumentList('recent').data).length > 0;
  return (
    <QueryList
      query={{ ...query, refetch: useRefetchLibrary() }}
      items={folders}
      keyExtractor={folder => folder.id}
      renderItem={({ item: folder }) => <FolderRow folder={folder} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <DocumentSection list="routed" />
          <UnsentSection />
          {folders.length > 0 && <SectionLabel>{t('documents.library.folders')}</SectionLabel>}
        </>
      }
      ListFooterComponent={
        <>
          <DocumentSection list="sent" />
          <DocumentSection list="recent" />
        </>
      }
      empty={
        hasDocuments ? null : (
          <EmptyState
            illustration="content-files-folder-open"
            title={t('documents.library.emptyTitle')}
            message={t('documents.library.emptyMessage')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  showAll: { alignSelf: 'center', marginHorizontal: GUTTER },
});
