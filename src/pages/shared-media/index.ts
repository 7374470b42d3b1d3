export { SharedMediaScreen } from './SharedMediaScreen';
