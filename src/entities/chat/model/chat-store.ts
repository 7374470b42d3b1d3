import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { Message } from '@/shared/api';
import type { Database } from '@/shared/database';
import type { ChatFiles } from './chat-files';
import type { LocalConversation } from './conversation';

export type ConversationUpdate = {
  conversation: LocalConversation;
  messages?: Message[];
  /** Deletes the stored messages first, because the cursor skips changes to them. */
  isReset?: boolean;
};

type Conversations = Record<string, LocalConversation>;
type JsonRow = { json: string };

/** Conversations and messages in SQLite. Conversations are mirrored in memory for the list. */
export class ChatStore {
  readonly conversations: StoreApi<Conversations>;
  private readonly listeners = new Set<(update: ConversationUpdate) => void>();

  constructor(
    private readonly database: Database,
    private readonly files: ChatFiles,
  ) {
    const rows = database.execute<JsonRow & { id: string }>('SELECT id, json FROM conversations');
    this.conversations = createStore(() =>
      Object.fromEntries(rows.map(row => [row.id, JSON.parse(row.json)])),
    );
  }

  getConversation(conversationId: string): LocalConversation | undefined {
    return this.conversations.getState()[conversationId];
  }

  listConversations(): LocalConversation[] {
    return Object.values(this.conversations.getState());
  }

  /** The stored messages between two sequences, inclusive and oldest first. Some can be missing. */
  readMessages(conversationId: string, firstSequence: number, lastSequence: number): Message[] {
    return this.database
      .execute<JsonRow>(
        'SELECT json FROM messages WHERE conversation_id = ? AND sequence BETWEEN ? AND ? ORDER BY sequence',
        conversationId,
        firstSequence,
        lastSequence,
      )
      .map(row => JSON.parse(row.json));
  }

  /** Saves rows and cursors in one transaction. A conversation that did not change keeps its identity. */
  saveUpdates(updates: ConversationUpdate[]): void {
    const changedConversations: Conversations = {};
    this.database.runTransaction(() => {
      for (const update of updates) {
        const previous = this.getConversation(update.conversation.id);
        const conversation = replaceEqualDeep(previous, update.conversation);
        if (conversation !== previous) {
          changedConversations[conversation.id] = conversation;
          this.database.execute(
            'INSERT OR REPLACE INTO conversations VALUES (?, ?)',
            conversation.id,
            JSON.stringify(conversation),
          );
        }
        this.writeMessages(update);
      }
    });
    if (Object.keys(changedConversations).length > 0) {
      this.conversations.setState(changedConversations);
    }
    updates.forEach(update => this.listeners.forEach(listener => listener(update)));
  }

  updateConversation(
    conversationId: string,
    change: (conversation: LocalConversation) => LocalConversation,
  ): void {
    const conversation = this.getConversation(conversationId);
    if (conversation) {
      this.saveUpdates([{ conversation: change(conversation) }]);
    }
  }

  eraseConversation(conversationId: string): void {
    this.database.runTransaction(() => {
      this.database.execute('DELETE FROM conversations WHERE id = ?', conversationId);
      this.deleteMessages(conversationId);
      this.database.execute('DELETE FROM drafts WHERE conversation_id = ?', conversationId);
    });
    const conversations = { ...this.conversations.getState() };
    delete conversations[conversationId];
    this.conversations.setState(conversations, true);
  }

  subscribe(listener: (update: ConversationUpdate) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private deleteMessages(conversationId: string): void {
    this.deleteDownloads(conversationId, 1, Number.MAX_SAFE_INTEGER);
    this.database.execute('DELETE FROM messages WHERE conversation_id = ?', conversationId);
  }

  private deleteDownloads(conversationId: string, firstSequence: number, lastSequence: number): void {
    const rows = this.database.execute<{ attachment: string }>(
      `SELECT json_extract(json, '$.attachment') AS attachment FROM messages
      WHERE conversation_id = ? AND sequence BETWEEN ? AND ? AND attachment IS NOT NULL`,
      conversationId,
      firstSequence,
      lastSequence,
    );
    rows.forEach(row => this.files.deleteDownloads(JSON.parse(row.attachment)));
  }

  private writeMessages({ conversation, messages = [], isReset }: ConversationUpdate): void {
    if (isReset) {
      this.deleteMessages(conversation.id);
    }
    for (const message of messages) {
      if (message.deleted) {
        this.deleteDownloads(conversation.id, message.sequence, message.sequence);
      }
      this.database.execute(
        `INSERT INTO messages VALUES (?, ?, ?, ?) ON CONFLICT (conversation_id, sequence)
        DO UPDATE SET version = excluded.version, json = excluded.json WHERE excluded.version > version`,
        conversation.id,
        message.sequence,
        message.version,
        JSON.stringify(message),
      );
    }
  }
}
