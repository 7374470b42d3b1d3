export { TimeEntryScreen } from './TimeEntryScreen';
