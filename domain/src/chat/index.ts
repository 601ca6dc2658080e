export * from '../guidelines';
export * from '../retrieval';
export * from './chatRequest';
export * from './citations';
export * from './message';
export * from './unsupportedNumbers';
