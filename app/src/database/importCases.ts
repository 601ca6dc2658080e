import { selectNewCases, type CaseFields } from '@primed/domain';
import { listCasesInRange } from './cases';
import type { Reader, Transaction } from './localDatabase';
import { saveRecords } from './records';

export const IMPORT_BATCH_SIZE = 500;

interface ImportOptions {
  createId(): string;
  /** Called after each batch with the written fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Returns those of `cases` that no stored case equals. */
export async function findNewCases(reader: Reader, cases: CaseFields[]): Promise<CaseFields[]> {
  const storedCases = (await listCasesInRange(reader)).map(({ data }) => data);
  return selectNewCases(cases, storedCases);
}

/**
 * Saves those of `cases` that are not stored yet, and returns their count. It compares them within
 * `transaction`, because a sync can store the same cases after the preview was shown.
 */
export async function importCases(
  transaction: Transaction,
  cases: CaseFields[],
  { createId, onProgress }: ImportOptions,
): Promise<number> {
  const newCases = await findNewCases(transaction, cases);
  // Ids in ascending order pass through each id index once, instead of rewriting its pages in every batch.
  const ids = newCases.map(() => createId()).sort();
  const latestCreationTime = transaction.startTime - newCases.length;
  const records = newCases.map((fields, index) => {
    // An imported case counts as created on its date, so an old log does not set the form's defaults.
    // Adding index keeps the cases of one date in the file's order.
    const creationTime = Math.min(Math.max(0, Date.parse(fields.date)), latestCreationTime) + index;
    return { id: ids[index] as string, data: { ...fields, createdAt: new Date(creationTime).toISOString() } };
  });
  for (let offset = 0; offset < records.length; offset += IMPORT_BATCH_SIZE) {
    const batch = records.slice(offset, offset + IMPORT_BATCH_SIZE);
    await saveRecords(transaction, 'case', batch);
    onProgress?.((offset + batch.length) / records.length);
  }
  return records.length;
}
