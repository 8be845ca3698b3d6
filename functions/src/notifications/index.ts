export { deleteOldNotifications } from './deleteOldNotifications';
