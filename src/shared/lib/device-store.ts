import { create } from 'zustand';

type DeviceState = { isOnline: boolean; isForeground: boolean; isLocked: boolean; isInCall: boolean };

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: true,
  isLocked: false,
  isInCall: false,
}));

/** Whether the user can see the app's content. */
export function isAppVisible(state: DeviceState): boolean {
  return state.isForeground && !state.isLocked;
}

/** Recording or playing would reconfigure the audio session that a call is using. */
export function isAudioAvailable(state: DeviceState): boolean {
  return isAppVisible(state) && !state.isInCall;
}

export function useIsOnline(): boolean {
  return useDeviceStore(state => state.isOnline);
}
