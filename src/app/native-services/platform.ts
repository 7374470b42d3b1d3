import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { openWebSocket, type PlatformServices } from '@/shared/services';
import { crashReporter, redactUncaughtErrors } from './crash-reporter';
import { keychainStorage } from './keychain-storage';
import { getServerUrl } from './server-url';
import { encryptedSqlite } from './sqlite';

const HAPTIC_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
} as const;

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createNativePlatformServices(): PlatformServices {
  if (!__DEV__) {
    redactUncaughtErrors();
  }
  // The default reachability check calls a public host, which an intranet may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl: getServerUrl(),
    device: { name: getDeviceName(), locale: new Intl.DateTimeFormat().resolvedOptions().locale },
    secureStorage: keychainStorage,
    plainStorage: createAsyncStorage('sadu'),
    sqlite: encryptedSqlite,
    openSocket: openWebSocket,
    connectivity: {
      subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    haptics: { trigger: kind => trigger(HAPTIC_TYPES[kind]) },
    clipboard: { setText: text => Clipboard.setString(text) },
    crashReporter,
  };
}
