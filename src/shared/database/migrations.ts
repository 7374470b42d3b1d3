/** One list of statements per schema version. A released version is never edited: append the next one. */
export const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE conversations (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
    `CREATE TABLE messages (
      conversation_id TEXT NOT NULL,
      sequence INTEGER NOT NULL,
      version INTEGER NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (conversation_id, sequence)
    )`,
    'CREATE TABLE drafts (conversation_id TEXT PRIMARY KEY, text TEXT NOT NULL)',
    'CREATE TABLE outbox (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, json TEXT NOT NULL)',
  ],
];
