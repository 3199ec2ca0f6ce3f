import { z } from 'zod';

import type { Services } from '@/services';

import type { Schemas } from './client';

export type Session = Schemas['Session'];

export const SESSION_KEY = 'session';

const sessionSchema: z.ZodType<Session> = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.string(),
  username: z.string(),
  userId: z.int(),
  avatarUrl: z.string().optional(),
});

export interface SessionStorage {
  read: () => Promise<Session | null>;
  /** Null deletes the session. */
  write: (session: Session | null) => Promise<void>;
}

/** A secure store failure is reported and not thrown: the session in memory remains usable. */
export function createSessionStorage({
  secureStore,
  crashReporter,
}: Pick<Services, 'secureStore' | 'crashReporter'>): SessionStorage {
  let lastWrite = Promise.resolve();

  async function read(): Promise<Session | null> {
    try {
      const text = await secureStore.getItem(SESSION_KEY);
      return text === null ? null : sessionSchema.parse(JSON.parse(text));
    } catch {
      // The cause is omitted because a parse error can quote a token.
      crashReporter.reportError(new Error('The stored session is unreadable'));
      return null;
    }
  }

  /** Writes run in sequence, so a refresh cannot overwrite a later sign-out. */
  function write(session: Session | null): Promise<void> {
    lastWrite = lastWrite
      .then(() =>
        session
          ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
          : secureStore.deleteItem(SESSION_KEY),
      )
      .catch((error: unknown) => crashReporter.reportError(error));
    return lastWrite;
  }

  return { read, write };
}
