export { callingModule, useCallManager, useCurrentCall, useIsInMeeting } from './call-manager';
export type { CallOutcome, CallSession, CallSubject } from './call-session';
export { CallButtons } from './CallButtons';
export { CallStatus } from './CallStatus';
export { describeOutcome, getSubjectTitle } from './descriptions';
