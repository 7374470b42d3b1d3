import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useIsStarred } from '@/entities/chat';
import type { Message } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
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
  const navigation = useAppNavigation();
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
          onPressSender={
            isOwn ? undefined : () => navigation.navigate('Colleague', { userId: message.senderId })
          }
          isOwn={isOwn}
          isHighlighted={isJumpTarget}
        >
          <MessageBody message={message} onLongPress={openMenu} />
          {message.reactions.length > 0 && <Reactions message={message} />}
          {!message.deleted && <MessageFooter message={message} isOwn={isOwn} isStarred={isStarred} />}
          {isSelected && hasActions && <InlineActions message={message} />}
        </LogLine>
      </Pressable>
      {hasActions && (
        <View
          accessible
          role="button"
          aria-label={t('chat.actions.label')}
          accessibilityActions={[{ name: 'activate' }, { name: 'longpress', label: t('chat.actions.more') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'activate' ? toggleActions() : openMenu()
          }
          style={styles.screenReaderTarget}
        />
      )}
    </SwipeToReply>
  );
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  screenReaderTarget: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 20 },
});
