import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { getMessagePreview } from '@/entities/chat';
import type { Message, MessageHit } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { HighlightedText, Icon, Text, Touchable } from '@/shared/ui';

const ATTACHMENT_ICONS = { image: 'image', file: 'file-text', voice: 'mic' } as const;

type MessageResultRowProps = {
  message: Message & Partial<MessageHit>;
  /** Names the conversation, where no heading does. */
  caption?: string;
  leading?: ReactNode;
  /** A control of its own, beside the row's touch area. */
  trailing?: ReactNode;
};

/** A message outside its conversation. A tap opens the conversation at it. */
export function MessageResultRow({
  message,
  caption,
  leading,
  trailing,
}: MessageResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const navigation = useAppNavigation();
  const { conversationId, sequence, attachment } = message;
  const isOwn = message.senderId === useAccount().userId;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.push('Conversation', { conversationId, sequence })}
        style={[styles.content, Boolean(trailing) && styles.beforeTrailing]}
      >
        {leading}
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="title" numberOfLines={1} style={styles.texts}>
              {isOwn ? t('common.you') : message.sender.displayName}
            </Text>
            <Text variant="secondary">{formatRecentTime(message.sentAt)}</Text>
          </View>
          {caption ? (
            <Text variant="secondary" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
          {attachment && (
            <View style={styles.line}>
              <Icon name={ATTACHMENT_ICONS[attachment.kind]} size={18} />
              <HighlightedText
                numberOfLines={2}
                style={styles.fileName}
                text={getMessagePreview({ kind: message.kind, attachment })}
                ranges={message.fileNameMatches}
              />
            </View>
          )}
          {(message.text !== null || !attachment) && (
            <HighlightedText
              numberOfLines={3}
              align="content"
              text={message.text ?? getMessagePreview(message)}
              ranges={message.textMatches}
            />
          )}
        </View>
      </Touchable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  beforeTrailing: { paddingEnd: 4 },
  trailing: { marginEnd: 10 },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fileName: { flex: 1, minWidth: 0 },
});
