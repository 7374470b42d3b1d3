export type MediaRoutes = {
  MessageSearch: { conversationId?: string } | undefined;
  Starred: undefined;
  GroupDetails: { conversationId: string };
  Colleague: { userId: string };
};
