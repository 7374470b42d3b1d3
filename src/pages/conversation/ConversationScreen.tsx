import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat, useConversation } from '@/entities/chat';
import type { ScreenProps } from '@/shared/navigation';
import { Screen } from '@/shared/ui';
import { Composer } from './composer/Composer';
import { ConversationHeader } from './ConversationHeader';
import { ForwardPicker } from './ForwardPicker';
import { MissingConversation } from './MissingConversation';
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

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, sequence } = route.params;
  const isStored = useConversation(conversationId, Boolean);
  return isStored ? (
    <ConversationView key={conversationId} conversationId={conversationId} sequence={sequence} />
  ) : (
    <MissingConversation conversationId={conversationId} onClose={() => navigation.popToTop()} />
  );
}
