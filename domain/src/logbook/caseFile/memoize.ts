/** Caches `parseCell` by cell text. Columns repeat few values, so most rows need no parsing. */
export function memoizeByCell<Result>(parseCell: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    if (!results.has(cell)) results.set(cell, parseCell(cell));
    return results.get(cell) as Result;
  };
}
