import { describe, expect, it } from 'vitest';
import { selectRowPage } from './rowPage';

const SOURCE = {
  rowCount: 10,
  getCellTexts: (index) => [index % 2 === 0 ? 'Perfusionist A' : 'Perfusionist B'],
};
const QUERY = { searchText: '', startIndex: 4, earlierLimit: 0, laterLimit: 2 };

describe('selectRowPage', () => {
  it('starts at startIndex and counts the hidden rows', () => {
    expect(selectRowPage(SOURCE, QUERY)).toMatchObject({
      earlierCount: 4,
      rowIndexes: [4, 5],
      laterCount: 4,
    });
  });

  it('shows the nearest of the earlier rows first', () => {
    expect(selectRowPage(SOURCE, { ...QUERY, earlierLimit: 1 }).rowIndexes).toEqual([3, 4, 5]);
  });

  it('applies the limits to the rows that match in any letter case', () => {
    const page = selectRowPage(SOURCE, { ...QUERY, searchText: 'perfusionist b' });

    expect(page).toMatchObject({ earlierCount: 2, rowIndexes: [5, 7], laterCount: 1 });
  });

  it('shows the open row although it does not match', () => {
    const page = selectRowPage({ ...SOURCE, openRowIndex: 1 }, { ...QUERY, searchText: 'Chief' });

    expect(page.rowIndexes).toEqual([1]);
  });

  it('shows added rows after the hidden ones', () => {
    const page = selectRowPage({ ...SOURCE, firstAddedIndex: 8 }, QUERY);

    expect(page).toMatchObject({ laterCount: 2, trailingRowIndexes: [8, 9] });
  });
});
