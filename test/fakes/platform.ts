import initSqlJs from 'sql.js';
import { executeWithSqlJs } from '../../dev/sql-js-connection';
import { FakeApi, SERVER_URL } from './api';
import { FakeSocketServer } from './socket-server';

function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/** Real SQLite in memory. It outlives `close`, as a file does. */
function createFakeSqlite() {
  let database = null;
  return {
    async openDatabase() {
      database ??= new (await initSqlJs()).Database();
      const openedDatabase = database;
      return { execute: (sql, parameters) => executeWithSqlJs(openedDatabase, sql, parameters), close() {} };
    },
    async deleteDatabase() {
      database = null;
    },
  };
}

export function createFakePlatformServices() {
  const socketServer = new FakeSocketServer();
  return {
    api: new FakeApi(),
    socketServer,
    serverUrl: SERVER_URL,
    device: { name: 'Test phone', locale: 'en' },
    secureStorage: createFakeStorage(),
    plainStorage: createFakeStorage(),
    sqlite: createFakeSqlite(),
    openSocket: socketServer.openSocket,
    connectivity: { subscribe: () => () => {} },
    haptics: { trigger: jest.fn() },
    clipboard: { setText: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  };
}
