export * from './documents';
export * from './notificationChanges';
