import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/entities/account';
import { Avatar } from '@/entities/user';
import { removeConversationMember, type Conversation, type ConversationMember } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Chip, confirmAction, ListRow, showMenu } from '@/shared/ui';
import { useGroupMutation } from './use-group-mutation';

type MemberRowProps = { group: Conversation; member: ConversationMember };

export function MemberRow({ group, member }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const removal = useGroupMutation(group.id, (path, memberId: string) =>
    removeConversationMember({ path: { ...path, user_id: memberId } }),
  );
  const canRemove = group.ownerId === userId && member.id !== userId;

  function openProfile(): void {
    navigation.push('Colleague', { userId: member.id });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('media.group.removeTitle', { name: member.displayName }),
      message: t('media.group.removeMessage'),
      confirmLabel: t('media.group.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(member.id);
    }
  }

  function showActions(): void {
    showMenu(
      [
        { label: t('chat.viewProfile'), icon: 'user', onPress: openProfile },
        { label: t('media.group.remove'), icon: 'close', isDestructive: true, onPress: confirmRemoval },
      ],
      member.displayName,
    );
  }

  return (
    <ListRow
      title={member.id === userId ? t('common.you') : member.displayName}
      subtitle={member.isDisabled ? t('media.colleague.disabled') : member.title}
      leading={<Avatar user={member} isOnline={member.isOnline} />}
      trailing={member.id === group.ownerId && <Chip label={t('media.group.owner')} />}
      disabled={removal.isPending}
      onPress={canRemove ? showActions : openProfile}
    />
  );
}
