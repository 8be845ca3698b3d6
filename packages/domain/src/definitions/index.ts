export * from './authorRole';
export * from './callable';
export * from './itemType';
