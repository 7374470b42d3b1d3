import { TurboModuleRegistry } from 'react-native';
import type { PlatformServices } from '@/shared/services';

/** An error's message can quote user text, so a report keeps only the type and the stack frames. */
function redactError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error();
  const redactedError = new Error(source.name);
  redactedError.stack = source.stack?.replace(source.message, '');
  return redactedError;
}

export const crashReporter: PlatformServices['crashReporter'] = {
  async reportError(error) {
    // Firebase is linked only when the organization's configuration file is present.
    if (TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
      const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
      recordError(getCrashlytics(), redactError(error));
    }
  },
};
