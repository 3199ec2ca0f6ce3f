import { readFileSync } from 'node:fs';

import { runCommand, runScript } from './command';
import { resolveFromRoot } from './paths';

const GENERATED_FILES = [
  'server/api/openapi.yaml',
  'server/internal/httpapi/api/api.gen.go',
  'src/api/schema.gen.ts',
];

function readGeneratedFile(relativePath: string): string {
  return readFileSync(resolveFromRoot(relativePath), 'utf8');
}

function main(): void {
  const previousContents = GENERATED_FILES.map(readGeneratedFile);
  runCommand('npm', ['run', 'generate']);
  const changedFiles = GENERATED_FILES.filter(
    (relativePath, index) => readGeneratedFile(relativePath) !== previousContents[index],
  );
  if (changedFiles.length > 0) {
    throw new Error(`Generated code was out of date. Commit ${changedFiles.join(', ')}.`);
  }
}

void runScript(main);
