import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { resolveFromRoot } from './paths';

const loginsSchema = z.array(z.object({ username: z.string() }));

/** Returns the usernames that the fake Ravelry's consent page offers. */
export function readTestUsernames(): string[] {
  const json = readFileSync(resolveFromRoot('dev/seed/logins.json'), 'utf8');
  return loginsSchema.parse(JSON.parse(json)).map((login) => login.username);
}
