export * from './invite';
export * from './sharedItem';
export * from './team';
