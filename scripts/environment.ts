import { existsSync } from 'node:fs';

import { resolveFromRoot } from './paths';

/** Adds the variables of `.env`, if it exists. Those already in the environment take precedence. */
export function loadEnvironmentFile(): void {
  const filePath = resolveFromRoot('.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}
