export { TeamTimesheetsScreen } from './TeamTimesheetsScreen';
