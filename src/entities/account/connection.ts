import { useDeviceStore } from '@/shared/lib';
import type { AccountModule } from './account';

/** Connects the socket, and skips its backoff when the network or the foreground returns. */
export const connectionModule: AccountModule = {
  start({ socket }) {
    socket.connect();
    const unsubscribe = useDeviceStore.subscribe((device, previous) => {
      if (!device.isOnline) {
        socket.disconnect();
      } else if (!previous.isOnline || (device.isForeground && !previous.isForeground)) {
        socket.connect();
      }
    });
    return () => {
      unsubscribe();
      socket.disconnect();
    };
  },
};
