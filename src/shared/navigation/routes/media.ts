import type { Attachment } from '@/shared/api';

export type MediaRoutes = {
  MessageSearch: { conversationId?: string } | undefined;
  Starred: undefined;
  ImageViewer: { attachment: Attachment };
  GroupDetails: { conversationId: string };
  Colleague: { userId: string };
};
