import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationMembers } from '@/entities/chat';
import { Avatar } from '@/entities/user';
import type { ConversationMember, Message } from '@/shared/api';
import { ListRow, QueryView, SectionLabel, Sheet } from '@/shared/ui';
import { useViewState, useViewStore } from './view-state';

function MemberSection({
  label,
  members,
}: {
  label: string;
  members: ConversationMember[];
}): ReactElement | null {
  if (members.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      {members.map(member => (
        <ListRow
          key={member.id}
          title={member.displayName}
          subtitle={member.title}
          leading={<Avatar user={member} />}
        />
      ))}
    </>
  );
}

function Readers({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const query = useConversationMembers(message.conversationId, members =>
    members.filter(({ id }) => id !== message.senderId),
  );
  return (
    <QueryView query={query}>
      {members => (
        <>
          <MemberSection
            label={t('chat.readers.read')}
            members={members.filter(member => member.readSequence >= message.sequence)}
          />
          <MemberSection
            label={t('chat.readers.unread')}
            members={members.filter(member => member.readSequence < message.sequence)}
          />
        </>
      )}
    </QueryView>
  );
}

export function ReadersSheet(): ReactElement | null {
  const { t } = useTranslation();
  const viewStore = useViewStore();
  const message = useViewState(state => state.readersTarget);
  return message ? (
    <Sheet title={t('chat.readers.title')} onClose={() => viewStore.setState({ readersTarget: undefined })}>
      <Readers message={message} />
    </Sheet>
  ) : null;
}
