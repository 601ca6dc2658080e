export * from './chatRequest';
export * from './message';
