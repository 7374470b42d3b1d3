export { CallHost } from './CallHost';
