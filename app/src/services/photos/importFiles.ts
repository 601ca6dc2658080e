import type { FileSystem } from '../../device/storage';
import { formatError, formatFullDate } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { AppError, getErrorCode } from '../appError';
import type { AddedFile, FileStore } from '../fileStore';
import { buildFileName } from './fileNames';
import { HEADER_LENGTH, selectConversion, type ImageEncoding, type ImportPurpose } from './importRules';

/** A picker's copy of a file, in the app's cache. A camera photo has no `fileName`. */
export interface PickedFile {
  uri: string;
  fileName?: string | null;
}

export interface ImportedFile extends AddedFile {
  /** Ends with the extension of `mimeType`. */
  fileName: string;
}

export interface ImportResult {
  importedFiles: ImportedFile[];
  /** The user's message for the first file that failed. */
  failureMessage: string | null;
}

interface ImportContext {
  purpose: ImportPurpose;
  files: Pick<FileStore, 'addFile'>;
  fileSystem: FileSystem;
  createId(): string;
  /** Returns the URI of an upright copy without metadata. */
  encodeImage(uri: string, encoding: ImageEncoding): Promise<string>;
}

class ImageEncodingError extends Error {}

/** Stores each acceptable file of `pickedFiles`. A file that fails does not affect the others. */
export async function importFiles(pickedFiles: PickedFile[], context: ImportContext): Promise<ImportResult> {
  const result: ImportResult = { importedFiles: [], failureMessage: null };
  // Sequential, because one decoded 48-megapixel photo takes about 200 MB.
  for (const pickedFile of pickedFiles) {
    try {
      result.importedFiles.push(await importFile(pickedFile, context));
    } catch (error) {
      result.failureMessage ??= formatImportError(error, context.purpose);
    }
  }
  return result;
}

/** Deletes the pickers' copies, which still have their EXIF. A copy that no longer exists is skipped. */
export async function deletePickedFiles(
  pickedFiles: PickedFile[],
  { fileSystem }: ImportContext,
): Promise<void> {
  await Promise.allSettled(pickedFiles.map(({ uri }) => fileSystem.deletePickedFile(uri)));
}

async function importFile({ uri, fileName }: PickedFile, context: ImportContext): Promise<ImportedFile> {
  const addedFile = await context.files.addFile(context.createId(), await convertFile(uri, context));
  const title = fileName || t('files.untitledPhoto', { date: formatFullDate(Date.now()) });
  return { ...addedFile, fileName: buildFileName(title, addedFile.mimeType) };
}

async function convertFile(
  uri: string,
  { purpose, fileSystem, encodeImage }: ImportContext,
): Promise<string> {
  const conversion = selectConversion(await fileSystem.readBytes(uri, HEADER_LENGTH), purpose);
  if (!conversion)
    throw new AppError('unsupported_media_type', `Content of ${uri} is not accepted for purpose ${purpose}`);
  if (conversion === 'none') return uri;
  return encodeImage(uri, conversion).catch((cause: unknown) => {
    throw new ImageEncodingError(`Encoding ${uri} as ${conversion.format} failed`, { cause });
  });
}

function formatImportError(error: unknown, purpose: ImportPurpose): string {
  if (error instanceof ImageEncodingError) return t('files.unreadablePhoto');
  if (purpose === 'question' && getErrorCode(error) === 'unsupported_media_type')
    return t('files.unsupportedPhoto');
  return formatError(error);
}
