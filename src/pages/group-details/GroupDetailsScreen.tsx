import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversation, useConversationMembers } from '@/entities/chat';
import type { Conversation } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, QueryList, Screen, ScreenHeader } from '@/shared/ui';
import { GroupOverview } from './GroupOverview';
import { MemberRow } from './MemberRow';

function GroupDetails({ group }: { group: Conversation }): ReactElement {
  const query = useConversationMembers(group.id);
  return (
    <QueryList
      query={query}
      items={query.data ?? []}
      keyExtractor={member => member.id}
      renderItem={({ item }) => <MemberRow group={group} member={item} />}
      ListHeaderComponent={<GroupOverview group={group} />}
      empty={null}
    />
  );
}

export function GroupDetailsScreen({ route, navigation }: ScreenProps<'GroupDetails'>): ReactElement {
  const { t } = useTranslation();
  const group = useConversation(route.params.conversationId);
  return (
    <Screen header={<ScreenHeader title={t('chat.groupDetails')} />}>
      {group ? (
        <GroupDetails group={group} />
      ) : (
        <EmptyState
          illustration="interface-essential-lock"
          title={t('media.group.goneTitle')}
          message={t('media.group.goneMessage')}
          action={{ label: t('media.backToChats'), onPress: navigation.popToTop }}
        />
      )}
    </Screen>
  );
}
