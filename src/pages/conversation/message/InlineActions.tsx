import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useConversation } from '@/entities/chat';
import type { Message } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, showToast } from '@/shared/ui';
import { useViewStore } from '../view-state';
import { ReactionButtons } from './Reactions';

const BUTTON_GAP = 4;

export function InlineActions({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { userId, services } = useAccount();
  const navigation = useAppNavigation();
  const { setState } = useViewStore();
  const [isReacting, setIsReacting] = useState(false);
  const isGroup = useConversation(message.conversationId, conversation => conversation?.type === 'group');
  const { text, senderId } = message;

  function copyText(): void {
    services.clipboard.setText(text ?? '');
    showToast(t('chat.copied'));
    setState({ selectedId: undefined });
  }

  return (
    <View style={styles.row}>
      {isReacting ? (
        <ReactionButtons message={message} onDone={() => setState({ selectedId: undefined })} />
      ) : (
        <>
          <IconButton
            variant="outline"
            icon="reply"
            label={t('chat.actions.reply')}
            onPress={() => setState({ selectedId: undefined, editTarget: undefined, replyTarget: message })}
          />
          <IconButton
            variant="outline"
            icon="smile"
            label={t('chat.actions.react')}
            onPress={() => setIsReacting(true)}
          />
          <IconButton
            variant="outline"
            icon="forward"
            label={t('chat.actions.forward')}
            onPress={() => setState({ selectedId: undefined, forwardTarget: message })}
          />
          {text ? (
            <IconButton variant="outline" icon="copy" label={t('chat.actions.copy')} onPress={copyText} />
          ) : null}
          {isGroup && senderId !== userId && (
            <IconButton
              variant="outline"
              icon="user"
              label={t('chat.viewProfile')}
              onPress={() => navigation.push('Colleague', { userId: senderId })}
            />
          )}
        </>
      )}
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The spacer keeps the buttons at the start. On a narrow screen, they overflow into the time margin.
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: BUTTON_GAP, paddingVertical: 4 },
  spacer: { flexGrow: 1, marginStart: -BUTTON_GAP },
});
