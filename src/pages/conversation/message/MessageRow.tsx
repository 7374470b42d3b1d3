import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useAccount } from '@/entities/account';
import { useIsStarred } from '@/entities/chat';
import type { Message } from '@/shared/api';
import { useViewState, useViewStore } from '../view-state';
import { InlineActions } from './InlineActions';
import { LogLine } from './LogLine';
import { MessageBody } from './MessageBody';
import { MessageFooter } from './MessageFooter';
import { Reactions } from './Reactions';
import { SwipeToReply } from './SwipeToReply';
import { useMessageMenu } from './use-message-menu';

type MessageRowProps = { message: Message; showsSender: boolean };

export const MessageRow = memo(function MessageRowContent({
  message,
  showsSender,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId, services } = useAccount();
  const viewStore = useViewStore();
  const isSelected = useViewState(state => state.selectedId === message.id);
  const isJumpTarget = useViewState(state => state.jump?.sequence === message.sequence);
  const isStarred = useIsStarred(message);
  const openMenu = useMessageMenu(message, isStarred);
  const isOwn = message.senderId === userId;
  const hasActions = !message.deleted && !message.call;
  const senderName = isOwn ? t('common.you') : message.sender.displayName;

  function toggleActions(): void {
    viewStore.setState({ selectedId: isSelected ? undefined : message.id });
  }

  function startReply(): void {
    services.haptics.trigger('light');
    viewStore.setState({ replyTarget: message, editTarget: undefined });
  }

  return (
    <SwipeToReply isEnabled={hasActions} onReply={startReply}>
      {/* Not one accessible element, so that screen readers reach the links and controls inside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={hasActions ? toggleActions : undefined}
        onLongPress={hasActions ? openMenu : undefined}
        style={({ pressed }) => pressed && hasActions && styles.pressed}
        testID="message"
      >
        <LogLine
          sentAt={message.sentAt}
          senderName={showsSender ? senderName : undefined}
          actions={
            hasActions ? { isExpanded: isSelected, onToggle: toggleActions, onOpenMenu: openMenu } : undefined
          }
          isOwn={isOwn}
          isHighlighted={isJumpTarget}
        >
          <MessageBody message={message} onLongPress={openMenu} />
          {!message.deleted && <MessageFooter message={message} isOwn={isOwn} isStarred={isStarred} />}
          {message.reactions.length > 0 && <Reactions message={message} />}
          {isSelected && hasActions && <InlineActions message={message} />}
        </LogLine>
      </Pressable>
    </SwipeToReply>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
