import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the absolute path of `relativePath`, which is relative to the repository root. */
export function resolveFromRoot(relativePath: string): string {
  return path.join(ROOT_DIRECTORY, relativePath);
}
