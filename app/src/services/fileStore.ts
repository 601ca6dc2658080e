import {
  getMediaId,
  getMediaUrl,
  MAX_FILE_BYTES,
  MEDIA_TYPES,
  mediaMetadataSchema,
  uploadResponseSchema,
  type MediaType,
} from '@primed/domain';
import { filetypemime } from 'magic-bytes.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteFileRow,
  findFile,
  insertFile,
  listExpiredFiles,
  markFileUploaded,
  type FileRow,
} from '../database/files';
import type { LocalDatabase } from '../database/localDatabase';
import type { FileSystem } from '../device/storage';
import type { ApiClient } from './apiClient';
import { AppError } from './appError';

export const FILE_EXTENSIONS: Record<MediaType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};
const SIGNATURE_LENGTH = 64;
const UPLOAD_TIMEOUT_MS = 600_000;

export interface AddedFile {
  url: string;
  mimeType: MediaType;
  sizeBytes: number;
}

/** An account's files on this phone, by media URL. A file has its final URL before it is uploaded. */
export interface FileStore {
  /** Moves the file at `uri` into the store as `/media/<id>`. Throws an AppError for its size or content type. */
  addFile(id: string, uri: string): Promise<AddedFile>;
  /** Returns a URI that a view can show, after downloading the file if it is not on this phone. */
  getLocalUri(url: string): Promise<string>;
  /** Uploads the file, unless the server already has it. */
  uploadFile(url: string): Promise<void>;
  /** The uploaded fraction of each active upload, by media URL. */
  uploadProgress: StoreApi<Record<string, number | undefined>>;
  deleteUnreferencedFiles(): Promise<void>;
}

interface FileStoreOptions {
  directory: string;
  database: LocalDatabase;
  fileSystem: FileSystem;
  api: ApiClient;
  signal: AbortSignal;
}

export function createFileStore({
  directory,
  database,
  fileSystem,
  api,
  signal,
}: FileStoreOptions): FileStore {
  const uploadProgress: FileStore['uploadProgress'] = createStore(() => ({}));

  function getPath({ url, mimeType }: FileRow): string {
    return `${directory}/${getMediaId(url)}.${FILE_EXTENSIONS[mimeType]}`;
  }

  async function detectMediaType(uri: string): Promise<MediaType | undefined> {
    const matchingTypes = filetypemime(await fileSystem.readBytes(uri, SIGNATURE_LENGTH));
    return MEDIA_TYPES.find((mediaType) => matchingTypes.includes(mediaType));
  }

  async function storeFile(uri: string, file: FileRow): Promise<FileRow> {
    // A file that arrives after sign-out must not recreate the account's directory.
    if (signal.aborted)
      throw new AppError('unauthorized', `The account was closed before ${file.url} was stored`);
    await fileSystem.moveFile(uri, getPath(file));
    await database.runTransaction((transaction) => insertFile(transaction, file));
    return file;
  }

  async function downloadFile(url: string): Promise<FileRow> {
    const temporaryPath = `${directory}/${getMediaId(url)}.download`;
    try {
      await fileSystem
        .downloadFile(api.baseUrl + url, temporaryPath, { headers: api.headers, signal })
        .catch(async (cause: unknown) => {
          // A native download hides the error body. This request throws the server's reason, if it has one.
          await api.sendRequest(mediaMetadataSchema, { url: `${url}/metadata` });
          throw new AppError('network_failed', `Download of ${url} failed`, { cause });
        });
      const uri = await fileSystem.getUri(temporaryPath);
      const mimeType = await detectMediaType(uri);
      if (!mimeType)
        throw new AppError('invalid_response', `Content of ${url} is none of ${MEDIA_TYPES.join(', ')}`);
      return await storeFile(uri, { url, mimeType, isUploaded: 1 });
    } finally {
      await fileSystem.deleteFile(temporaryPath);
    }
  }

  async function uploadFile(url: string): Promise<void> {
    const file = await findFile(database, url);
    if (!file || file.isUploaded) return;
    const form = new FormData();
    form.append('file', await fileSystem.createFormPart(getPath(file), file.mimeType));
    try {
      await api.sendRequest(uploadResponseSchema, {
        method: 'POST',
        url: '/media',
        params: { id: getMediaId(url) },
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => uploadProgress.setState({ [url]: progress }),
      });
      await database.runTransaction((transaction) => markFileUploaded(transaction, url));
    } finally {
      uploadProgress.setState({ [url]: undefined });
    }
  }

  return {
    uploadProgress,
    uploadFile: shareConcurrentCalls(uploadFile),

    getLocalUri: shareConcurrentCalls(async (url) => {
      const file = (await findFile(database, url)) ?? (await downloadFile(url));
      return fileSystem.getUri(getPath(file));
    }),

    async addFile(id, uri) {
      const sizeBytes = await fileSystem.getSize(uri);
      if (sizeBytes > MAX_FILE_BYTES)
        throw new AppError('payload_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
      const mimeType = await detectMediaType(uri);
      if (!mimeType)
        throw new AppError('unsupported_media_type', `File content is none of ${MEDIA_TYPES.join(', ')}`);
      const { url } = await storeFile(uri, { url: getMediaUrl(id), mimeType, isUploaded: 0 });
      return { url, mimeType, sizeBytes };
    },

    deleteUnreferencedFiles: () =>
      database.runTransaction(async (transaction) => {
        for (const file of await listExpiredFiles(transaction)) {
          await fileSystem.deleteFile(getPath(file));
          await deleteFileRow(transaction, file.url);
        }
      }),
  };
}

/** Wraps `transfer` so that calls for a URL whose transfer is active return that transfer's promise. */
function shareConcurrentCalls<Result>(
  transfer: (url: string) => Promise<Result>,
): (url: string) => Promise<Result> {
  const activeTransfers = new Map<string, Promise<Result>>();
  return (url) => {
    const promise = activeTransfers.get(url) ?? transfer(url).finally(() => activeTransfers.delete(url));
    activeTransfers.set(url, promise);
    return promise;
  };
}
