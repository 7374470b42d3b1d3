export { callingModule, useCallManager, useCurrentCall } from './call-manager';
export type { CallOutcome, CallSession, CallSubject } from './call-session';
export { CallButtons } from './CallButtons';
export { CallStatus } from './CallStatus';
export { describeOutcome, getSubjectTitle } from './descriptions';
