/** One list of statements per schema version. A released version is never edited: append the next one. */
export const MIGRATIONS: string[][] = [
  ['CREATE TABLE key_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)'],
];
