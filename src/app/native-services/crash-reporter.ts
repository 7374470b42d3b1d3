import { TurboModuleRegistry } from 'react-native';
import type { PlatformServices } from '@/shared/services';

const STACK_FRAME = /^\s+at /;

/** An error's message can quote user text, so a report keeps only the type and the stack frames. */
function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const messageLines = new Set(message.split('\n'));
  const frames = stack.split('\n').filter(line => STACK_FRAME.test(line) && !messageLines.has(line));
  const redactedError = new Error(name);
  redactedError.name = name;
  redactedError.stack = [name, ...frames].join('\n');
  return redactedError;
}

/** React Native turns an uncaught error into a native crash, which Crashlytics reports with its message. */
export function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
}

export const crashReporter: PlatformServices['crashReporter'] = {
  async reportError(error) {
    // Firebase is linked only when the organization's configuration file is present.
    if (TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
      const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
      recordError(getCrashlytics(), redactError(error));
      // Loading Crashlytics installs its own global handler, which logs a thrown value that is no Error.
      redactUncaughtErrors();
    }
  },
};
