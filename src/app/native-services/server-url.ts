// eslint-disable-next-line no-restricted-imports -- app.json is build configuration, outside the layers
import { serverUrl } from '../../../app.json';

export function getServerUrl(): string {
  if (__DEV__) {
    return serverUrl.debug;
  }
  if (!serverUrl.release.startsWith('https://')) {
    throw new Error(`serverUrl.release in app.json must start with https://, but is "${serverUrl.release}"`);
  }
  return serverUrl.release;
}
