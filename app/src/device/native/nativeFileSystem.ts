import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '../storage';

/** The subdirectories of the cache that hold user content: ours, and those of Expo's modules. */
export const EXPORT_DIRECTORY_NAME = 'Exports';
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export const nativeFileSystem: FileSystem = {
  getUri: async (path) => new File(Paths.document, path).uri,

  getSize: async (uri) => new File(uri).size,

  async readBytes(uri, maxLength) {
    const file = new File(uri);
    if (maxLength === undefined || file.size <= maxLength) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxLength);
    } finally {
      handle.close();
    }
  },

  moveFile: async (uri, path) => new File(uri).move(prepareDestination(path), { overwrite: true }),

  async downloadFile(url, path, options) {
    await File.downloadFileAsync(url, prepareDestination(path), { ...options, idempotent: true });
  },

  // React Native's FormData takes this object in place of a Blob, and streams the file natively.
  createFormPart: async (path, type) =>
    ({ uri: new File(Paths.document, path).uri, name: 'file', type }) as unknown as Blob,

  deleteFile: async (path) => deleteEntry(new File(Paths.document, path)),

  deletePickedFile: async (uri) => deleteEntry(new File(uri)),

  deleteDirectory: async (path) => deleteEntry(new Directory(Paths.document, path)),

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
  },
};

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
