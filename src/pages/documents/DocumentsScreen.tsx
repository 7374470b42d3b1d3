import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWritableFolders } from '@/entities/document';
import { useDebouncedValue } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { FloatingButton, SearchField } from '@/shared/ui';
import { TabScreen } from '@/widgets/tab-screen';
import { LibraryOverview } from './LibraryOverview';
import { SearchResults } from './SearchResults';

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  // Loading the destinations here also saves them for a scan that is made offline.
  const canScan = useWritableFolders().data?.length !== 0;
  const isSearching = searchText !== '' && searchQuery !== '';
  return (
    <TabScreen title={t('common.tabs.Documents')}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('documents.search.placeholder')}
        style={styles.search}
      />
      {isSearching ? <SearchResults searchQuery={searchQuery} /> : <LibraryOverview />}
      {canScan && !isSearching && (
        <FloatingButton
          icon="camera"
          label={t('documents.scanner.title')}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
});
