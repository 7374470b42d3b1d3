import axios, { type AxiosAdapter } from 'axios';
import { useAppearanceStore } from '@/shared/appearance';
import type { Client } from './generated/client';
import type { SessionManager } from './session';

const REQUEST_TIMEOUT_MS = 20_000;

export function configureApiClient(client: Client, serverUrl: string, session: SessionManager): void {
  const refreshUrl = `${serverUrl}/auth/refresh`;

  const sendWithSession: AxiosAdapter = config => {
    const sendRequest = axios.getAdapter(axios.defaults.adapter);
    config.headers.set('Accept-Language', useAppearanceStore.getState().language);
    if (session.accessToken === null || config.url === refreshUrl) {
      return sendRequest(config);
    }
    return session.runAuthorized(accessToken => {
      config.headers.set('Authorization', `Bearer ${accessToken}`);
      return sendRequest(config);
    });
  };

  client.setConfig({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, adapter: sendWithSession });
}
