import type { Attachment } from '@/shared/api';

export type MediaRoutes = {
  MessageSearch: { conversationId?: string } | undefined;
  Starred: undefined;
  SharedMedia: { conversationId: string };
  RenameGroup: { conversationId: string };
  AddMembers: { conversationId: string };
  ImageViewer: { attachment: Attachment };
  GroupDetails: { conversationId: string };
  Colleague: { userId: string };
};
