import type { ReactElement } from 'react';
import { Avatar } from '@/entities/user';
import type { Conversation } from '@/shared/api';
import { Tile } from '@/shared/ui';
import { useIsUserOnline } from '../hooks';

type ConversationAvatarProps = { conversation: Pick<Conversation, 'peer'>; size?: number };

export function ConversationAvatar({ conversation: { peer }, size }: ConversationAvatarProps): ReactElement {
  const isOnline = useIsUserOnline(peer?.id);
  return peer ? <Avatar user={peer} size={size} isOnline={isOnline} /> : <Tile icon="users" size={size} />;
}
