import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { importCases } from '../../database/importCases';
import { openLocalDatabase } from '../../database/localDatabase';
import { openNodeConnection } from '../../testing/nodeStorage';
import { confirmStep, createDraft, revertStep, setAnswers, setColumnField } from './importDraft';
import { describePreviewRow } from './importText';

let database;

beforeEach(async () => {
  database = await openLocalDatabase(openNodeConnection(':memory:'));
});
afterEach(() => database.close());

function buildDraft(...lines) {
  return createDraft('cases.csv', new TextEncoder().encode(lines.join('\n')));
}

async function buildAnsweredPreview() {
  const draft = await confirmStep(database, buildDraft('Date,Type,Logged', '03/04/2020,CPB,05/06/2020'));
  return confirmStep(database, setAnswers(draft, { dateOrder: 'dayFirst', defaultRole: 'assist' }));
}

describe('setColumnField', () => {
  it('takes the field from the column that had it', () => {
    const draft = buildDraft('Date,Bypass Time,Run', '2020-03-15,95,90');

    const { columns } = setColumnField(draft, 2, 'cpbMinutes');

    expect(columns.map(({ field }) => field)).toEqual(['date', null, 'cpbMinutes']);
  });

  it('reports the unit that the new field converts', () => {
    const draft = buildDraft('Date,Type,Shift (hours)', '2020-03-15,CPB,1.5');

    expect(setColumnField(draft, 2, 'cpbMinutes').columns[2].unit).toBe('hours');
  });
});

describe('confirmStep', () => {
  it('reaches the preview without parsing again when the mapping is unchanged', async () => {
    const draft = buildDraft('Date,Type,Role', '2020-03-15,CPB,Primary');

    const { preview } = await confirmStep(database, draft);

    expect(preview.validCases).toBe(draft.result.cases);
  });

  it('applies a changed mapping', async () => {
    const draft = buildDraft('Date,Type,Role,Shift (hours)', '2020-03-15,CPB,Primary,1.5');

    const { preview } = await confirmStep(database, setColumnField(draft, 3, 'cpbMinutes'));

    expect(preview.newCases).toMatchObject([{ cpbMinutes: 90 }]);
  });

  it('asks for a role when the role column is no longer stored', async () => {
    const draft = buildDraft('Date,Type,Role', '2020-03-15,CPB,Primary');

    const nextDraft = await confirmStep(database, setColumnField(draft, 2, null));

    expect(nextDraft).toMatchObject({ step: 'questions', result: { questions: [{ kind: 'defaultRole' }] } });
  });

  it('applies the answers', async () => {
    const { preview } = await buildAnsweredPreview();

    expect(preview.newCases).toMatchObject([{ date: '2020-04-03', role: 'assist' }]);
  });

  it('reuses the preview when the same answers are confirmed again', async () => {
    const draft = await buildAnsweredPreview();

    const { preview } = await confirmStep(database, revertStep(draft));

    expect(preview).toBe(draft.preview);
  });

  it('replaces the preview when an answer changes', async () => {
    const draft = revertStep(await buildAnsweredPreview());

    const { preview } = await confirmStep(database, setAnswers(draft, { dateOrder: 'monthFirst' }));

    expect(preview.newCases).toMatchObject([{ date: '2020-03-04' }]);
  });

  it('drops the answers when the mapping changes', async () => {
    const draft = revertStep(revertStep(await buildAnsweredPreview()));

    const { answers } = await confirmStep(database, setColumnField(draft, 2, 'date'));

    expect(answers).toEqual({});
  });

  it('separates the stored cases from the new ones', async () => {
    const draft = buildDraft('Date,Type,Role', '2020-03-15,CPB,Primary', '2020-03-16,CPB,Primary');
    const [storedCase, newCase] = draft.result.cases;
    await database.runTransaction((transaction) =>
      importCases(transaction, [storedCase], { createId: randomUUID }),
    );

    const { preview } = await confirmStep(database, draft);

    expect(preview).toMatchObject({ duplicateCases: [storedCase], newCases: [newCase] });
  });

  it('lists an invalid row once, with all of its reasons', async () => {
    const draft = buildDraft('Date,Type,Role', '2020-03-15,CPB,Primary', '2020-02-31,CPB,Chief');

    const { preview } = await confirmStep(database, draft);

    expect(preview.invalidRows.map(describePreviewRow)).toEqual([
      {
        title: 'Row 3',
        lines: ['“2020-02-31” isn’t a valid date.', 'Role “Chief” isn’t Primary, Assist or Student.'],
      },
    ]);
  });
});
