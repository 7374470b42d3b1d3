import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '@/entities/chat';
import { createConversation, unwrapData, type ConversationCreation, type UserSummary } from '@/shared/api';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Screen, ScreenHeader, TextField } from '@/shared/ui';
import { PeoplePicker } from '@/widgets/people-picker';

const MAX_TITLE_LENGTH = 200;

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const { store, sync } = useChat();
  const [users, setUsers] = useState<UserSummary[]>([]);
  const [title, setTitle] = useState('');
  const [isTitleMissing, setIsTitleMissing] = useState(false);
  const isGroup = users.length > 1;
  const allowLeaving = useDiscardGuard(isGroup && title !== '');

  function openConversation(conversationId: string): void {
    allowLeaving();
    navigation.replace('Conversation', { conversationId });
  }

  const creation = useMutation({
    async mutationFn(body: ConversationCreation) {
      const conversation = await unwrapData(createConversation({ body }));
      await sync.receiveSnapshot(conversation);
      return conversation.id;
    },
    onSuccess: openConversation,
  });

  function submit(): void {
    const memberIds = users.map(({ id }) => id);
    const existingChat = store.listConversations().find(({ peer }) => peer?.id === memberIds[0]);
    if (isGroup && !title.trim()) {
      setIsTitleMissing(true);
    } else if (isGroup) {
      creation.mutate({ type: 'group', memberIds, title });
    } else if (existingChat) {
      openConversation(existingChat.id);
    } else {
      creation.mutate({ type: 'direct', memberIds });
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('chat.newChat')} subtitle={t('chat.new.hint')} />}>
      <PeoplePicker selectedUsers={users} onChange={setUsers} />
      {users.length > 0 && (
        <View style={styles.footer}>
          {isGroup && (
            <TextField
              label={t('media.group.name')}
              value={title}
              maxLength={MAX_TITLE_LENGTH}
              onChangeText={setTitle}
              returnKeyType="done"
              error={isTitleMissing && !title.trim() ? t('common.required') : undefined}
            />
          )}
          <Button
            label={t(isGroup ? 'chat.new.createGroup' : 'chat.new.startChat')}
            isBusy={creation.isPending}
            onPress={submit}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
