import type { Account, AccountModule } from '@/entities/account';
import { getChat, getConversationTitle, getMessagePreview, type LocalConversation } from '@/entities/chat';
import { getNotifier } from '@/entities/notification';
import type { Message } from '@/shared/api';
import { isAppVisible, isolateText, useDeviceStore } from '@/shared/lib';
import type { LocalNotification } from '@/shared/services';

/** A conversation has one notification, which shows its newest message. */
function getNotificationId(conversationId: string): string {
  return `conversation:${conversationId}`;
}

function buildNotification(conversation: LocalConversation, message: Message): LocalNotification {
  const preview = getMessagePreview(message);
  return {
    id: getNotificationId(conversation.id),
    channel: 'chat',
    title: getConversationTitle(conversation),
    body: conversation.type === 'group' ? `${isolateText(message.sender.displayName)}: ${preview}` : preview,
    target: { refType: 'conversation', refId: conversation.id },
  };
}

function shouldNotify(account: Account, conversation: LocalConversation, message: Message): boolean {
  const isOnScreen =
    getChat(account).openConversationId === conversation.id && isAppVisible(useDeviceStore.getState());
  const isSilenced = conversation.isMuted && !message.mentionUserIds.includes(account.userId);
  // A missed call has a push of its own.
  return (
    !isOnScreen && !isSilenced && message.kind !== 'call' && message.sequence > conversation.readSequence
  );
}

export const messageNotificationModule: AccountModule = {
  start(account) {
    const { store, sync } = getChat(account);
    const notifier = getNotifier(account);
    const notifiedSequences = new Map<string, number>();

    async function notifyOfMessage(message: Message): Promise<void> {
      if (!store.getConversation(message.conversationId)) {
        await sync.pullChanges(message.conversationId);
      }
      const conversation = store.getConversation(message.conversationId);
      if (conversation && shouldNotify(account, conversation, message)) {
        notifiedSequences.set(conversation.id, message.sequence);
        await notifier.show(buildNotification(conversation, message));
      }
    }

    const unsubscribers = [
      account.socket.subscribe('message.new', ({ message }) => {
        if (message.senderId !== account.userId) {
          void notifyOfMessage(message);
        } else if (message.kind !== 'call' && isAppVisible(useDeviceStore.getState())) {
          // Someone who has just written expects an answer, so the question makes sense now.
          void notifier.requestPermission();
        }
      }),
      store.subscribe(({ conversation, messages = [] }) => {
        const sequence = notifiedSequences.get(conversation.id) ?? Infinity;
        const isDeleted = messages.some(message => message.sequence === sequence && message.deleted);
        if (isDeleted || conversation.readSequence >= sequence) {
          notifiedSequences.delete(conversation.id);
          void notifier.cancel(getNotificationId(conversation.id));
        }
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
};
