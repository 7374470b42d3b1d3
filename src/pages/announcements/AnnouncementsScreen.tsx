import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivitySummary, useAnnouncements } from '@/entities/activity';
import { getPageItems } from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { EmptyState, QueryList, Screen, ScreenHeader, SearchField, Touchable } from '@/shared/ui';

export function AnnouncementsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim()) || undefined;
  const query = useAnnouncements({ query: searchQuery });
  const emptyKey = searchQuery ? 'noMatch' : 'empty';

  return (
    <Screen header={<ScreenHeader title={t('activity.announcements.title')} />}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('activity.announcements.search')}
        style={styles.search}
      />
      <QueryList
        query={query}
        items={getPageItems(query.data)}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <Touchable onPress={() => navigation.navigate('Announcement', { announcementId: item.id })}>
            <ActivitySummary
              icon="megaphone"
              title={item.title}
              body={item.body.replace(/\s+/g, ' ')}
              time={item.publishedAt}
              isRead={item.read}
            />
          </Touchable>
        )}
        empty={
          <EmptyState
            illustration={
              searchQuery ? 'interface-essential-search-1' : 'interface-essential-speaker-announce'
            }
            title={t(`activity.announcements.${emptyKey}Title`)}
            message={t(`activity.announcements.${emptyKey}Message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 8 },
});
