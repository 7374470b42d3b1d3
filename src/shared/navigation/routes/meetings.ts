import type { MeetingDetails, UserSummary } from '@/shared/api';

export type MeetingsRoutes = {
  Meeting: { meetingId: string };
  /** `meeting` is the one to edit. `invitees` is the result of MeetingInvitees. */
  MeetingForm: { meeting?: MeetingDetails; invitees?: UserSummary[] } | undefined;
  MeetingInvitees: { invitees: UserSummary[] };
  Call: undefined;
};
