export { useApproveTimesheet } from './use-approve-timesheet';
