export { ActivityBadge } from './ActivityBadge';
export { ActivityScreen } from './ActivityScreen';
