import { create } from 'zustand';

type DeviceState = { isOnline: boolean; isForeground: boolean; isLocked: boolean };

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: true,
  isLocked: false,
}));

/** Whether the user can see the app's content. */
export function isAppVisible(state: DeviceState): boolean {
  return state.isForeground && !state.isLocked;
}

export function useIsOnline(): boolean {
  return useDeviceStore(state => state.isOnline);
}
