export {
  useChat,
  useConversation,
  useConversations,
  useDraft,
  useIsUserOnline,
  useOutboxItems,
  useTypist,
} from './hooks';
export { getChat, chatModule } from './module';
export { getConversationTitle, getMessageStatus } from './model/conversation';
export type { LocalConversation } from './model/conversation';
export type { MessageContent } from './model/message-content';
export type { MessageWindow } from './model/message-window';
export type { OutboxItem } from './model/outbox-store';
export { useConversationMembers, useIsStarred, useStarMutation } from './queries';
export { ConversationAvatar } from './ui/ConversationAvatar';
export { getMessagePreview, STATUS_ICONS } from './ui/message-preview';
export { hasLink } from './ui/message-tokens';
export { MessageText } from './ui/MessageText';
