export { useConversationMenu } from './use-conversation-menu';
