export { NewChatScreen } from './NewChatScreen';
