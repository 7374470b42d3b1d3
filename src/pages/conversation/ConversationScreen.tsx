import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useChat, useConversation } from '@/entities/chat';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, Screen, ScreenHeader, SkeletonRows } from '@/shared/ui';
import { Composer } from './composer/Composer';
import { ConversationHeader } from './ConversationHeader';
import { ForwardPicker } from './ForwardPicker';
import { ReadersSheet } from './ReadersSheet';
import { Timeline } from './timeline/Timeline';
import { createViewStore, ViewContext } from './view-state';

type ConversationViewProps = { conversationId: string; sequence?: number };

function ConversationView({ conversationId, sequence }: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const chat = useChat();
  const viewStore = useMemo(() => createViewStore(sequence), [sequence]);

  useFocusEffect(
    useCallback(() => {
      chat.setOpenConversation(conversationId);
      return () => chat.setOpenConversation(null);
    }, [chat, conversationId]),
  );

  return (
    <ViewContext value={viewStore}>
      <Screen
        header={<ConversationHeader conversationId={conversationId} />}
        offlineMessage={t('chat.offline')}
      >
        <Timeline key={sequence} conversationId={conversationId} />
        <Composer conversationId={conversationId} />
      </Screen>
      <ForwardPicker />
      <ReadersSheet />
    </ViewContext>
  );
}

/** A notification or a link can name a conversation that is not stored yet, or that the user has left. */
function MissingConversation({
  conversationId,
  onClose,
}: {
  conversationId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { sync } = useChat();
  const isSettled = useStore(sync.status, ({ hasListed, error }) => hasListed || error !== null);
  useEffect(() => void sync.pullChanges(conversationId), [sync, conversationId]);
  return (
    <Screen header={<ScreenHeader title={t('common.segments.chats')} />}>
      {isSettled ? (
        <EmptyState
          illustration="interface-essential-message"
          title={t('chat.missing.title')}
          message={t('chat.missing.message')}
          action={{ label: t('chat.missing.action'), onPress: onClose }}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, sequence } = route.params;
  const isStored = useConversation(conversationId, Boolean);
  return isStored ? (
    <ConversationView key={conversationId} conversationId={conversationId} sequence={sequence} />
  ) : (
    <MissingConversation conversationId={conversationId} onClose={() => navigation.popToTop()} />
  );
}
