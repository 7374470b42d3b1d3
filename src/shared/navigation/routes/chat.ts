export type ChatRoutes = {
  Conversation: {
    conversationId: string;
    /** Opens at this message instead of the newest. */ sequence?: number;
  };
  NewChat: undefined;
};
