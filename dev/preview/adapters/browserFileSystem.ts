import type { FileSystem } from '@primed/app/src/device/storage';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const blobStore = createStore('primed-files', 'blobs');

/** Keeps files in IndexedDB. A `uri` is a blob: or data: URL. */
export const browserFileSystem: FileSystem = {
  getUri: async (path) => URL.createObjectURL(await readStoredBlob(path)),
  getSize: async (uri) => (await fetchBlob(uri)).size,
  readBytes: async (uri, maxLength) =>
    new Uint8Array(await (await fetchBlob(uri)).slice(0, maxLength).arrayBuffer()),
  moveFile: async (uri, path) => set(path, await fetchBlob(uri), blobStore),
  downloadFile: async (url, path, options) => set(path, await fetchBlob(url, options), blobStore),
  createFormPart: readStoredBlob,
  deleteFile: (path) => del(path, blobStore),
  deletePickedFile: async (uri) => URL.revokeObjectURL(uri),
  async deleteDirectory(directory) {
    const paths = await keys<string>(blobStore);
    await delMany(
      paths.filter((path) => path.startsWith(`${directory}/`)),
      blobStore,
    );
  },
  clearCache: async () => {},
};

async function readStoredBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) throw new Error(`No file at path ${path}`);
  return blob;
}

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.blob();
}
