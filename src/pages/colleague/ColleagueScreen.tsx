import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useChat, useIsUserOnline } from '@/entities/chat';
import { Avatar } from '@/entities/user';
import { CallButtons } from '@/features/calling';
import { createConversation, getColleague, unwrapData, type Colleague } from '@/shared/api';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Card, Chip, QueryView, Screen, ScreenHeader, Text } from '@/shared/ui';
import { CommonChats } from './CommonChats';
import { ContactDetails } from './ContactDetails';

/** An existing chat opens offline too. */
function MessageButton({ colleagueId }: { colleagueId: string }): ReactElement {
  const { t } = useTranslation();
  const { store, sync } = useChat();
  const navigation = useAppNavigation();
  const opening = useMutation({
    async mutationFn() {
      const existingChat = store.listConversations().find(({ peer }) => peer?.id === colleagueId);
      if (existingChat) {
        return existingChat.id;
      }
      const newChat = await unwrapData(
        createConversation({ body: { type: 'direct', memberIds: [colleagueId] } }),
      );
      await sync.receiveSnapshot(newChat);
      return newChat.id;
    },
    onSuccess: conversationId => navigation.popTo('Conversation', { conversationId }),
  });
  return (
    <Button
      isCompact
      icon="message-text"
      label={t('media.colleague.message')}
      isBusy={opening.isPending}
      onPress={opening.mutate}
      style={styles.grow}
    />
  );
}

function ColleagueProfile({ colleague }: { colleague: Colleague }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useAccount().userId === colleague.id;
  const isOnline = useIsUserOnline(colleague.id);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Avatar user={colleague} size={64} isOnline={isOnline} />
          <View style={styles.grow}>
            <Text variant="heading">{colleague.displayName}</Text>
            <Text color="textSecondary">{colleague.title}</Text>
            {isOnline && <Text variant="secondary">{t('chat.online')}</Text>}
          </View>
        </View>
        {colleague.isDisabled && <Chip icon="lock" label={t('media.colleague.disabled')} />}
        {!isSelf && !colleague.isDisabled && (
          <View style={[styles.row, styles.actions]}>
            <MessageButton colleagueId={colleague.id} />
            <CallButtons peer={colleague} variant="outline" />
          </View>
        )}
      </Card>
      <ContactDetails colleague={colleague} />
      {!isSelf && <CommonChats colleagueId={colleague.id} />}
    </>
  );
}

export function ColleagueScreen({ route }: ScreenProps<'Colleague'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useQuery({
    queryKey: ['account', 'colleague', userId],
    queryFn: () => unwrapData(getColleague({ path: { user_id: userId } })),
  });
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('media.colleague.title')} />}>
      <QueryView query={query}>{colleague => <ColleagueProfile colleague={colleague} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  actions: { gap: 8, marginTop: 6 },
  grow: { flex: 1 },
});
