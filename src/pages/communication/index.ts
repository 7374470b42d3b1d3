export { CommunicationScreen } from './CommunicationScreen';
