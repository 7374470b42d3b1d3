export { Avatar } from './Avatar';
export { useColleagueSearch } from './queries';
