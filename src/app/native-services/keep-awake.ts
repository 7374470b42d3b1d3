import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

type KeepAwakeReason = 'call' | 'recording' | 'playback';

// The library has one flag, so the end of a voice note would otherwise clear it for the call that interrupted it.
const activeReasons = new Set<KeepAwakeReason>();

export function acquireKeepAwake(reason: KeepAwakeReason): void {
  activeReasons.add(reason);
  activateKeepAwake();
}

export function releaseKeepAwake(reason: KeepAwakeReason): void {
  activeReasons.delete(reason);
  if (activeReasons.size === 0) {
    deactivateKeepAwake();
  }
}
