import { selectNewCases, type CaseFields } from '@primed/domain';
import { listCasesInRange } from './certificationCases';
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
  // Ascending createdAt values keep the cases of one date in the file's order.
  const firstCreationTime = transaction.startTime - newCases.length;
  for (let offset = 0; offset < newCases.length; offset += IMPORT_BATCH_SIZE) {
    const records = newCases.slice(offset, offset + IMPORT_BATCH_SIZE).map((fields, index) => ({
      id: createId(),
      data: { ...fields, createdAt: new Date(firstCreationTime + offset + index).toISOString() },
    }));
    await saveRecords(transaction, 'case', records);
    onProgress?.((offset + records.length) / newCases.length);
  }
  return newCases.length;
}
