import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMessageStatus, hasLink, useConversation, useConversationMembers } from '@/entities/chat';
import type { Message } from '@/shared/api';
import { TOUCH_TARGET } from '@/shared/theme';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useViewStore } from '../view-state';
import { LINE_PADDING } from './LogLine';
import { STATUS_HEIGHT, StatusLabel } from './StatusLabel';

/** The height that the readers' target needs beyond the status and the line's bottom padding. */
const MISSING_HEIGHT = TOUCH_TARGET - STATUS_HEIGHT - LINE_PADDING;

/** `overlapsBody` extends the target over the last line of text. Otherwise the receipt is taller. */
type ReaderCountProps = { message: Message; overlapsBody: boolean };

function ReaderCount({ message, overlapsBody }: ReaderCountProps): ReactElement {
  const { t } = useTranslation();
  const viewStore = useViewStore();
  const count = useConversationMembers(
    message.conversationId,
    members =>
      members.filter(({ id, readSequence }) => id !== message.senderId && readSequence >= message.sequence)
        .length,
  ).data;
  return (
    <Touchable
      onPress={() => viewStore.setState({ readersTarget: message })}
      style={[styles.readers, overlapsBody ? styles.overlapping : styles.centered]}
    >
      <StatusLabel status="read" label={count ? t('chat.readBy', { count }) : undefined} />
    </Touchable>
  );
}

function Receipt({ message }: { message: Message }): ReactElement {
  const [status, isGroup] = useConversation(message.conversationId, conversation =>
    conversation
      ? ([getMessageStatus(conversation, message.sequence), conversation.type === 'group'] as const)
      : (['sent', false] as const),
  );
  if (!isGroup) {
    return <StatusLabel status={status} />;
  }
  // Over a link or an attachment, the target would take their taps.
  const overlapsBody = Boolean(message.text && !hasLink(message.text));
  return status === 'read' ? (
    <ReaderCount message={message} overlapsBody={overlapsBody} />
  ) : (
    <View style={!overlapsBody && styles.padded}>
      <StatusLabel status={status} />
    </View>
  );
}

type MessageFooterProps = { message: Message; isOwn: boolean; isStarred: boolean };

export function MessageFooter({ message, isOwn, isStarred }: MessageFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const hasReceipt = isOwn && !message.call;
  if (!hasReceipt && !isStarred && !message.editedAt) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {isStarred && (
        <View style={styles.star}>
          <Icon name="star" size={16} color="textSecondary" />
          <Text variant="secondary">{t('chat.starredMessage')}</Text>
        </View>
      )}
      {message.editedAt && <Text variant="secondary">{t('chat.edited')}</Text>}
      {hasReceipt && <Receipt message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  star: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // The margins cancel the padding, so the row keeps its height when the status becomes a control.
  readers: { minWidth: TOUCH_TARGET, paddingBottom: LINE_PADDING, marginBottom: -LINE_PADDING },
  overlapping: { paddingTop: MISSING_HEIGHT, marginTop: -MISSING_HEIGHT },
  centered: { paddingTop: MISSING_HEIGHT / 2, paddingBottom: MISSING_HEIGHT / 2 + LINE_PADDING },
  padded: { paddingVertical: MISSING_HEIGHT / 2 },
});
