export { TimesheetRejectionScreen } from './TimesheetRejectionScreen';
export { TimesheetReviewScreen } from './TimesheetReviewScreen';
