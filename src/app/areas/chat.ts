import { chatModule } from '@/entities/chat';
import { ConversationScreen } from '@/pages/conversation';
import { NewChatScreen } from '@/pages/new-chat';
import { UnreadChatsBadge } from '@/widgets/chat-list';
import type { Area } from './area';

export const chatArea: Area = {
  screens: { Conversation: ConversationScreen, NewChat: NewChatScreen },
  modules: [chatModule],
  tabBadges: { Communication: UnreadChatsBadge },
};
