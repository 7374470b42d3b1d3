export { ChatList } from './ChatList';
export { UnreadChatsBadge } from './UnreadChatsBadge';
