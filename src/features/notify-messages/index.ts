export { messageNotificationModule } from './message-notifications';
