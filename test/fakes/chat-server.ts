import { buildMessage } from '../factories/chat';
import { buildColleague } from '../factories/users';

const PAGE_SIZE = 50;
const CHANGES_PAGE_SIZE = 200;

/** One conversation on the server, as sara sees it. Each change returns its event, and publishes nothing. */
class FakeConversation {
  messages = [];
  version = 0;
  readSequence = 0;
  othersReadSequence = 0;

  constructor(id, overrides) {
    this.id = id;
    this.overrides = overrides;
  }

  addMessage(overrides = {}) {
    const message = buildMessage(this.messages.length + 1, {
      conversationId: this.id,
      version: ++this.version,
      ...overrides,
    });
    this.messages.push(message);
    return { type: 'message.new', message };
  }

  addMessages(count, overrides) {
    return Array.from({ length: count }, () => this.addMessage(overrides));
  }

  changeMessage(sequence, changes) {
    const message = { ...this.messages[sequence - 1], ...changes, version: ++this.version };
    this.messages[sequence - 1] = message;
    return { type: message.deleted ? 'message.deleted' : 'message.updated', message };
  }

  markRead(userId, sequence) {
    const field = userId === 'sara' ? 'readSequence' : 'othersReadSequence';
    this[field] = Math.max(this[field], sequence);
    return {
      type: 'receipt',
      conversationId: this.id,
      userId,
      deliveredSequence: this[field],
      readSequence: this[field],
    };
  }

  getSnapshot() {
    const unreadMessages = this.messages
      .slice(this.readSequence)
      .filter(message => message.senderId !== 'sara' && !message.deleted);
    return {
      id: this.id,
      type: 'group',
      title: this.id[0].toUpperCase() + this.id.slice(1),
      ownerId: 'sara',
      memberIds: ['sara', 'omar'],
      memberCount: 2,
      peer: null,
      version: this.version,
      lastSequence: this.messages.length,
      lastMessage: this.messages.at(-1) ?? null,
      lastMessageAt: this.messages.at(-1)?.sentAt ?? '2027-01-01T00:00:00Z',
      unreadCount: unreadMessages.length,
      hasUnreadMention: unreadMessages.some(message => message.mentionUserIds.includes('sara')),
      readSequence: this.readSequence,
      othersDeliveredSequence: this.othersReadSequence,
      othersReadSequence: this.othersReadSequence,
      isMuted: false,
      isPinned: false,
      ...this.overrides,
    };
  }

  listChanges(afterVersion) {
    const changes = this.messages
      .filter(({ version }) => version > afterVersion)
      .sort((left, right) => left.version - right.version);
    const items = changes.slice(0, CHANGES_PAGE_SIZE);
    const hasMore = changes.length > items.length;
    return {
      conversation: this.getSnapshot(),
      items,
      hasMore,
      version: hasMore ? items.at(-1).version : this.version,
    };
  }
}

/** The chat routes and frames, over the fake API and socket server of `services`. */
export class FakeChatServer {
  conversations = new Map();

  constructor({ api, socketServer }) {
    this.api = api;
    this.socketServer = socketServer;
    const listSnapshots = () => ({
      items: [...this.conversations.values()].map(conversation => conversation.getSnapshot()),
    });
    api.on('GET /conversations', listSnapshots).on('GET /conversations/versions', listSnapshots);
    socketServer.on('message.send', frame => socketServer.emit(this.storeSentMessage(frame)));
  }

  addConversation(id = 'team', overrides = {}) {
    const conversation = new FakeConversation(id, overrides);
    this.conversations.set(id, conversation);
    const listMembers = () => [
      buildColleague('sara'),
      buildColleague('omar', { readSequence: conversation.othersReadSequence, deliveredSequence: 0 }),
    ];
    this.api
      .on(`GET /conversations/${id}/changes`, ({ query }) =>
        conversation.listChanges(Number(query.afterVersion)),
      )
      .on(`GET /conversations/${id}/messages`, ({ query }) => ({
        items: conversation.messages
          .slice(0, query.before - 1)
          .slice(-PAGE_SIZE)
          .reverse(),
      }))
      .on(`GET /conversations/${id}/members`, () => ({ items: listMembers() }))
      .on(`GET /conversations/${id}/stars`, { items: [] });
    return conversation;
  }

  /** Idempotent on `clientMessageId`, like the real server. */
  storeSentMessage({ conversationId, clientMessageId, kind, text }) {
    const conversation = this.conversations.get(conversationId);
    const message = conversation.messages.find(stored => stored.clientMessageId === clientMessageId);
    return message
      ? { type: 'message.new', message }
      : conversation.addMessage({ senderId: 'sara', clientMessageId, kind, text });
  }
}
