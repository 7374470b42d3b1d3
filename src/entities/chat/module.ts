import { createAccountStore, type AccountModule } from '@/entities/account';
import { Chat } from './model/chat';
import { createChatFiles } from './model/chat-files';
import { followMemberEvents } from './queries';

export const getChat = createAccountStore(account => new Chat(account, createChatFiles(account)));

export const chatModule: AccountModule = {
  start(account) {
    const stopChat = getChat(account).start();
    const stopFollowingMembers = followMemberEvents(account);
    return () => {
      stopChat();
      stopFollowingMembers();
    };
  },
  countUnsent: account =>
    getChat(account)
      .outbox.store.listItems()
      .filter(({ status }) => status !== 'sent').length,
};
