import type { CaseFields } from '@primed/domain';
import { findLastCreatedCase, listCases } from '../../../database/cases';
import type { Reader } from '../../../database/localDatabase';
import { findRecord, type LocalRecord } from '../../../database/records';
import { createFormValues, type CaseFormValues } from './caseFormValues';

const RECENT_CASE_COUNT = 200;

/** Everything that the form reads from the database when it opens. */
export interface CaseFormSource {
  initialValues: CaseFormValues;
  /** The cases from which values are suggested, most recent first. */
  recentCases: CaseFields[];
  editedCase?: LocalRecord<'case'>;
  duplicatedCase?: LocalRecord<'case'>;
}

/** Returns null if the case `caseId` or `duplicatedCaseId` no longer exists. */
export async function readCaseFormSource(
  reader: Reader,
  { caseId, duplicatedCaseId }: { caseId?: string; duplicatedCaseId?: string } = {},
): Promise<CaseFormSource | null> {
  const lastCase = await findLastCreatedCase(reader);
  const newestCases = await listCases(reader, {}, { limit: RECENT_CASE_COUNT, offset: 0 });
  const recentCases = [lastCase, ...newestCases].flatMap((record) => record?.data ?? []);

  const sourceCaseId = caseId ?? duplicatedCaseId;
  if (!sourceCaseId) {
    const initialValues = createFormValues({ role: lastCase?.data.role, hospital: lastCase?.data.hospital });
    return { recentCases, initialValues };
  }

  const record = await findRecord(reader, 'case', sourceCaseId);
  if (!record) return null;
  if (caseId) return { recentCases, initialValues: createFormValues(record.data), editedCase: record };
  const { date, caseRef, ...copiedFields } = record.data;
  return { recentCases, initialValues: createFormValues(copiedFields), duplicatedCase: record };
}
