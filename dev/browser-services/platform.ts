import { openWebSocket, type KeyValueStorage, type PlatformServices } from '@/shared/services';
import { browserSqlite } from './sqlite';

function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
  }
  listener(navigator.onLine);
  return () => controller.abort();
}

export function createBrowserPlatformServices(): PlatformServices {
  return {
    serverUrl: SERVER_URL,
    device: { name: 'Browser preview', locale: navigator.language },
    secureStorage: createStorage('keychain:'),
    plainStorage: createStorage('plain:'),
    sqlite: browserSqlite,
    openSocket: openWebSocket,
    connectivity: { subscribe: subscribeToConnectivity },
    haptics: { trigger: () => undefined },
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
    crashReporter: { reportError },
  };
}
