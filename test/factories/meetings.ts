import { buildColleague } from './users';

const MINUTE_MS = 60_000;

/** Sara organizes it, and Omar is invited. `startMs` defaults to an hour from now. */
export function buildMeeting({ startMs = Date.now() + 60 * MINUTE_MS, ...overrides } = {}) {
  const formatTime = offsetMin => new Date(startMs + offsetMin * MINUTE_MS).toISOString();
  return {
    id: 'review',
    title: 'Sprint review',
    agenda: '',
    startAt: formatTime(0),
    endAt: formatTime(30),
    joinOpensAt: formatTime(-10),
    reminderMin: 10,
    organizerId: 'sara',
    attendees: [
      buildColleague('sara', { response: 'accepted' }),
      buildColleague('omar', { response: 'pending' }),
    ],
    isCancelled: false,
    ...overrides,
  };
}

/** Omar is calling Sara. */
export function buildCall({ callerId = 'omar', calleeId = 'sara', ...overrides } = {}) {
  return {
    id: 'call',
    callerId,
    calleeId,
    caller: buildColleague(callerId),
    callee: buildColleague(calleeId),
    media: 'video',
    state: 'ringing',
    endReason: null,
    startedAt: null,
    remainingRingMs: 45_000,
    ...overrides,
  };
}

/** Sara has joined a room in which Omar is muted. */
export function buildRoomSession() {
  const members = ['omar', 'sara'].map((id, joinOrder) => ({
    id,
    joinOrder,
    user: buildColleague(id),
    isMuted: id === 'omar',
    isCameraOn: false,
  }));
  return { participantId: 'sara', room: { name: 'room', version: 2, members } };
}
