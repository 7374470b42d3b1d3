import { createStore, type StoreApi } from 'zustand';
import type { PendingAttachment } from '@/entities/attachment';
import type { MessageQuote, MessageSendFrame } from '@/shared/api';
import type { Database } from '@/shared/database';

export type OutgoingMessage = {
  conversationId: string;
  kind: MessageSendFrame['kind'];
  text?: string;
  replyTo?: MessageQuote;
  /** The outbox owns the file from now on, and deletes it when the message leaves the outbox. */
  upload?: PendingAttachment;
  /** Messages with the same `batchId` keep their order, whichever upload finishes first. */
  batchId?: string;
};

export type OutboxItem = OutgoingMessage & {
  /** The `clientMessageId`, which every retry repeats. */
  id: string;
  createdAt: string;
  /** A `sent` item stays until the server's copy of the message is stored. */
  status: 'sending' | 'sent' | 'failed';
  failureCount: number;
  errorCode?: string;
  attachmentId?: string;
};

/** Outgoing messages in SQLite, in the order in which they were written, mirrored in memory. */
export class OutboxStore {
  readonly state: StoreApi<{ items: OutboxItem[] }>;

  constructor(private readonly database: Database) {
    const rows = database.execute<{ json: string }>('SELECT json FROM outbox ORDER BY position');
    this.state = createStore(() => ({ items: rows.map(row => JSON.parse(row.json)) }));
  }

  listItems(): OutboxItem[] {
    return this.state.getState().items;
  }

  getItem(id: string): OutboxItem | undefined {
    return this.listItems().find(item => item.id === id);
  }

  addItem(item: OutboxItem): void {
    this.database.execute('INSERT INTO outbox (id, json) VALUES (?, ?)', item.id, JSON.stringify(item));
    this.state.setState({ items: [...this.listItems(), item] });
  }

  updateItem(id: string, changes: Partial<OutboxItem>): void {
    const previousItem = this.getItem(id);
    if (previousItem) {
      const item = { ...previousItem, ...changes };
      this.database.execute('UPDATE outbox SET json = ? WHERE id = ?', JSON.stringify(item), id);
      this.state.setState({ items: this.listItems().map(other => (other === previousItem ? item : other)) });
    }
  }

  deleteItem(id: string): void {
    this.database.execute('DELETE FROM outbox WHERE id = ?', id);
    this.state.setState({ items: this.listItems().filter(item => item.id !== id) });
  }
}
