import { z } from 'zod';

import {
  applyChanges,
  getJournalKey,
  readJournal,
  writeToJournal,
  type EntryChange,
} from './journal';
import { dataStorage } from './mmkv';

export interface StoreDefinition<State> {
  /** Part of the storage key and of the backup file, so it must never change. */
  name: string;
  schema: z.ZodType<State>;
  initialState: State;
  /** `migrations[0]` converts data version 1 to version 2, and so on. Append only. */
  migrations?: readonly ((previousState: unknown) => unknown)[];
}

const versionedStateSchema = z.object({ version: z.int().positive(), state: z.unknown() });

export type VersionedState = z.infer<typeof versionedStateSchema>;

export class StoreDataError extends Error {
  constructor(
    readonly storeName: string,
    readonly reason: 'invalid' | 'newer_version',
  ) {
    super(`Data of store "${storeName}" was rejected: ${reason}`);
    this.name = 'StoreDataError';
  }
}

function getDataVersion<State>(definition: StoreDefinition<State>): number {
  return (definition.migrations?.length ?? 0) + 1;
}

export function encodeState<State>(
  definition: StoreDefinition<State>,
  state: State,
): VersionedState {
  return { version: getDataVersion(definition), state };
}

/** Migrates `value` to the current data version and validates it, or throws a StoreDataError. */
export function decodeState<State>(definition: StoreDefinition<State>, value: unknown): State {
  const { data: stored } = versionedStateSchema.safeParse(value);
  if (!stored) throw new StoreDataError(definition.name, 'invalid');
  if (stored.version > getDataVersion(definition)) {
    throw new StoreDataError(definition.name, 'newer_version');
  }
  const pendingMigrations = definition.migrations?.slice(stored.version - 1) ?? [];
  try {
    return definition.schema.parse(
      pendingMigrations.reduce((state, migrate) => migrate(state), stored.state),
    );
  } catch {
    throw new StoreDataError(definition.name, 'invalid');
  }
}

const QUARANTINE_SEGMENT = '/unreadable/';

/** Moves the value of `key`, if any, to the first unused key of the form `<key>/unreadable/<n>`. */
function quarantineValue(key: string): void {
  const text = dataStorage.getString(key);
  if (text === undefined) return;
  let copyNumber = 1;
  while (dataStorage.contains(key + QUARANTINE_SEGMENT + copyNumber)) copyNumber += 1;
  dataStorage.set(key + QUARANTINE_SEGMENT + copyNumber, text);
  dataStorage.remove(key);
}

/** Returns the text of each quarantined value under `prefix`, by its key without `prefix`. */
export function readQuarantinedValues(prefix: string): Record<string, string> {
  return Object.fromEntries(
    dataStorage
      .getAllKeys()
      .filter((key) => key.startsWith(prefix) && key.includes(QUARANTINE_SEGMENT))
      .map((key) => [key.slice(prefix.length), dataStorage.getString(key) ?? '']),
  );
}

/** Returns null if `text` or the journal of `key` fails to decode. */
function parseSnapshot<State>(
  definition: StoreDefinition<State>,
  key: string,
  text: string,
): { state: State; isOutdated: boolean } | null {
  try {
    const { version, state } = JSON.parse(text);
    const changes = readJournal(key);
    return {
      state: decodeState(definition, { version, state: applyChanges(state, changes) }),
      isOutdated: changes.length > 0 || version < getDataVersion(definition),
    };
  } catch {
    return null;
  }
}

/** Returns the stored state. A value that fails to decode is quarantined, never overwritten. */
export function readState<State>(definition: StoreDefinition<State>, key: string): State {
  const text = dataStorage.getString(key);
  if (text === undefined) return definition.initialState;
  const snapshot = parseSnapshot(definition, key, text);
  if (!snapshot) {
    [getJournalKey(key), key].forEach(quarantineValue);
    return definition.initialState;
  }
  // This bounds the journal, and keeps it at the data version of its snapshot.
  if (snapshot.isOutdated) writeState(definition, key, snapshot.state);
  return snapshot.state;
}

export function writeState<State>(
  definition: StoreDefinition<State>,
  key: string,
  state: State,
): void {
  dataStorage.set(key, JSON.stringify(encodeState(definition, state)));
  dataStorage.remove(getJournalKey(key));
}

/** Stores only `change`, which produced `state`, unless there is no snapshot to apply it to. */
export function writeChange<State>(
  definition: StoreDefinition<State>,
  key: string,
  state: State,
  change: EntryChange,
): void {
  if (dataStorage.contains(key)) writeToJournal(key, change);
  else writeState(definition, key, state);
}
