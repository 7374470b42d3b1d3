import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationAvatar, getConversationTitle, useConversations } from '@/entities/chat';
import { foldText } from '@/shared/lib';
import { GUTTER } from '@/shared/theme';
import {
  EmptyState,
  Icon,
  ListRow,
  Overlay,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from '@/shared/ui';

type ChatPickerProps = {
  title: string;
  /** Says what the chosen chat will receive. */
  note?: string;
  /** Called after `onClose`. */
  onPick: (conversationId: string) => void;
  onClose: () => void;
};

/** Covers the screen while it is mounted. */
export function ChatPicker({ title, note, onPick, onClose }: ChatPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const conversations = useConversations().filter(conversation =>
    foldText(getConversationTitle(conversation)).includes(foldText(searchText)),
  );
  return (
    <Overlay onClose={onClose}>
      <Screen header={<ScreenHeader title={title} onBack={onClose} />}>
        {note ? (
          <Text variant="secondary" style={styles.inset}>
            {note}
          </Text>
        ) : null}
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('chat.picker.search')}
          style={styles.inset}
        />
        <QueryList
          query={{ data: conversations, error: null, refetch: () => undefined }}
          refreshControl={undefined}
          items={conversations}
          keyExtractor={conversation => conversation.id}
          renderItem={({ item }) => (
            <ListRow
              title={getConversationTitle(item)}
              subtitle={item.peer?.title ?? t('chat.memberCount', { count: item.memberCount })}
              leading={<ConversationAvatar conversation={item} />}
              trailing={<Icon name="send" />}
              onPress={() => {
                onClose();
                onPick(item.id);
              }}
            />
          )}
          empty={
            <EmptyState
              illustration="interface-essential-message"
              title={t('chat.picker.emptyTitle')}
              message={t('chat.picker.emptyMessage')}
            />
          }
        />
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: GUTTER, marginBottom: 8 },
});
