export * from './callables';
export * from './serveStorefront';
