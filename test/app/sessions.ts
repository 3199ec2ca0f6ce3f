import type { Session } from '@/api/sessionStorage';

const HOUR_MS = 3_600_000;

export const WREN = { userId: 1, username: 'wren' };
export const OTHER_MEMBER = { userId: 2, username: 'heelturner' };

export function createTestSession(overrides: Partial<Session> = {}): Session {
  return {
    ...WREN,
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    ...overrides,
  };
}
