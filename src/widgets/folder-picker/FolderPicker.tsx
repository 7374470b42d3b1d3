import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWritableFolders } from '@/entities/document';
import type { WritableFolder } from '@/shared/api';
import { foldText, isolateText } from '@/shared/lib';
import { GUTTER } from '@/shared/theme';
import { EmptyState, Icon, ListRow, QueryList, SearchField, Tile } from '@/shared/ui';

type FolderPickerProps = {
  selectedId?: string;
  /** Leaves out this folder and everything inside it. */
  excludedId?: string;
  onPick: (folder: WritableFolder) => void;
};

/** The folders that the user may write to. It fills a `fixed` Screen. */
export function FolderPicker({ selectedId, excludedId, onPick }: FolderPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useWritableFolders();
  const [searchText, setSearchText] = useState('');
  const folders = (query.data ?? []).filter(folder => {
    const path = [...folder.ancestors, folder];
    return (
      path.every(({ id }) => id !== excludedId) &&
      path.some(({ name }) => foldText(name).includes(foldText(searchText)))
    );
  });
  const emptyState = searchText ? 'noMatch' : 'empty';
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('documents.destination.search')}
        style={styles.search}
      />
      <QueryList
        query={query}
        items={folders}
        keyExtractor={folder => folder.id}
        renderItem={({ item: folder }) => (
          <ListRow
            role="radio"
            aria-checked={folder.id === selectedId}
            title={folder.name}
            subtitle={[
              t('documents.library.folders'),
              ...folder.ancestors.map(({ name }) => isolateText(name)),
            ].join(' / ')}
            leading={<Tile icon="folder" />}
            trailing={folder.id === selectedId && <Icon name="check" />}
            onPress={() => onPick(folder)}
          />
        )}
        empty={
          <EmptyState
            illustration="content-files-folder-open"
            title={t(`documents.destination.${emptyState}Title`)}
            message={t(`documents.destination.${emptyState}Message`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 8 },
});
