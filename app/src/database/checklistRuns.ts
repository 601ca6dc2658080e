import type { SharedItem } from '@primed/domain';
import type { SqlValue } from '../device/storage';
import type { Page, Reader, Transaction } from './localDatabase';

/** Times are milliseconds since the Unix epoch. */
export interface ChecklistRun {
  id: string;
  /** The checklist's title and steps when the run started. Later edits do not change them. */
  title: string;
  stepTexts: string[];
  /** Steps are checked in order, so element `n` belongs to step `n` and the length is the next step's index. */
  checkTimes: number[];
  startedAt: number;
  completedAt: number | null;
}

interface RunRow extends Pick<ChecklistRun, 'id' | 'title' | 'startedAt'> {
  stepTexts: string;
  checkTimes: string;
}

interface RunStart {
  runId: string;
  checklist: Pick<SharedItem, 'id' | 'teamId' | 'title' | 'items'>;
}

interface RunStep {
  runId: string;
  stepIndex: number;
}

/** Starts a run of `checklist`, and deletes its earlier runs in which no step was checked. */
export async function startRun(transaction: Transaction, { runId, checklist }: RunStart): Promise<void> {
  const stepTexts = checklist.items?.map((step) => step.text) ?? [];
  await transaction.runStatement(`DELETE FROM checklist_runs WHERE item_id = ? AND check_times = '[]'`, [
    checklist.id,
  ]);
  await transaction.runStatement(
    'INSERT INTO checklist_runs (id, team_id, item_id, title, step_texts, started_at) VALUES (?, ?, ?, ?, ?, ?)',
    [
      runId,
      checklist.teamId,
      checklist.id,
      checklist.title,
      JSON.stringify(stepTexts),
      transaction.startTime,
    ],
  );
}

/** Does nothing unless `stepIndex` is the first unchecked step, so a double tap checks one step. */
export async function checkStep(transaction: Transaction, { runId, stepIndex }: RunStep): Promise<void> {
  await transaction.runStatement(
    `UPDATE checklist_runs SET check_times = json_insert(check_times, '$[#]', ?)
     WHERE id = ? AND json_array_length(check_times) = ? AND json_array_length(step_texts) > ?`,
    [transaction.startTime, runId, stepIndex, stepIndex],
  );
}

/** Does nothing unless `stepIndex` is the last checked step. */
export async function uncheckStep(transaction: Transaction, { runId, stepIndex }: RunStep): Promise<void> {
  await transaction.runStatement(
    `UPDATE checklist_runs SET check_times = json_remove(check_times, '$[#-1]')
     WHERE id = ? AND json_array_length(check_times) = ?`,
    [runId, stepIndex + 1],
  );
}

export async function deleteRun(transaction: Transaction, runId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM checklist_runs WHERE id = ?', [runId]);
}

export async function findRun(reader: Reader, runId: string): Promise<ChecklistRun | null> {
  const [run] = await selectRuns(reader, 'WHERE id = ?', [runId]);
  return run ?? null;
}

/** Lists the runs of the checklist `itemId`, newest first. */
export function listRuns(reader: Reader, itemId: string, { limit, offset }: Page): Promise<ChecklistRun[]> {
  return selectRuns(reader, 'WHERE item_id = ? ORDER BY sequence DESC LIMIT ? OFFSET ?', [
    itemId,
    limit,
    offset,
  ]);
}

/** Returns the newest run of `itemId` unless it is complete. Starting another run ends it. */
export async function findResumableRun(reader: Reader, itemId: string): Promise<ChecklistRun | null> {
  const [run] = await listRuns(reader, itemId, { limit: 1, offset: 0 });
  return run?.completedAt === null ? run : null;
}

async function selectRuns(reader: Reader, clauses: string, parameters: SqlValue[]): Promise<ChecklistRun[]> {
  const rows = await reader.selectRows<RunRow>(
    `SELECT id, title, step_texts AS stepTexts, check_times AS checkTimes, started_at AS startedAt
     FROM checklist_runs ${clauses}`,
    parameters,
  );
  return rows.map((row) => {
    const stepTexts: string[] = JSON.parse(row.stepTexts);
    const checkTimes: number[] = JSON.parse(row.checkTimes);
    return { ...row, stepTexts, checkTimes, completedAt: checkTimes[stepTexts.length - 1] ?? null };
  });
}
