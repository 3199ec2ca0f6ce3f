import { dataStorage } from './mmkv';

type Entries = Record<string, unknown>;

/** Sets `state[field][key]` to `value`, or deletes that entry if `value` is null. */
export interface EntryChange {
  field: string;
  key: string;
  value: unknown;
}

export function getJournalKey(storeKey: string): string {
  return `${storeKey}/journal`;
}

/** Returns a copy of `state` with `changes` applied in order. Each changed field is copied once. */
export function applyChanges<State extends object>(
  state: State,
  changes: readonly EntryChange[],
): State {
  const changedFields: Record<string, Entries> = {};
  for (const { field, key, value } of changes) {
    const entries = changedFields[field] ?? { ...(state[field as keyof State] as Entries) };
    changedFields[field] = entries;
    if (value === null) delete entries[key];
    else entries[key] = value;
  }
  return { ...state, ...changedFields };
}

/** The journal has one line of JSON per entry: `change` replaces an earlier change of its entry. */
export function writeToJournal(storeKey: string, change: EntryChange): void {
  const otherChanges = readJournal(storeKey).filter(
    ({ field, key }) => field !== change.field || key !== change.key,
  );
  const lines = [...otherChanges, change].map((entry) => `${JSON.stringify(entry)}\n`);
  dataStorage.set(getJournalKey(storeKey), lines.join(''));
}

/** Throws if a line is not JSON. */
export function readJournal(storeKey: string): EntryChange[] {
  const lines = dataStorage.getString(getJournalKey(storeKey))?.split('\n') ?? [];
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}
