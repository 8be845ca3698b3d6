export * from './documents';
export * from './notificationChanges';
export * from './pushMessages';
