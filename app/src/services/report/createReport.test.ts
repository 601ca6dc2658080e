import { describe, expect, it, onTestFinished } from 'vitest';
import { initializeProfile } from '../../database/profile';
import { openCaseDatabase } from '../../testing/caseDatabase';
import { createReport } from './createReport';
import { readReportContent } from './reportContent';

const TODAY = '2026-08-10';
const ALL_DATES = { startDate: null, endDate: null };
const ABCP_YEAR = { startDate: '2025-07-01', endDate: '2026-06-30' };
const ABCP_PROFILE = { certificationGoal: { kind: 'abcpRecertification' } };

async function createReportHtml({ cases = [{}], range = ALL_DATES, profile = {} }) {
  const { database } = await openCaseDatabase(cases.map((fields) => ({ date: '2026-03-15', ...fields })));
  onTestFinished(() => database.close());
  const user = { displayName: 'Test Perfusionist', credential: null, certificationGoal: null, ...profile };
  await database.runTransaction((transaction) => initializeProfile(transaction, user));
  return createReport(await readReportContent(database, range, TODAY), 'letter').html;
}

function listMatches(html, pattern) {
  return [...html.matchAll(pattern)].map((match) => match[1]);
}

describe('createReport', () => {
  it('lists the cases from the first to the last day of the range, oldest first', async () => {
    const cases = ['2026-07-01', '2026-06-30', '2025-07-01', '2025-06-30'].map((date) => ({ date }));

    const html = await createReportHtml({ cases, range: ABCP_YEAR });

    expect(listMatches(html, /<td>(\w+ \d+, \d+)</g)).toEqual(['Jul 1, 2025', 'Jun 30, 2026']);
  });

  it('dates an open range from the first case to today', async () => {
    expect(await createReportHtml({ range: ALL_DATES })).toContain('Mar 15, 2026 – Aug 10, 2026');
  });

  it('numbers the cases across pages', async () => {
    const html = await createReportHtml({ cases: Array(60).fill({}) });

    const rowNumbers = listMatches(html, /<tr><td class="numeric">(\d+)</g).map(Number);
    expect(rowNumbers).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
  });

  it('gives every page after the first its own table header', async () => {
    const html = await createReportHtml({ cases: Array(60).fill({}) });

    const pages = listMatches(html, /<section>(.*?)<\/section>/gs);
    expect(pages.map((page) => page.includes('<thead>'))).toEqual([false, true, true, true]);
  });

  it('escapes all text that the user entered', async () => {
    const text = '<img src=x>';

    const html = await createReportHtml({
      cases: [{ operationName: text, hospital: text, surgeon: text, caseRef: text }],
      profile: { displayName: text, credential: text },
    });

    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=x&gt;');
  });

  it('leaves out the notes of a case', async () => {
    expect(await createReportHtml({ cases: [{ notes: 'Private remark' }] })).not.toContain('Private remark');
  });

  it('shows the progress of the reported year, not of the current one', async () => {
    const cases = [{}, {}, { date: TODAY }];

    const html = await createReportHtml({ cases, range: ABCP_YEAR, profile: ABCP_PROFILE });

    expect(html).toContain('<b>2 of 40</b>');
  });

  it('shows each exam requirement against its own target', async () => {
    const profile = { certificationGoal: { kind: 'abcpExamEligibility' } };

    const html = await createReportHtml({ cases: [{}, { isPediatric: true }], profile });

    expect(listMatches(html, /<b>(\d+ of \d+)</g)).toEqual(['2 of 75', '1 of 10']);
  });

  it('marks the sixteenth secondary case as over the limit', async () => {
    const html = await createReportHtml({ cases: Array(16).fill({ role: 'assist' }), profile: ABCP_PROFILE });

    expect(html.match(/Over limit/g)).toHaveLength(1);
  });

  it('omits how cases count when they span two periods', async () => {
    const html = await createReportHtml({ cases: [{}, { date: TODAY }], profile: ABCP_PROFILE });

    expect(html).not.toContain('Counts as');
  });

  it('omits a custom goal whose period is outside the range', async () => {
    const certificationGoal = {
      kind: 'custom',
      caseCount: 5,
      startDate: '2026-07-01',
      endDate: '2026-12-31',
    };

    const html = await createReportHtml({ range: ABCP_YEAR, profile: { certificationGoal } });

    expect(html).not.toContain('Custom goal');
  });
});
