export * from './htmlText';
export * from './note';
