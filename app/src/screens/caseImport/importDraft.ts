import {
  assignColumnField,
  parseCaseFile,
  type CaseField,
  type CaseFileColumn,
  type CaseFileOptions,
  type CaseFileQuestion,
  type CaseFileResult,
} from '@primed/domain';
import type { Reader } from '../../database/localDatabase';
import { createImportPreview, type ImportPreview } from './importPreview';

export type ImportAnswers = Pick<CaseFileOptions, CaseFileQuestion['kind']>;

/**
 * A picked file and the user's choices for it. Parsing 50,000 rows blocks a phone for seconds, so an edit
 * never parses: confirming a step does, and only if that step changed something.
 */
export interface ImportDraft {
  step: 'columns' | 'questions' | 'preview';
  fileName: string;
  bytes: Uint8Array;
  /** Parsed with the last confirmed mapping and without answers, so it lists every question. */
  result: CaseFileResult;
  /** Includes unconfirmed edits. */
  columns: CaseFileColumn[];
  answers: ImportAnswers;
  /** Null unless it matches `columns` and `answers`. */
  preview: ImportPreview | null;
}

export function createDraft(fileName: string, bytes: Uint8Array): ImportDraft {
  const result = parseCaseFile(bytes);
  return { step: 'columns', fileName, bytes, result, columns: result.columns, answers: {}, preview: null };
}

export function setColumnField(
  draft: ImportDraft,
  columnIndex: number,
  field: CaseField | null,
): ImportDraft {
  return { ...draft, columns: assignColumnField(draft.columns, columnIndex, field), preview: null };
}

export function setAnswers(draft: ImportDraft, answers: ImportAnswers): ImportDraft {
  return { ...draft, answers: { ...draft.answers, ...answers }, preview: null };
}

/** Returns `draft` at its next step. */
export function confirmStep(reader: Reader, draft: ImportDraft): Promise<ImportDraft> {
  return draft.step === 'columns' ? confirmColumns(reader, draft) : confirmAnswers(reader, draft);
}

/** Returns `draft` at its previous step, or null if that step is choosing a file. */
export function revertStep(draft: ImportDraft): ImportDraft | null {
  if (draft.step === 'columns') return null;
  const isAfterQuestions = draft.step === 'preview' && draft.result.questions.length > 0;
  return { ...draft, step: isAfterQuestions ? 'questions' : 'columns' };
}

async function confirmColumns(reader: Reader, draft: ImportDraft): Promise<ImportDraft> {
  const isChanged = draft.columns.some(({ index, field }) => field !== draft.result.columns[index]?.field);
  // Earlier answers are dropped: a date order chosen for one column must not apply to another.
  const parsedDraft = isChanged ? { ...draft, result: parseDraft(draft, {}), answers: {} } : draft;
  if (parsedDraft.result.questions.length > 0) return { ...parsedDraft, step: 'questions' };
  const preview = draft.preview ?? (await createImportPreview(reader, parsedDraft.result));
  return { ...parsedDraft, step: 'preview', preview };
}

async function confirmAnswers(reader: Reader, draft: ImportDraft): Promise<ImportDraft> {
  const preview = draft.preview ?? (await createImportPreview(reader, parseDraft(draft, draft.answers)));
  return { ...draft, step: 'preview', preview };
}

function parseDraft({ bytes, columns }: ImportDraft, answers: ImportAnswers): CaseFileResult {
  return parseCaseFile(bytes, { ...answers, mapping: columns.map(({ field }) => field) });
}
