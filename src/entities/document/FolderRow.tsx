import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LibraryFolder } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { Icon, ListRow, Tile } from '@/shared/ui';
import { openFolder } from './open-folder';

export function FolderRow({
  folder,
  onLongPress,
}: {
  folder: LibraryFolder;
  onLongPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const contents = joinParts(
    folder.folderCount > 0 && t('documents.folderCount', { count: folder.folderCount }),
    folder.documentCount > 0 && t('documents.fileCount', { count: folder.documentCount }),
  );
  return (
    <ListRow
      title={folder.name}
      subtitle={contents || t('documents.folder.empty')}
      leading={<Tile icon="folder" />}
      trailing={
        !folder.canWrite && (
          <View role="img" aria-label={t('documents.library.readOnly')}>
            <Icon name="lock" size={18} color="textSecondary" />
          </View>
        )
      }
      onPress={() => openFolder(folder.id, folder.name)}
      onLongPress={onLongPress}
    />
  );
}
