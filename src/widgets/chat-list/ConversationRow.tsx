import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import {
  ConversationAvatar,
  getConversationTitle,
  getMessagePreview,
  getMessageStatus,
  STATUS_ICONS,
  useDraft,
  useOutboxItems,
  useTypist,
  type LocalConversation,
} from '@/entities/chat';
import { getFirstName } from '@/entities/user';
import { useConversationMenu } from '@/features/conversation-preferences';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { createThemedStyles, GUTTER } from '@/shared/theme';
import { Badge, Icon, Text, Touchable } from '@/shared/ui';

type ConversationRowProps = { conversation: LocalConversation };
type Preview = { prefix?: string; isDraft?: boolean; text: string; status?: keyof typeof STATUS_ICONS };

function usePreview(conversation: LocalConversation): Preview {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const typist = useTypist(conversation.id);
  const draft = useDraft(conversation.id).trim();
  const outboxItems = useOutboxItems(conversation.id);
  const outboxItem = outboxItems.find(({ status }) => status === 'failed') ?? outboxItems.at(-1);
  const { lastMessage, peer } = conversation;

  if (typist) {
    return {
      text: peer ? t('chat.typing') : t('chat.userTyping', { name: getFirstName(typist.displayName) }),
    };
  }
  if (outboxItem) {
    return { prefix: t('common.you'), text: getMessagePreview(outboxItem), status: outboxItem.status };
  }
  if (draft && conversation.unreadCount === 0) {
    return { prefix: t('chat.draft'), isDraft: true, text: getMessagePreview({ kind: 'text', text: draft }) };
  }
  if (!lastMessage) {
    return { text: t('chat.noMessages.title') };
  }
  const text = getMessagePreview(lastMessage);
  if (lastMessage.deleted || lastMessage.call) {
    return { text };
  }
  if (lastMessage.senderId === userId) {
    return { prefix: t('common.you'), text, status: getMessageStatus(conversation, lastMessage.sequence) };
  }
  return { prefix: peer ? undefined : getFirstName(lastMessage.sender.displayName), text };
}

export const ConversationRow = memo(function ConversationRowContent({
  conversation,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime, joinParts } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showConversationMenu = useConversationMenu();
  const preview = usePreview(conversation);
  const { unreadCount, hasUnreadMention, isMuted, isPinned } = conversation;
  const title = getConversationTitle(conversation);
  const time = formatRecentTime(conversation.lastMessageAt);
  const label = joinParts(
    title,
    unreadCount > 0 && t('chat.unreadCount', { count: unreadCount }),
    hasUnreadMention && t('chat.mentioned'),
    preview.prefix,
    preview.text,
    preview.status && t(`chat.status.${preview.status}`),
    isMuted && t('chat.muted'),
    isPinned && t('chat.pinned'),
    time,
  );
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      onLongPress={() => showConversationMenu(conversation)}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.flexible}>
        <View style={styles.line}>
          <Text variant="title" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
          <Text variant="secondary">{time}</Text>
        </View>
        <View style={styles.line}>
          {preview.prefix && (
            <View style={styles.prefix}>
              <Text
                variant="secondary"
                color={preview.isDraft ? 'danger' : undefined}
                numberOfLines={1}
                style={styles.prefixName}
              >
                {preview.prefix}
              </Text>
              <Text variant="secondary" color={preview.isDraft ? 'danger' : undefined}>
                :
              </Text>
            </View>
          )}
          <Text variant="secondary" numberOfLines={1} style={styles.flexible}>
            {preview.text}
          </Text>
          {preview.status && (
            <Icon
              name={STATUS_ICONS[preview.status]}
              size={18}
              color={preview.status === 'failed' ? 'danger' : 'foreground'}
            />
          )}
          {isMuted && <Icon name="bell-off" size={16} color="textSecondary" />}
          {isPinned && <Icon name="bookmark" size={16} color="textSecondary" />}
          {hasUnreadMention && (
            <View style={styles.mention}>
              <Text variant="label" color="foreground" align="center" allowFontScaling={false}>
                @
              </Text>
            </View>
          )}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  line: { minHeight: 21, flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  prefix: { maxWidth: '40%', flexDirection: 'row', alignItems: 'center' },
  prefixName: { flexShrink: 1 },
  mention: {
    width: 20,
    height: 20,
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.fillStrong,
  },
}));
