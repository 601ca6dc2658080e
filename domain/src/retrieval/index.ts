export * from './dictionary';
export * from './terms';
export { AMBIGUOUS_WORDS } from './wordLists';
export { splitWords } from './words';
