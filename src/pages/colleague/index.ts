export { ColleagueScreen } from './ColleagueScreen';
