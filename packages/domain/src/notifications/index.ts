export * from './notificationChanges';
export * from './pushMessages';
