import { createStore, type StoreApi } from 'zustand';
import type { Database } from '@/shared/database';

export class Drafts {
  readonly texts: StoreApi<Record<string, string>>;

  constructor(private readonly database: Database) {
    const rows = database.execute<{ id: string; text: string }>(
      'SELECT conversation_id AS id, text FROM drafts',
    );
    this.texts = createStore(() => Object.fromEntries(rows.map(({ id, text }) => [id, text])));
  }

  private getText(conversationId: string): string {
    return this.texts.getState()[conversationId] ?? '';
  }

  saveText(conversationId: string, text: string): void {
    if (text !== this.getText(conversationId)) {
      this.database.execute('INSERT OR REPLACE INTO drafts VALUES (?, ?)', conversationId, text);
      this.texts.setState({ [conversationId]: text });
    }
  }
}
