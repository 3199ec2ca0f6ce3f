import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { applyChanges } from './journal';
import { dataStorage, removeKeysWithPrefix } from './mmkv';
import {
  decodeState,
  encodeState,
  readQuarantinedValues,
  readState,
  writeChange,
  writeState,
  type StoreDefinition,
  type VersionedState,
} from './versionedState';

export interface StoreOptions<State> extends StoreDefinition<State> {
  /** Includes the store in backups. Must be pure, and merging twice must equal merging once. */
  merge?: (current: State, restored: State) => State;
  /** Lines for the summary that precedes a restore, such as "12 favorites". */
  summarize?: (state: State) => string[];
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /**
   * Sets one entry of the record `field`, or deletes it if `value` is null. Unlike `setState`, it
   * serializes only that entry, so it suits a frequent change to a large store.
   */
  setEntry: <Field extends keyof State & string>(
    field: Field,
    key: string,
    value: State[Field][keyof State[Field]] | null,
  ) => void;
};

export type AccountStore<State> = PersistedStore<State> & {
  /** For asynchronous work that may finish after its member has signed out. */
  updateAccount: (userId: number, update: (state: State) => State) => void;
};

export interface PreparedMerge {
  summary: string[];
  apply: () => void;
  revert: () => void;
}

export interface BackupSource {
  exportState: () => VersionedState;
  /** Changes nothing. Throws a StoreDataError if `value` is not usable. */
  prepareMerge: (value: unknown) => PreparedMerge;
}

const reloadCallbacks = new Map<string, () => void>();
const backupSourcesByName = new Map<string, BackupSource>();
let activeUserId: number | null = null;

export const backupSources: ReadonlyMap<string, BackupSource> = backupSourcesByName;

function getAccountPrefix(userId: number): string {
  return `account/${userId}/`;
}

function registerBackupSource<State>(options: StoreOptions<State>, store: StoreApi<State>): void {
  const { merge, summarize } = options;
  if (!merge) return;
  backupSourcesByName.set(options.name, {
    exportState: () => encodeState(options, store.getState()),
    prepareMerge: (value) => {
      const current = store.getState();
      const restored = decodeState(options, value);
      const merged = decodeState(options, encodeState(options, merge(current, restored)));
      return {
        summary: summarize?.(restored) ?? [],
        apply: () => store.setState(merged, true),
        revert: () => store.setState(current, true),
      };
    },
  });
}

/** `getKey` returns null while the store has no owner; changes are then not stored. */
function createPersistedStore<State extends object>(
  options: StoreOptions<State>,
  getKey: () => string | null,
): PersistedStore<State> {
  function loadState(): State {
    const key = getKey();
    return key === null ? options.initialState : readState(options, key);
  }

  let storedState = loadState();
  const store = create<State>()(() => storedState);
  store.subscribe((state) => {
    const key = getKey();
    if (key === null || state === storedState) return;
    writeState(options, key, state);
    storedState = state;
  });
  reloadCallbacks.set(options.name, () => {
    storedState = loadState();
    store.setState(storedState, true);
  });
  registerBackupSource(options, store);

  function setEntry(field: string, entryKey: string, value: unknown): void {
    const key = getKey();
    const change = { field, key: entryKey, value };
    const state = applyChanges(store.getState(), [change]);
    if (key !== null) writeChange(options, key, state, change);
    storedState = state;
    store.setState(state, true);
  }

  return Object.assign(store, { setEntry });
}

/** A store that all accounts share. Its state is JSON data; `setState` writes it synchronously. */
export function createDeviceStore<State extends object>(
  options: StoreOptions<State>,
): PersistedStore<State> {
  return createPersistedStore(options, () => `device/${options.name}`);
}

/** Like `createDeviceStore`, but holds the data of the active account. It survives sign-out. */
export function createAccountStore<State extends object>(
  options: StoreOptions<State>,
): AccountStore<State> {
  const getKey = (userId: number): string => getAccountPrefix(userId) + options.name;
  const store = createPersistedStore(options, () =>
    activeUserId === null ? null : getKey(activeUserId),
  );

  function updateAccount(userId: number, update: (state: State) => State): void {
    if (userId === activeUserId) store.setState(update, true);
    else writeState(options, getKey(userId), update(readState(options, getKey(userId))));
  }

  return Object.assign(store, { updateAccount });
}

/** Reloads every store from storage, with the account stores holding the data of `userId`. */
export function activateAccount(userId: number | null): void {
  activeUserId = userId;
  reloadCallbacks.forEach((reload) => reload());
}

export function getActiveUserId(): number | null {
  return activeUserId;
}

/** Erases every account store of `userId`, quarantined values included. */
export function eraseAccountStores(userId: number): void {
  removeKeysWithPrefix(dataStorage, getAccountPrefix(userId));
  activateAccount(activeUserId);
}

/** Returns the stored values of `userId` that failed to decode, by store key. */
export function getQuarantinedValues(userId: number): Record<string, string> {
  return readQuarantinedValues(getAccountPrefix(userId));
}
