import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '@/entities/chat';
import { getConversation, getErrorCode, unwrapData } from '@/shared/api';
import { EmptyState, ErrorState, Screen, ScreenHeader, SkeletonRows } from '@/shared/ui';

type MissingConversationProps = { conversationId: string; onClose: () => void };

/** A notification or a link can name a conversation that is not stored yet, or that the user has left. */
export function MissingConversation({ conversationId, onClose }: MissingConversationProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useChat();
  const { error, refetch } = useQuery({
    queryKey: ['missing-conversation', conversationId],
    async queryFn() {
      await sync.receiveSnapshot(
        await unwrapData(getConversation({ path: { conversation_id: conversationId } })),
      );
      return null;
    },
    staleTime: 0,
    meta: { isTransient: true },
  });

  function renderContent(): ReactElement {
    if (!error) {
      return <SkeletonRows />;
    }
    return getErrorCode(error) === 'not_found' ? (
      <EmptyState
        illustration="interface-essential-message"
        title={t('chat.missing.title')}
        message={t('chat.missing.message')}
        action={{ label: t('media.backToChats'), onPress: onClose }}
      />
    ) : (
      <ErrorState error={error} onRetry={refetch} />
    );
  }

  return <Screen header={<ScreenHeader title={t('common.segments.chats')} />}>{renderContent()}</Screen>;
}
