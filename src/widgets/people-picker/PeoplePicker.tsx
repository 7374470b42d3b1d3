import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, useColleagueSearch } from '@/entities/user';
import { getPageItems, type UserSummary } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useDebouncedValue } from '@/shared/lib';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Chip, EmptyState, Icon, ListRow, QueryList, SearchField } from '@/shared/ui';

type PeoplePickerProps = {
  selectedUsers: UserSummary[];
  onChange: (users: UserSummary[]) => void;
  excludedIds?: string[];
};

/** A searchable directory with multiple selection. It fills a `fixed` Screen. */
export function PeoplePicker({ selectedUsers, onChange, excludedIds = [] }: PeoplePickerProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const selectionRef = useRef<ScrollView>(null);
  const query = useColleagueSearch(useDebouncedValue(searchText));

  function isSelected(user: UserSummary): boolean {
    return selectedUsers.some(({ id }) => id === user.id);
  }

  function toggleUser(user: UserSummary): void {
    onChange(isSelected(user) ? selectedUsers.filter(({ id }) => id !== user.id) : [...selectedUsers, user]);
  }

  return (
    <View style={styles.picker}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('common.people.search')}
        style={styles.search}
      />
      <ScrollView
        ref={selectionRef}
        onContentSizeChange={() => selectionRef.current?.scrollToEnd({ animated: false })}
        keyboardShouldPersistTaps="handled"
        style={styles.selection}
        contentContainerStyle={styles.chips}
      >
        {selectedUsers.map(user => (
          <Chip
            key={user.id}
            icon="close"
            label={user.displayName}
            accessibilityLabel={t('common.people.remove', { name: user.displayName })}
            onPress={() => toggleUser(user)}
          />
        ))}
      </ScrollView>
      <QueryList
        query={query}
        items={getPageItems(query.data).filter(user => !excludedIds.includes(user.id))}
        keyExtractor={user => user.id}
        renderItem={({ item: user }) => (
          <ListRow
            role="checkbox"
            aria-checked={isSelected(user)}
            title={user.displayName}
            subtitle={joinParts(user.title, user.department)}
            leading={<Avatar user={user} />}
            trailing={
              <View style={[styles.checkbox, isSelected(user) && styles.checked]}>
                {isSelected(user) && <Icon name="check" size={18} color="background" />}
              </View>
            }
            onPress={() => toggleUser(user)}
          />
        )}
        empty={
          <EmptyState
            illustration="search-user"
            title={t('common.people.emptyTitle')}
            message={t('common.people.emptyMessage')}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // With the keyboard open on a small phone, the picker yields to the fields below it.
  picker: { flex: 1, overflow: 'hidden' },
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
  selection: { flexGrow: 0, flexShrink: 0, maxHeight: 96 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: GUTTER },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.foreground, backgroundColor: colors.foreground },
}));
