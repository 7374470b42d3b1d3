import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { forwardMessage } from '@/shared/api';
import { showToast } from '@/shared/ui';
import { ChatPicker } from '@/widgets/chat-picker';
import { useViewState, useViewStore } from './view-state';

export function ForwardPicker(): ReactElement | null {
  const { t } = useTranslation();
  const viewStore = useViewStore();
  const message = useViewState(state => state.forwardTarget);
  const forwarding = useMutation({
    mutationFn: ({ messageId, conversationId }: { messageId: string; conversationId: string }) =>
      forwardMessage({
        path: { message_id: messageId },
        body: { conversationId, clientMessageId: createUuid() },
      }),
    onSuccess: () => showToast(t('chat.forwardedToast')),
  });
  if (!message) {
    return null;
  }
  return (
    <ChatPicker
      title={t('chat.actions.forward')}
      note={t('chat.forwardNote')}
      onPick={conversationId => forwarding.mutate({ messageId: message.id, conversationId })}
      onClose={() => viewStore.setState({ forwardTarget: undefined })}
    />
  );
}
