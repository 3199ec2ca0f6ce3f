import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from './expo';
import { listFiles } from './files';
import { resolveFromRoot } from './paths';

export const PREVIEW_EXPORT_DIRECTORY = resolveFromRoot('dev/preview/dist');

const SOURCE_HASH_PATH = path.join(PREVIEW_EXPORT_DIRECTORY, '.source-hash');
const SOURCE_DIRECTORIES = ['src', 'dev'];
const CONFIGURATION_FILES = [
  'app.json',
  'babel.config.js',
  'metro.shared.js',
  'package-lock.json',
  'tailwind.config.js',
  'tsconfig.json',
];
const UNBUNDLED_PATH_PATTERN = /\.test\.tsx?$|\/dev\/\w+\/(dist|\.expo)\//;

function hashSources(): string {
  const filePaths = [
    ...CONFIGURATION_FILES.map(resolveFromRoot),
    ...SOURCE_DIRECTORIES.map(resolveFromRoot).flatMap(listFiles),
  ].filter((filePath) => !UNBUNDLED_PATH_PATTERN.test(filePath));

  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Exports the browser preview as static files, unless its sources are unchanged. */
export function exportPreview(): void {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  rmSync(SOURCE_HASH_PATH, { force: true });
  // Without a bundled address, the preview reads it from the server that hosts it.
  runExpoExport(['dev/preview'], { EXPO_PUBLIC_API_URL: '' });
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
