import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConversation } from '@/entities/chat';
import { addConversationMembers, type UserSummary } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Screen, ScreenHeader, Text } from '@/shared/ui';
import { PeoplePicker } from '@/widgets/people-picker';
import { useGroupMutation } from './use-group-mutation';

export function AddMembersScreen({ route, navigation }: ScreenProps<'AddMembers'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const [users, setUsers] = useState<UserSummary[]>([]);
  const addition = useGroupMutation(conversationId, (path, memberIds: string[]) =>
    addConversationMembers({ path, body: { memberIds } }),
  );
  return (
    <Screen header={<ScreenHeader title={t('media.group.addMembers')} />}>
      <PeoplePicker selectedUsers={users} onChange={setUsers} excludedIds={conversation?.memberIds} />
      <Text variant="secondary" align="center" style={styles.note}>
        {t('media.group.historyNote')}
      </Text>
      <Button
        label={
          users.length > 0
            ? t('media.group.addSelected', { count: users.length })
            : t('media.group.addMembers')
        }
        isDisabled={users.length === 0}
        isBusy={addition.isPending}
        onPress={() =>
          addition.mutate(
            users.map(({ id }) => id),
            { onSuccess: () => navigation.goBack() },
          )
        }
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: GUTTER, marginVertical: 8 },
  button: { marginHorizontal: GUTTER, marginBottom: 12 },
});
