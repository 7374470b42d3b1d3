export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type SqlValue = string | number | null;

export type SqliteConnection = {
  execute: (sql: string, parameters: SqlValue[]) => unknown[];
  close: () => void;
};

export type Sqlite = {
  openDatabase: (encryptionKey: string) => Promise<SqliteConnection>;
  deleteDatabase: () => Promise<void>;
};

export type SocketHandlers = {
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: () => void;
};

export type SocketTransport = { send: (data: string) => void; close: () => void };

export type HapticKind = 'light' | 'medium' | 'success';

export type PlatformServices = {
  serverUrl: string;
  device: { name: string; locale: string };
  /** The keychain: the session and the database key. */
  secureStorage: KeyValueStorage;
  /** Unencrypted: settings and the timer. */
  plainStorage: KeyValueStorage;
  sqlite: Sqlite;
  openSocket: (url: string, handlers: SocketHandlers) => SocketTransport;
  connectivity: { subscribe: (listener: (isOnline: boolean) => void) => () => void };
  haptics: { trigger: (kind: HapticKind) => void };
  clipboard: { setText: (text: string) => void };
  crashReporter: { reportError: (error: unknown) => void };
};
