export * from './callable';
export * from './itemType';
