import { MAX_CASE_FILE_BYTES, type CaseFileError } from '@primed/domain';
import type { FileSystem } from '../../device/storage';
import { createDraft, type ImportDraft } from './importDraft';

export type FileError = Pick<CaseFileError, 'code' | 'rowNumber'>;
type PickedFileResult = { draft: ImportDraft; fileError: null } | { draft: null; fileError: FileError };

/** Parses the picker's copy of a file. Always deletes that copy, because it can hold patient names. */
export async function readPickedFile(
  fileSystem: FileSystem,
  { name, uri }: { name: string; uri: string },
): Promise<PickedFileResult> {
  let bytes: Uint8Array;
  try {
    if ((await fileSystem.getSize(uri)) > MAX_CASE_FILE_BYTES)
      return { draft: null, fileError: { code: 'file_too_large', rowNumber: null } };
    bytes = await fileSystem.readBytes(uri);
  } finally {
    await fileSystem.deletePickedFile(uri);
  }
  const draft = createDraft(name, bytes);
  const { fileError } = draft.result;
  return fileError ? { draft: null, fileError } : { draft, fileError: null };
}
