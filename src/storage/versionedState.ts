import { z } from 'zod';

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

/** Moves `text` to the first unused key of the form `<key>/unreadable/<n>`. */
function quarantineValue(key: string, text: string): void {
  let copyNumber = 1;
  while (dataStorage.contains(`${key}/unreadable/${copyNumber}`)) copyNumber += 1;
  dataStorage.set(`${key}/unreadable/${copyNumber}`, text);
  dataStorage.remove(key);
}

/** Returns the stored state. A value that fails to decode is quarantined, never overwritten. */
export function readState<State>(definition: StoreDefinition<State>, key: string): State {
  const text = dataStorage.getString(key);
  if (text === undefined) return definition.initialState;
  try {
    return decodeState(definition, JSON.parse(text));
  } catch {
    quarantineValue(key, text);
    return definition.initialState;
  }
}

export function writeState<State>(
  definition: StoreDefinition<State>,
  key: string,
  state: State,
): void {
  dataStorage.set(key, JSON.stringify(encodeState(definition, state)));
}
