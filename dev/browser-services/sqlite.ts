import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { Sqlite } from '@/shared/services';
import { executeWithSqlJs } from '../sql-js-connection';

const CACHE_NAME = 'sqlite';
const FILE_URL = '/account.sqlite';
const SAVE_DELAY_MS = 50;

/** sql.js in memory, unencrypted, and saved to the browser's cache storage shortly after each write. */
export const browserSqlite: Sqlite = {
  async openDatabase() {
    const [sqlJs, cache] = await Promise.all([
      initSqlJs({ locateFile: () => wasmUrl }),
      caches.open(CACHE_NAME),
    ]);
    const savedFile = await cache.match(FILE_URL);
    const database = new sqlJs.Database(savedFile && new Uint8Array(await savedFile.arrayBuffer()));
    let saveTimer: ReturnType<typeof setTimeout> | undefined;

    function saveFile(): void {
      saveTimer = undefined;
      void cache.put(FILE_URL, new Response(database.export().slice()));
    }

    return {
      execute(sql, parameters) {
        if (!sql.trimStart().startsWith('SELECT')) {
          saveTimer ??= setTimeout(saveFile, SAVE_DELAY_MS);
        }
        return executeWithSqlJs(database, sql, parameters);
      },
      close() {
        clearTimeout(saveTimer);
        saveFile();
        database.close();
      },
    };
  },

  async deleteDatabase() {
    await caches.delete(CACHE_NAME);
  },
};
