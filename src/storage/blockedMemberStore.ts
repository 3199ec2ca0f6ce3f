import { z } from 'zod';

import { summarizeCount } from '@/domain/backupFile';
import { removeDuplicates } from '@/domain/collections';

import { createAccountStore } from './createStore';

const stateSchema = z.object({ usernames: z.array(z.string()) });

type BlockedMemberState = z.infer<typeof stateSchema>;

/** Ravelry's usernames are case-insensitive. */
function normalizeUsername(username: string): string {
  return username.toLowerCase();
}

function addUsernames(state: BlockedMemberState, usernames: string[]): BlockedMemberState {
  return { usernames: removeDuplicates([...state.usernames, ...usernames], normalizeUsername) };
}

export const useBlockedMemberStore = createAccountStore<BlockedMemberState>({
  name: 'blockedMembers',
  schema: stateSchema,
  initialState: { usernames: [] },
  merge: (current, restored) => addUsernames(current, restored.usernames),
  summarize: ({ usernames }) => summarizeCount(usernames.length, 'blocked member'),
});

export function useIsBlocked(username: string | null | undefined): boolean {
  return useBlockedMemberStore(({ usernames }) =>
    usernames.some((blocked) => normalizeUsername(blocked) === normalizeUsername(username ?? '')),
  );
}

export function blockMember(username: string): void {
  useBlockedMemberStore.setState((state) => addUsernames(state, [username]));
}

export function unblockMember(username: string): void {
  useBlockedMemberStore.setState(({ usernames }) => ({
    usernames: usernames.filter(
      (blocked) => normalizeUsername(blocked) !== normalizeUsername(username),
    ),
  }));
}
