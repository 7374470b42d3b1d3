import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FolderLink } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Chip, Icon } from '@/shared/ui';
import { openFolder } from './open-folder';

/** The way back up: the library, then each of `folders`. */
export function Breadcrumbs({ folders }: { folders: FolderLink[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Chip
        icon="folder"
        label={t('documents.library.folders')}
        onPress={() => navigation.navigate('Home', { screen: 'Documents' }, { pop: true })}
      />
      {folders.map(folder => (
        <Fragment key={folder.id}>
          <Icon name="chevron-right" size={16} color="textSecondary" />
          <Chip label={folder.name} onPress={() => openFolder(folder.id, folder.name)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    paddingHorizontal: GUTTER,
  },
});
