export { Avatar } from './Avatar';
export { getFirstName } from './first-name';
export { useColleagueSearch } from './queries';
