import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../files';

export const SHARED_DIRECTORY_NAME = 'shared';

/** Below the cache directory. All but the first are the output directories of Expo modules. */
const TEMPORARY_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** The documents directory also holds MMKV's files, so a path must name something below it. */
function validatePath(path: string): string {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path "${path}" must be relative, without an empty, "." or ".." segment`);
  }
  return path;
}

export function resolveFile(path: string): File {
  return new File(Paths.document, validatePath(path));
}

/** Resolves `path` and creates its missing parent directories. */
export function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  getSize(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  exists: (path) => resolveFile(path).exists,
  getUri: (path) => resolveFile(path).uri,
  readText: async (path) => resolveFile(path).text(),
  writeText: async (path, text) => prepareDestination(path).write(text),
  importFile: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(resolveFile(path)),
  deleteDirectory: async (path) =>
    deleteIfPresent(new Directory(Paths.document, validatePath(path))),
  deleteTemporaryFiles: async () =>
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
};
