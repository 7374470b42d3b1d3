import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachmentView, Thumbnail } from '@/entities/attachment';
import { getConversationTitle, useConversation } from '@/entities/chat';
import { useSharedMessages, type SharedCategory } from '@/entities/message-results';
import { getPageItems, type Attachment, type Message } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { isolateText } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { EmptyState, QueryList, Screen, ScreenHeader, SegmentedControl, Text } from '@/shared/ui';

const CATEGORIES = ['media', 'files'] as const;
const COLUMN_COUNT = 3;
const CELL_PADDING = 3;

type SharedMessage = Message & { attachment: Attachment };

function hasAttachment(message: Message): message is SharedMessage {
  return message.attachment !== null;
}

/** A horizontal list would not mirror in Arabic, so the grid is a list of rows. */
function splitIntoRows(messages: SharedMessage[], columnCount: number): SharedMessage[][] {
  return Array.from({ length: Math.ceil(messages.length / columnCount) }, (_, index) =>
    messages.slice(index * columnCount, (index + 1) * columnCount),
  );
}

function SharedItem({ message }: { message: SharedMessage }): ReactElement {
  const { formatRecentTime, joinParts } = useFormatters();
  const source = joinParts(isolateText(message.sender.displayName), formatRecentTime(message.sentAt));
  if (message.attachment.kind === 'image') {
    return (
      <View style={styles.photoCell}>
        <Thumbnail attachment={message.attachment} label={source} style={styles.photo} />
      </View>
    );
  }
  return (
    <View style={styles.fileCell}>
      <Text variant="secondary" numberOfLines={1}>
        {source}
      </Text>
      <AttachmentView attachment={message.attachment} />
    </View>
  );
}

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const [category, setCategory] = useState<SharedCategory>('media');
  const query = useSharedMessages(conversationId, category);
  const messages = getPageItems(query.data).filter(hasAttachment);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('media.shared.title')}
          subtitle={conversation && getConversationTitle(conversation)}
        />
      }
    >
      <SegmentedControl
        options={CATEGORIES.map(value => ({ value, label: t(`media.shared.${value}.label`) }))}
        value={category}
        onChange={setCategory}
        style={styles.categories}
      />
      <QueryList
        key={category}
        query={query}
        items={splitIntoRows(messages, category === 'media' ? COLUMN_COUNT : 1)}
        keyExtractor={row => row.map(({ id }) => id).join()}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map(message => (
              <SharedItem key={message.id} message={message} />
            ))}
          </View>
        )}
        empty={
          <EmptyState
            illustration="content-files-folder-open"
            title={t(`media.shared.${category}.emptyTitle`)}
            message={t(`media.shared.${category}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 12 },
  row: { flexDirection: 'row', paddingHorizontal: GUTTER - CELL_PADDING },
  photoCell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
  photo: { aspectRatio: 1 },
  fileCell: { flex: 1, paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
});
