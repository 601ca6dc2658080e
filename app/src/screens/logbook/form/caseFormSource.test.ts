import { formatCaseFile } from '@primed/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { formatFullDate } from '../../../localization/formatters';
import { readCaseStats } from '../stats/caseStats';
import { openCaseDatabase } from '../../../testing/caseDatabase';
import { readCaseFormSource } from './caseFormSource';
import { createCaseFormSchema, createFormValues } from './caseFormValues';

const TODAY = '2021-05-20';
const caseFormSchema = createCaseFormSchema();

beforeEach(() => void vi.setSystemTime(`${TODAY}T12:00:00`));

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('readCaseFormSource', () => {
  it('starts the first case as a primary CPB case of today', async () => {
    const { database } = await openCaseDatabase([]);

    const { initialValues } = await readCaseFormSource(database);

    expect(caseFormSchema.parse(initialValues)).toMatchObject({
      date: TODAY,
      procedureType: 'CPB',
      role: 'primary',
    });
  });

  it('starts a new case with only the role and hospital of the case entered last', async () => {
    const { database } = await openCaseDatabase([
      {
        date: '2019-01-01',
        createdAt: '2021-05-19T09:00:00.000Z',
        role: 'assist',
        hospital: 'North',
        surgeon: 'A',
      },
      { date: '2021-05-01', createdAt: '2021-05-01T09:00:00.000Z', hospital: 'South' },
    ]);

    const { initialValues } = await readCaseFormSource(database);

    expect(initialValues).toMatchObject({ date: TODAY, role: 'assist', hospital: 'North', surgeon: '' });
  });

  it('starts a duplicate without the date and reference of the original', async () => {
    const { database, caseIds } = await openCaseDatabase([
      { operationName: 'AVR', cpbMinutes: 81, caseRef: 'OR-7' },
    ]);

    const { initialValues } = await readCaseFormSource(database, { duplicatedCaseId: caseIds[0] });

    expect(initialValues).toMatchObject({ operationName: 'AVR', cpbMinutes: '81', date: TODAY, caseRef: '' });
  });

  it('returns null for a case that has been deleted', async () => {
    const { database } = await openCaseDatabase([{}]);

    expect(await readCaseFormSource(database, { caseId: 'deleted' })).toBeNull();
  });
});

describe('a case saved on March 31 at 23:30 in Denver and edited in Auckland', () => {
  async function saveAndEditCase() {
    vi.stubEnv('TZ', 'America/Denver');
    vi.setSystemTime('2026-03-31T23:30:00-06:00');
    const { database, caseIds } = await openCaseDatabase([caseFormSchema.parse(createFormValues({}))]);
    vi.stubEnv('TZ', 'Pacific/Auckland');
    const { initialValues } = await readCaseFormSource(database, { caseId: caseIds[0] });
    return caseFormSchema.parse({ ...initialValues, notes: 'Edited' });
  }

  it.each(['America/Denver', 'Pacific/Auckland'])('is listed on March 31 in %s', async (timeZone) => {
    const fields = await saveAndEditCase();

    vi.stubEnv('TZ', timeZone);

    expect(formatFullDate(fields.date)).toBe('Mar 31, 2026');
  });

  it('counts toward March in the stats', async () => {
    const { database } = await openCaseDatabase([await saveAndEditCase()]);

    const { monthPages } = await readCaseStats(database, { startDate: null, endDate: null }, '2026-04-01');

    expect(monthPages[0].monthTotals).toContainEqual({ key: '2026-03', caseCount: 1 });
  });

  it('is dated March 31 in the CSV', async () => {
    const fields = await saveAndEditCase();

    expect(formatCaseFile([fields])).toContain('\r\n2026-03-31,');
  });
});
