import { collapseWhitespace } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { formatCaseSubtitle, formatCaseTitle } from './caseText';
import { buildCase } from '../../testing/caseDatabase';

describe('formatCaseTitle', () => {
  it.each([
    [{ operationName: 'CABG x3' }, 'CPB · CABG x3'],
    [{ procedureType: 'ECMO_VA' }, 'VA ECMO'],
  ])('formats %o as "%s"', (fields, expectedTitle) => {
    expect(formatCaseTitle(buildCase(fields))).toBe(expectedTitle);
  });
});

describe('formatCaseSubtitle', () => {
  it.each([
    [{ cpbMinutes: 94, crossClampMinutes: 68, circArrestMinutes: 0 }, 'Bypass 94 min · Clamp 68 min'],
    [{ cpbMinutes: 188, crossClampMinutes: 120, circArrestMinutes: 22 }, 'Bypass 188 min · Arrest 22 min'],
    [{ cannulationSite: 'Femoral', hospital: 'General' }, 'Femoral'],
    [{ notes: 'First line\nsecond line' }, 'First line second line'],
    [{}, ''],
  ])('formats %o as "%s"', (fields, expectedSubtitle) => {
    expect(collapseWhitespace(formatCaseSubtitle(buildCase(fields)))).toBe(expectedSubtitle);
  });

  it('shows the detail that matches the search instead of the times', () => {
    const fields = buildCase({ cpbMinutes: 94, hospital: 'General', cardioplegia: 'del Nido' });

    expect(formatCaseSubtitle(fields, 'nid')).toBe('del Nido');
  });
});
