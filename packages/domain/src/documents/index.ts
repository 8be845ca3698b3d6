export * from './changes';
export * from './collections';
export * from './types';
export * from './upload';
