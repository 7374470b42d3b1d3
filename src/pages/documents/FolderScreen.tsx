import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Breadcrumbs,
  FolderRow,
  RouteNote,
  useFolder,
  useFolderDocuments,
  useRefetchLibrary,
  useSubfolders,
} from '@/entities/document';
import { UploadRows, usePickUpload, useUploads } from '@/entities/document-upload';
import { useFolderActions } from '@/features/manage-library-item';
import { getPageItems, isTransientError, type LibraryDocument, type LibraryFolder } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  showMenu,
} from '@/shared/ui';
import { ManagedDocumentRow } from './ManagedDocumentRow';

type Entry = LibraryFolder | LibraryDocument;

export function FolderScreen({ navigation, route }: ScreenProps<'Folder'>): ReactElement {
  const { t } = useTranslation();
  const { folderId, folderName } = route.params;
  const folderQuery = useFolder(folderId);
  const folder = folderQuery.error && !isTransientError(folderQuery.error) ? undefined : folderQuery.data;
  const subfolders = useSubfolders(folderId);
  const documents = useFolderDocuments(folderId);
  const hasUploads = useUploads({ folderId }).length > 0;
  const pickUpload = usePickUpload();
  const buildOwnActions = useFolderActions(navigation.goBack);
  const buildSubfolderActions = useFolderActions();

  // Documents follow the last page of subfolders.
  const hasAllSubfolders = subfolders.data !== undefined && !subfolders.hasNextPage;
  const entries: Entry[] = [
    ...getPageItems(subfolders.data),
    ...(hasAllSubfolders ? getPageItems(documents.data) : []),
  ];
  const query = { ...(hasAllSubfolders ? documents : subfolders), refetch: useRefetchLibrary() };

  function showAddMenu(): void {
    showMenu([
      {
        label: t('documents.scanner.title'),
        icon: 'camera',
        onPress: () => navigation.navigate('Scanner', { folderId }),
      },
      { label: t('documents.folder.upload'), icon: 'upload', onPress: () => pickUpload({ folderId }) },
      {
        label: t('documents.folder.create'),
        icon: 'folder-plus',
        onPress: () => navigation.navigate('NameLibraryItem', { kind: 'newFolder', id: folderId, name: '' }),
      },
    ]);
  }

  function renderEntry({ item }: { item: Entry }): ReactElement {
    if ('mime' in item) {
      return <ManagedDocumentRow document={item} />;
    }
    const showSubfolderMenu = (): void => showMenu(buildSubfolderActions(item, folderId), item.name);
    return <FolderRow folder={item} onLongPress={folder?.canWrite ? showSubfolderMenu : undefined} />;
  }

  const header = (
    <ScreenHeader
      title={folder?.name ?? folderName ?? t('documents.library.folders')}
      subtitle={folder?.canWrite === false ? t('documents.library.readOnly') : undefined}
      actions={
        folder?.canManage && (
          <IconButton
            icon="more-horizontal"
            label={t('documents.item.more')}
            onPress={() => showMenu(buildOwnActions(folder, folder.ancestors.at(-1)?.id), folder.name)}
          />
        )
      }
    />
  );
  const empty = (
    <EmptyState
      illustration="content-files-folder-open"
      title={t('documents.folder.emptyTitle')}
      message={t(
        folder?.canWrite ? 'documents.folder.emptyMessage' : 'documents.folder.emptyReadOnlyMessage',
      )}
    />
  );
  return (
    <Screen header={header}>
      <QueryList
        query={query}
        items={entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => ('mime' in entry ? 'document' : 'folder')}
        renderItem={renderEntry}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {folder && <Breadcrumbs folders={folder.ancestors} />}
            {folder?.canWrite && <RouteNote approvers={folder.approvers} style={styles.note} />}
            <UploadRows folderId={folderId} />
          </>
        }
        empty={hasUploads ? null : empty}
      />
      {folder?.canWrite && (
        <FloatingButton icon="plus" label={t('documents.folder.add')} onPress={showAddMenu} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  note: { marginHorizontal: GUTTER, marginVertical: 6 },
});
