import { describe, expect, it } from 'vitest';
import { attachUnits, computeColumnWidths } from './tableLayout';

const SMALL_CARD_WIDTH = 256;

function buildTable(...lines) {
  const [header, ...rows] = lines.map((cells) => cells.map((text) => [{ text }]));
  return { header, rows };
}

const REWARMING_TABLE = buildTable(
  ['Outlet', 'Max gradient', 'Max rate'],
  ['From 30 °C', '4 °C', '0.5 °C/min'],
);

describe('attachUnits', () => {
  it('replaces only the space between a number and its unit', () => {
    expect(attachUnits(REWARMING_TABLE).rows[0][0]).toEqual([{ text: 'From 30\u00A0°C' }]);
  });
});

describe('computeColumnWidths', () => {
  it('fits three columns exactly into an answer on a 320-point screen', () => {
    const [first, second, third] = computeColumnWidths(REWARMING_TABLE, SMALL_CARD_WIDTH, 1);

    expect(first + second + third).toBeCloseTo(SMALL_CARD_WIDTH);
  });

  it('gives more width to the column with more text', () => {
    const table = buildTable(['Step', 'Note'], ['1', 'Stop the pump and clamp both lines']);

    const [stepWidth, noteWidth] = computeColumnWidths(table, SMALL_CARD_WIDTH, 1);

    expect(noteWidth).toBeGreaterThan(3 * stepWidth);
  });

  it('returns undefined when the longest words do not fit side by side', () => {
    const table = buildTable(['Anticoagulant', 'Thromboelastography', 'Contraindications']);

    expect(computeColumnWidths(table, SMALL_CARD_WIDTH, 1)).toBeUndefined();
  });

  it('returns undefined when the font scale makes the words too wide', () => {
    expect(computeColumnWidths(REWARMING_TABLE, SMALL_CARD_WIDTH, 2)).toBeUndefined();
  });
});
