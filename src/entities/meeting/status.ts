import { useEffect, useState } from 'react';
import { useAccount } from '@/entities/account';
import type { Attendee, MeetingDetails } from '@/shared/api';

export type MeetingStatus = 'upcoming' | 'open' | 'overrunning' | 'ended' | 'cancelled';

/** Follows the server's rule: a meeting that runs past its end stays joinable while its room is occupied. */
function getMeetingStatus(meeting: MeetingDetails, occupantCount: number, now: number): MeetingStatus {
  if (meeting.isCancelled) {
    return 'cancelled';
  }
  if (now < Date.parse(meeting.joinOpensAt)) {
    return 'upcoming';
  }
  if (now < Date.parse(meeting.endAt)) {
    return 'open';
  }
  return occupantCount > 0 ? 'overrunning' : 'ended';
}

/** Re-renders the calling component only when the status changes. */
export function useMeetingStatus(meeting: MeetingDetails, occupantCount: number): MeetingStatus {
  const { socket } = useAccount();
  const [, setObservedStatus] = useState<MeetingStatus>();
  useEffect(() => {
    const timer = setInterval(
      () => setObservedStatus(getMeetingStatus(meeting, occupantCount, socket.getServerTime())),
      1000,
    );
    return () => clearInterval(timer);
  }, [meeting, occupantCount, socket]);
  return getMeetingStatus(meeting, occupantCount, socket.getServerTime());
}

export function getResponse(meeting: MeetingDetails, userId: string): Attendee['response'] {
  return meeting.attendees.find(attendee => attendee.id === userId)?.response ?? 'pending';
}
