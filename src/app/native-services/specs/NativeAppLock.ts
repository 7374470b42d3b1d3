import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Includes deep sleep, unlike `performance.now`, and ignores changes of the wall clock. */
  getUptimeMs(): number;
  setContentProtected(isProtected: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppLock');
