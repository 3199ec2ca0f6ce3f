import { backupSources, type PreparedMerge } from './createStore';
import { StoreDataError, type VersionedState } from './versionedState';

/** Returns the state of every store that declares `merge`, by store name. */
export function exportStores(): Record<string, VersionedState> {
  return Object.fromEntries(
    Array.from(backupSources, ([name, source]) => [name, source.exportState()]),
  );
}

function prepareMerges(exportedStores: Record<string, unknown>): PreparedMerge[] {
  const unknownName = Object.keys(exportedStores).find((name) => !backupSources.has(name));
  if (unknownName !== undefined) throw new StoreDataError(unknownName, 'newer_version');
  return Array.from(backupSources)
    .filter(([name]) => name in exportedStores)
    .map(([name, source]) => source.prepareMerge(exportedStores[name]));
}

/** Validates `exportedStores` and describes its content. Throws a StoreDataError. */
export function summarizeStores(exportedStores: Record<string, unknown>): string[] {
  return prepareMerges(exportedStores).flatMap((merge) => merge.summary);
}

/** Merges `exportedStores` into the current stores. If it throws, no store has changed. */
export function mergeStores(exportedStores: Record<string, unknown>): void {
  const merges = prepareMerges(exportedStores);
  const startedMerges: PreparedMerge[] = [];
  try {
    for (const merge of merges) {
      startedMerges.push(merge);
      merge.apply();
    }
  } catch (error) {
    startedMerges.forEach((merge) => merge.revert());
    throw error;
  }
}
