import { describe, expect, it } from 'vitest';
import { DEFAULT_ANSWERS, parseColumn, parseLines } from '../testing/parseText';

describe('a row without a type', () => {
  it.each([
    ['CABG x3', '', 'CPB'],
    ['CABG + IABP', '', 'CPB'],
    ['VV ECMO', '240', 'ECMO_VV'],
    ['Lung transplant on V-A ECMO', '', 'ECMO_VA'],
    ['TAVR standby', '', 'other'],
    ['ECMO standby', '', 'other'],
    ['CABG off-pump', '0', 'other'],
    ['Cell saver', '', 'other'],
    ['OPCAB converted', '95', 'CPB'],
    ['LVAD implant', '88', 'CPB'],
  ])('with the operation %j and the CPB time %j is %s', (operationName, cpbMinutes, procedureType) => {
    const { cases } = parseLines(['Date,Operation,CPB', `2026-03-31,${operationName},${cpbMinutes}`]);

    expect(cases).toMatchObject([{ procedureType, operationName }]);
  });
});

describe('ECMO without VA or VV', () => {
  it.each(['Type', 'Operation'])('under %j waits for ecmoType', (header) => {
    expect(parseColumn(header, 'ECMO')).toMatchObject({
      pendingRowNumbers: [2],
      questions: [{ kind: 'ecmoType', rowCount: 1 }],
    });
  });

  it('applies ecmoType only to rows without a mode', () => {
    const lines = ['Date,Type', '2026-03-30,ECMO', '2026-03-31,VA ECMO'];

    const { cases } = parseLines(lines, { ...DEFAULT_ANSWERS, ecmoType: 'ECMO_VV' });

    expect(cases.map(({ procedureType }) => procedureType)).toEqual(['ECMO_VV', 'ECMO_VA']);
  });

  it('keeps the label as the operation when ecmoType is other', () => {
    const { cases } = parseLines(['Date,Type', '2026-03-30,ECMO'], { ...DEFAULT_ANSWERS, ecmoType: 'other' });

    expect(cases).toMatchObject([{ procedureType: 'other', operationName: 'ECMO' }]);
  });
});
