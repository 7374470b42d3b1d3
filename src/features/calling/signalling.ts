import {
  getErrorCode,
  joinCallRoom,
  joinMeetingRoom,
  leaveRoom,
  sendRoomHeartbeat,
  unwrapData,
  type RealtimeSocket,
} from '@/shared/api';
import type { RoomSignalling } from '@/shared/room';

const HEARTBEAT_REQUEST_TIMEOUT_MS = 5_000;
const ROOM_EVENT_TYPES = ['room.signal', 'room.updated', 'room.removed'] as const;

export function createRoomSignalling(socket: RealtimeSocket): RoomSignalling {
  return {
    join: ({ type, id }, body) =>
      unwrapData(
        type === 'call'
          ? joinCallRoom({ path: { call_id: id }, body })
          : joinMeetingRoom({ path: { meeting_id: id }, body }),
      ),
    async sendHeartbeat(participantId, body) {
      try {
        const path = { participant_id: participantId };
        return await unwrapData(sendRoomHeartbeat({ path, body, timeout: HEARTBEAT_REQUEST_TIMEOUT_MS }));
      } catch (error) {
        if (getErrorCode(error) === 'not_in_room') {
          return null;
        }
        throw error;
      }
    },
    leave(participantId) {
      // If the request is lost, the server removes the participant when its heartbeats stop.
      leaveRoom({ path: { participant_id: participantId } }).catch(() => undefined);
    },
    sendSignal: envelope => socket.send({ type: 'room.signal', envelope }),
    subscribe(listener) {
      const unsubscribers = ROOM_EVENT_TYPES.map(type => socket.subscribe(type, listener));
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
