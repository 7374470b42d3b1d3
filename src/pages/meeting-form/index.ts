export { MeetingFormScreen } from './MeetingFormScreen';
export { MeetingInviteesScreen } from './MeetingInviteesScreen';
