import { useTranslation } from 'react-i18next';
import { getConversationTitle, useChat } from '@/entities/chat';
import {
  unwrapData,
  updateConversationPreferences,
  type Conversation,
  type ConversationPreferences,
} from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { showMenu, showToast, type MenuAction } from '@/shared/ui';

type MenuConversation = Pick<Conversation, 'id' | 'title' | 'peer' | 'isPinned' | 'isMuted'>;

/** Returns the function that offers pin and mute, after any `leadingActions`. */
export function useConversationMenu(): (
  conversation: MenuConversation,
  leadingActions?: MenuAction[],
) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { sync } = useChat();

  async function savePreferences(conversationId: string, body: ConversationPreferences): Promise<void> {
    try {
      await sync.receiveSnapshot(
        await unwrapData(updateConversationPreferences({ path: { conversation_id: conversationId }, body })),
      );
    } catch (error) {
      showToast(translateError(error), 'error');
    }
  }

  return (conversation, leadingActions = []) => {
    const { id, isPinned, isMuted } = conversation;
    haptics.trigger('medium');
    showMenu(
      [
        ...leadingActions,
        {
          icon: 'bookmark',
          label: t(isPinned ? 'chat.unpin' : 'chat.pin'),
          onPress: () => savePreferences(id, { isPinned: !isPinned }),
        },
        {
          icon: isMuted ? 'bell' : 'bell-off',
          label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
          onPress: () => savePreferences(id, { isMuted: !isMuted }),
        },
      ],
      getConversationTitle(conversation),
    );
  };
}
