export { StarredScreen } from './StarredScreen';
