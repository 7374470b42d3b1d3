import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useChat } from '@/entities/chat';
import { removeConversationMember, updateConversationPreferences, type Conversation } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { confirmAction, Icon, ListRow, SectionLabel, SwitchRow, Text, Tile } from '@/shared/ui';
import { useGroupMutation } from './use-group-mutation';

/** Everything above the members, so that Leave is in reach in a group of a thousand. */
export function GroupOverview({ group }: { group: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const chat = useChat();
  const navigation = useAppNavigation();
  const params = { conversationId: group.id };
  const mute = useGroupMutation(group.id, (path, isMuted: boolean) =>
    updateConversationPreferences({ path, body: { isMuted } }),
  );
  const leave = useMutation({
    mutationFn: () => removeConversationMember({ path: { conversation_id: group.id, user_id: userId } }),
    onSuccess() {
      navigation.popToTop();
      chat.store.eraseConversation(group.id);
    },
  });

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('media.group.leaveTitle', { title: group.title }),
      message: t('media.group.leaveMessage'),
      confirmLabel: t('media.group.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leave.mutate();
    }
  }

  const chevron = <Icon name="chevron-right" color="textSecondary" />;
  return (
    <View>
      <View style={styles.identity}>
        <Tile icon="users" size={80} />
        <Text variant="heading" align="center" style={styles.title}>
          {group.title}
        </Text>
        <Text variant="secondary">{t('chat.memberCount', { count: group.memberCount })}</Text>
      </View>
      <ListRow
        icon="image"
        title={t('media.shared.title')}
        trailing={chevron}
        onPress={() => navigation.navigate('SharedMedia', params)}
      />
      <ListRow
        icon="pencil"
        title={t('media.group.rename')}
        trailing={chevron}
        onPress={() => navigation.navigate('RenameGroup', params)}
      />
      <SwitchRow
        icon="bell-off"
        title={t('media.group.mute')}
        value={mute.isPending ? mute.variables : group.isMuted}
        onChange={mute.mutate}
      />
      <ListRow
        icon="logout"
        title={t('media.group.leave')}
        isDanger
        disabled={leave.isPending}
        onPress={confirmLeaving}
      />
      <SectionLabel>{t('media.group.members')}</SectionLabel>
      <ListRow
        leading={<Tile icon="plus" />}
        title={t('media.group.addMembers')}
        onPress={() => navigation.navigate('AddMembers', params)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingHorizontal: GUTTER, paddingBottom: 16 },
  title: { marginTop: 12 },
});
