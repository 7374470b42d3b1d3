import type { PushChannel } from '@/shared/services';
import type { RealtimeSocket } from './socket';

/** Pushes arrive only while the socket is connected, so not in a closed or suspended app. */
export function createSocketPushChannel(socket: RealtimeSocket): PushChannel {
  return { subscribe: listener => socket.subscribe('push', listener) };
}
