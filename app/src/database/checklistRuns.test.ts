import { beforeEach, describe, expect, it } from 'vitest';
import { openTeamDatabase } from '../services/sharedItems/testing/openTeamDatabase';
import { buildChecklist, cacheItems, TEAM_ID } from '../services/sharedItems/testing/sampleItems';
import { checkStep, findResumableRun, findRun, listRuns, startRun, uncheckStep } from './checklistRuns';
import { countRows } from './localDatabase';
import { deleteServerItems } from './sharedItems';
import { deleteCachedTeam } from './teams';

const checklist = buildChecklist('Prime', 'De-air', 'Arm sensors');
const runId = 'first';
let database;

function runWrite(write, input) {
  return database.runTransaction((transaction) => write(transaction, input));
}

async function checkSteps(...stepIndexes) {
  for (const stepIndex of stepIndexes) await runWrite(checkStep, { runId, stepIndex });
}

async function listRunIds() {
  return (await listRuns(database, checklist.id, { limit: 10, offset: 0 })).map((run) => run.id);
}

beforeEach(async () => {
  database = await openTeamDatabase([checklist]);
  await runWrite(startRun, { runId, checklist });
});

describe('a checklist run', () => {
  it.each([
    ['in order', [0, 1], 2],
    ['out of order', [1], 0],
    ['twice', [0, 0], 1],
    ['beyond the last', [0, 1, 2, 3], 3],
  ])('counts the steps checked %s', async (_name, stepIndexes, expectedCount) => {
    await checkSteps(...stepIndexes);

    expect((await findRun(database, runId)).checkTimes).toHaveLength(expectedCount);
  });

  it('completes at the time of its last check', async () => {
    await checkSteps(0, 1, 2);

    const run = await findRun(database, runId);
    expect(run.completedAt).toBe(run.checkTimes[2]);
  });

  it('can be resumed after its last check is undone', async () => {
    await checkSteps(0, 1, 2);

    await runWrite(uncheckStep, { runId, stepIndex: 2 });

    expect((await findResumableRun(database, checklist.id)).checkTimes).toHaveLength(2);
  });

  it('ignores the undo of a step before the last checked one', async () => {
    await checkSteps(0, 1);

    await runWrite(uncheckStep, { runId, stepIndex: 0 });

    expect((await findRun(database, runId)).checkTimes).toHaveLength(2);
  });

  it.each([
    ['edited', () => cacheItems(database, [{ ...buildChecklist('Other'), id: checklist.id, version: 2 }])],
    ['deleted', () => runWrite(deleteServerItems, [checklist.id])],
  ])('keeps its texts when the checklist is %s', async (_name, changeChecklist) => {
    await changeChecklist();

    expect((await findRun(database, runId)).stepTexts).toEqual(['Prime', 'De-air', 'Arm sensors']);
  });

  it('stays in the list when another run starts', async () => {
    await checkSteps(0);

    await runWrite(startRun, { runId: 'second', checklist });

    expect(await listRunIds()).toEqual(['second', runId]);
  });

  it('is replaced by the next run if no step was checked', async () => {
    await runWrite(startRun, { runId: 'second', checklist });

    expect(await listRunIds()).toEqual(['second']);
  });

  it('queues nothing for sync', async () => {
    await checkSteps(0, 1, 2);

    expect([await countRows(database, 'sync_states'), await countRows(database, 'item_edits')]).toEqual([
      0, 0,
    ]);
  });

  it('is deleted with its team', async () => {
    await runWrite(deleteCachedTeam, TEAM_ID);

    expect(await findRun(database, runId)).toBeNull();
  });
});
