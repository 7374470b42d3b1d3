import initSqlJs from 'sql.js';
import WebSocket from 'ws';
import { Chat } from '@/entities/chat/model/chat';
import {
  configureApiClient,
  getProfile,
  RealtimeSocket,
  SessionManager,
  signIn,
  unwrapData,
} from '@/shared/api';
import { createClient } from '@/shared/api/generated/client';
import { Database } from '@/shared/database';
import logins from '../../dev/logins.json';
import { executeWithSqlJs } from '../../dev/sql-js-connection';

/** The app's own session, socket, store, synchronization and outbox, without its screens. */
export async function startChatClient(username, port) {
  const serverUrl = `http://127.0.0.1:${port}`;
  const apiClient = createClient({ throwOnError: true });
  const session = new SessionManager(apiClient, { setItem: async () => {} }, code => {
    throw new Error(`Session of ${username} ended with ${code}`);
  });
  configureApiClient(apiClient, serverUrl, session);
  await session.save(
    await unwrapData(signIn({ client: apiClient, body: { username, password: logins[0].password } })),
  );
  const { id: userId } = await unwrapData(getProfile({ client: apiClient }));

  let webSocket;
  function openSocket(url, { onOpen, onMessage, onClose }) {
    webSocket = new WebSocket(url).on('open', onOpen).on('message', onMessage).on('close', onClose);
    // A `close` event follows every error.
    return webSocket.on('error', () => {});
  }

  const sqlite = new (await initSqlJs()).Database();
  const database = new Database({ execute: (sql, parameters) => executeWithSqlJs(sqlite, sql, parameters) });
  const socket = new RealtimeSocket({ serverUrl, openSocket }, session);
  const chat = new Chat({ userId, database, socket, apiClient }, { deleteDownloads() {} });
  const stopChat = chat.start();
  socket.connect();
  return {
    userId,
    apiClient,
    chat,
    dropSocket: () => webSocket.terminate(),
    stop() {
      stopChat();
      socket.disconnect();
    },
  };
}
