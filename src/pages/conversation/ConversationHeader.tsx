import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/entities/account';
import {
  ConversationAvatar,
  getConversationTitle,
  useChat,
  useConversation,
  useTypist,
  type LocalConversation,
} from '@/entities/chat';
import { getFirstName } from '@/entities/user';
import { CallButtons } from '@/features/calling';
import { useConversationMenu } from '@/features/conversation-preferences';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, ScreenHeader } from '@/shared/ui';

/** On a narrower screen, the avatar would leave the title only a few letters. */
const MIN_WIDTH_FOR_AVATAR = 360;

type HeaderConversation = Pick<
  LocalConversation,
  'id' | 'title' | 'peer' | 'memberIds' | 'memberCount' | 'isPinned' | 'isMuted'
>;

/** Leaves out what each message and receipt changes. */
function selectHeaderFields(conversation: LocalConversation): HeaderConversation {
  const { id, title, peer, memberIds, memberCount, isPinned, isMuted } = conversation;
  return { id, title, peer, memberIds, memberCount, isPinned, isMuted };
}

function useSubtitle({ id, peer, memberIds, memberCount }: HeaderConversation): string {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { userId } = useAccount();
  const typist = useTypist(id);
  const onlineCount = useStore(
    useChat().presence.online,
    online => memberIds.filter(memberId => memberId !== userId && online[memberId]).length,
  );
  if (typist) {
    return peer ? t('chat.typing') : t('chat.userTyping', { name: getFirstName(typist.displayName) });
  }
  if (peer) {
    return onlineCount > 0 ? t('chat.online') : peer.title;
  }
  return joinParts(
    t('chat.memberCount', { count: memberCount }),
    onlineCount > 0 && t('chat.onlineCount', { count: onlineCount }),
  );
}

function StoredConversationHeader({ conversation }: { conversation: HeaderConversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showConversationMenu = useConversationMenu();
  const showsAvatar = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR;
  const { id: conversationId, peer } = conversation;
  const openSearch = (): void => navigation.navigate('MessageSearch', { conversationId });
  const openDetails = (): void =>
    peer
      ? navigation.navigate('Colleague', { userId: peer.id })
      : navigation.navigate('GroupDetails', { conversationId });
  const openMenu = (): void =>
    showConversationMenu(conversation, [
      { icon: 'search', label: t('chat.searchInChat'), onPress: openSearch },
      {
        icon: peer ? 'user' : 'users',
        label: t(peer ? 'chat.viewProfile' : 'chat.groupDetails'),
        onPress: openDetails,
      },
    ]);
  return (
    <ScreenHeader
      title={getConversationTitle(conversation)}
      subtitle={useSubtitle(conversation)}
      leading={showsAvatar && <ConversationAvatar conversation={conversation} size={34} />}
      onPressTitle={openDetails}
      actions={
        <>
          {peer ? (
            <CallButtons peer={peer} />
          ) : (
            <IconButton icon="search" label={t('chat.searchInChat')} onPress={openSearch} />
          )}
          <IconButton icon="more-vertical" label={t('chat.options')} onPress={openMenu} />
        </>
      }
    />
  );
}

export function ConversationHeader({ conversationId }: { conversationId: string }): ReactElement | null {
  const conversation = useConversation(conversationId, stored => stored && selectHeaderFields(stored));
  return conversation ? <StoredConversationHeader conversation={conversation} /> : null;
}
