export function buildMessage(sequence, overrides = {}) {
  const senderId = overrides.senderId ?? 'omar';
  const conversationId = overrides.conversationId ?? 'team';
  return {
    id: `${conversationId}-${sequence}`,
    clientMessageId: `client-${conversationId}-${sequence}`,
    conversationId,
    sequence,
    version: sequence,
    senderId,
    sender: { id: senderId, displayName: senderId[0].toUpperCase() + senderId.slice(1) },
    kind: 'text',
    text: `Message ${sequence}`,
    attachmentId: null,
    attachment: null,
    replyTo: null,
    reactions: [],
    mentionUserIds: [],
    call: null,
    isForwarded: false,
    sentAt: new Date().toISOString(),
    editedAt: null,
    deleted: false,
    status: 'sent',
    readBy: [],
    ...overrides,
  };
}
