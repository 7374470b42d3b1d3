import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationAvatar, getConversationTitle, useConversation } from '@/entities/chat';
import { MessageResultRow, useMessageSearch } from '@/entities/message-results';
import { getPageItems, type MessageHit } from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { EmptyState, QueryList, Screen, ScreenHeader, SearchField, Text } from '@/shared/ui';

/** A conversation's id stands for its heading. */
type ListItem = MessageHit | string;

/** Conversations are in the order of their newest hit. */
function groupByConversation(hits: MessageHit[]): ListItem[] {
  const conversationIds = [...new Set(hits.map(hit => hit.conversationId))];
  return conversationIds.flatMap(id => [id, ...hits.filter(hit => hit.conversationId === id)]);
}

function ConversationHeading({ conversationId }: { conversationId: string }): ReactElement | undefined {
  const styles = useStyles();
  const conversation = useConversation(conversationId);
  return (
    conversation && (
      <View style={styles.heading}>
        <ConversationAvatar conversation={conversation} size={28} />
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {getConversationTitle(conversation)}
        </Text>
      </View>
    )
  );
}

export function MessageSearchScreen({ route }: ScreenProps<'MessageSearch'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const conversationId = route.params?.conversationId;
  const conversation = useConversation(conversationId ?? '');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useMessageSearch(searchQuery, conversationId);
  const hits = getPageItems(query.data);
  const subtitle = conversation ? getConversationTitle(conversation) : t('media.search.allChats');
  return (
    <Screen
      header={<ScreenHeader title={t('media.search.title')} subtitle={subtitle} />}
      offlineMessage={t('media.search.offline')}
    >
      <SearchField
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('media.search.placeholder')}
        style={styles.field}
      />
      {searchQuery === '' ? (
        <View>
          <EmptyState
            illustration="interface-essential-search-1"
            title={t('media.search.promptTitle')}
            message={t('media.search.promptMessage')}
          />
        </View>
      ) : (
        <QueryList<ListItem>
          key={searchQuery}
          query={query}
          items={conversationId ? hits : groupByConversation(hits)}
          keyboardDismissMode="on-drag"
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <ConversationHeading conversationId={item} />
            ) : (
              <MessageResultRow message={item} />
            )
          }
          empty={
            <EmptyState
              illustration="interface-essential-search-1"
              title={t('media.search.emptyTitle')}
              message={t('media.search.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { marginHorizontal: GUTTER, marginVertical: 4 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.fillSubtle,
  },
  title: { flex: 1 },
}));
