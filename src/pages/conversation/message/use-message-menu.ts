import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import { useStarMutation } from '@/entities/chat';
import type { Message } from '@/shared/api';
import { confirmAction, showMenu, type MenuAction } from '@/shared/ui';
import { useSendFrame } from '../use-send-frame';
import { useViewStore } from '../view-state';

const EDIT_WINDOW_MS = 15 * 60 * 1000;

/** Returns the function that opens the long-press menu of `message`. */
export function useMessageMenu(message: Message, isStarred: boolean): () => void {
  const { t } = useTranslation();
  const { userId, socket, services } = useAccount();
  const viewStore = useViewStore();
  const starMutation = useStarMutation();
  const sendFrame = useSendFrame();

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.delete.title'),
      message: t('chat.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendFrame({ type: 'message.delete', messageId: message.id });
    }
  }

  return () => {
    const isOwn = message.senderId === userId;
    const actions: MenuAction[] = [];
    if (isOwn && message.text && socket.getServerTime() - Date.parse(message.sentAt) <= EDIT_WINDOW_MS) {
      actions.push({
        icon: 'pencil',
        label: t('chat.actions.edit'),
        onPress: () => viewStore.setState({ editTarget: message, replyTarget: undefined }),
      });
    }
    actions.push({
      icon: 'star',
      label: t(isStarred ? 'chat.actions.unstar' : 'chat.actions.star'),
      onPress: () => starMutation.mutate({ message, isStarred: !isStarred }),
    });
    if (isOwn) {
      actions.push({
        icon: 'trash',
        label: t('chat.actions.delete'),
        isDestructive: true,
        onPress: deleteMessage,
      });
    }
    services.haptics.trigger('medium');
    showMenu(actions);
  };
}
