export { formatTimeRange } from './formatting';
export { useMeeting, useMeetingMutation, useMeetings, useRoomOccupants } from './queries';
export { getResponse, useMeetingStatus } from './status';
export type { MeetingStatus } from './status';
export { useMeetingReminders } from './use-meeting-reminders';
