export * from './callables';
export * from './subscription';
