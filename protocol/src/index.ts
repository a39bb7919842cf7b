export * from './accounts';
export * from './errors';
export * from './media';
export * from './paths';
