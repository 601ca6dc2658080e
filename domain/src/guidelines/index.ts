export * from './catalog';
export * from './searchGuidelines';
