import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationAvatar, getConversationTitle, useConversation, useStarMutation } from '@/entities/chat';
import { MessageResultRow, useStarredMessages } from '@/entities/message-results';
import { getPageItems, type StarredMessage } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, IconButton, QueryList, Screen, ScreenHeader } from '@/shared/ui';

function StarredRow({ message }: { message: StarredMessage }): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(message.conversationId);
  // Such a row already has the chat's title as its sender.
  const isFromPeer = conversation?.peer?.id === message.senderId;
  const starMutation = useStarMutation();
  return (
    <MessageResultRow
      message={message}
      caption={conversation && !isFromPeer ? getConversationTitle(conversation) : undefined}
      leading={conversation && <ConversationAvatar conversation={conversation} />}
      trailing={
        <IconButton
          icon="star"
          label={t('chat.actions.unstar')}
          isDisabled={starMutation.isPending}
          onPress={() => starMutation.mutate({ message, isStarred: false })}
        />
      }
    />
  );
}

export function StarredScreen({ navigation }: ScreenProps<'Starred'>): ReactElement {
  const { t } = useTranslation();
  const query = useStarredMessages();
  return (
    <Screen header={<ScreenHeader title={t('media.starred.title')} />}>
      <QueryList
        query={query}
        items={getPageItems(query.data)}
        keyExtractor={message => message.id}
        renderItem={({ item }) => <StarredRow message={item} />}
        empty={
          <EmptyState
            illustration="social-rewards-rating-star-1"
            title={t('media.starred.emptyTitle')}
            message={t('media.starred.emptyMessage')}
            action={{ label: t('media.backToChats'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
