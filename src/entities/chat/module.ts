import { createAccountStore, type AccountModule } from '@/entities/account';
import { Chat } from './model/chat';
import { createUploader } from './model/uploader';
import { followMemberEvents } from './queries';

export const getChat = createAccountStore(account => new Chat(account, createUploader(account)));

export const chatModule: AccountModule = {
  start(account) {
    const stopChat = getChat(account).start();
    const stopFollowingMembers = followMemberEvents(account);
    return () => {
      stopChat();
      stopFollowingMembers();
    };
  },
  countUnsent: account => getChat(account).outbox.store.listItems().filter(({ status }) => status !== 'sent').length,
};
