import { normalizeSearchText } from '../textSearch';

/** Returns true if a cell contains `searchText` as a phrase, in any letter case. */
export function matchesRow(cells: string[], searchText: string): boolean {
  const phrase = normalizeSearchText(searchText).trim().toLowerCase();
  return cells.some((cell) => normalizeSearchText(cell).toLowerCase().includes(phrase));
}
