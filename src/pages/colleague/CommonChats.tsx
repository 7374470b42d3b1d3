import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationTitle, useConversations } from '@/entities/chat';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, ListRow, SectionLabel, Tile } from '@/shared/ui';

export function CommonChats({ colleagueId }: { colleagueId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const conversations = useConversations().filter(({ memberIds }) => memberIds.includes(colleagueId));
  const directChat = conversations.find(({ type }) => type === 'direct');
  if (conversations.length === 0) {
    return null;
  }
  const chevron = <Icon name="chevron-right" color="textSecondary" />;
  return (
    <>
      <SectionLabel>{t('media.colleague.together')}</SectionLabel>
      {directChat && (
        <ListRow
          leading={<Tile icon="image" />}
          title={t('media.shared.title')}
          trailing={chevron}
          onPress={() => navigation.push('SharedMedia', { conversationId: directChat.id })}
        />
      )}
      {conversations
        .filter(({ type }) => type === 'group')
        .map(group => (
          <ListRow
            key={group.id}
            leading={<Tile icon="users" />}
            title={getConversationTitle(group)}
            subtitle={t('chat.memberCount', { count: group.memberCount })}
            trailing={chevron}
            onPress={() => navigation.popTo('Conversation', { conversationId: group.id })}
          />
        ))}
    </>
  );
}
