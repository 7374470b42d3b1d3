import { z } from 'zod';
import { zMeetingInput, type MeetingDetails, type UserSummary } from '@/shared/api';
import { MINUTE_MS } from '@/shared/lib';
import { convertToInstant, convertToWallTime } from './zoned-time';

const SLOT_MS = 30 * MINUTE_MS;

export const zMeetingForm = z.object({
  title: z.string().trim().pipe(zMeetingInput.shape.title),
  agenda: zMeetingInput.shape.agenda.unwrap().unwrap(),
  reminderMin: z.number(),
  day: z.string(),
  time: z.string(),
  durationMin: z.number(),
  invitees: z.custom<UserSummary[]>(),
});

export type MeetingFormValues = z.infer<typeof zMeetingForm>;
export type Slot = { startAt: string; endAt: string; participantIds: string[] };

/** A new meeting starts at the next half hour. */
export function buildInitialValues(meeting: MeetingDetails | undefined, timeZone: string): MeetingFormValues {
  const startMs = meeting ? Date.parse(meeting.startAt) : Math.ceil(Date.now() / SLOT_MS) * SLOT_MS;
  return {
    ...convertToWallTime(startMs, timeZone),
    title: meeting?.title ?? '',
    agenda: meeting?.agenda ?? '',
    reminderMin: meeting?.reminderMin ?? 10,
    durationMin: (meeting ? Date.parse(meeting.endAt) - startMs : SLOT_MS) / MINUTE_MS,
    invitees: meeting?.attendees.filter(attendee => attendee.id !== meeting.organizerId) ?? [],
  };
}

export function buildSlot(
  { day, time, durationMin, invitees }: Pick<MeetingFormValues, 'day' | 'time' | 'durationMin' | 'invitees'>,
  timeZone: string,
): Slot {
  const startMs = convertToInstant({ day, time }, timeZone);
  return {
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + durationMin * MINUTE_MS).toISOString(),
    participantIds: invitees.map(invitee => invitee.id),
  };
}
