import type { Schemas } from '@/api/client';

import { joinUnique, removeDuplicates } from '../collections';
import { findBundleByName } from './bundles';
import { limitBundle, limitFavorite } from './importLimits';
import { getFavoriteKey, type Collection } from './model';

type RemoteBundle = Schemas['RemoteBundle'] & { items: Schemas['RemoteBundleItem'][] };

export interface RemoteCollection {
  favorites: Schemas['RemoteFavorite'][];
  bundles: RemoteBundle[];
  unsupportedCount: number;
  unavailableCount: number;
}

/** A favorite or bundle that was not copied in full. */
export interface ImportIssue {
  key: string;
  title: string;
  messages: string[];
}

export interface ImportReport {
  addedCount: number;
  addedBundleCount: number;
  existingCount: number;
  /** Favorites of an earlier import that the member has removed since. */
  removedCount: number;
  unsupportedCount: number;
  unavailableCount: number;
  issues: ImportIssue[];
}

interface ImportEnvironment {
  createId: () => string;
  now: string;
}

/** The functions below mutate `collection`, which is a copy, and `report`. */
interface ImportRun extends ImportEnvironment {
  collection: Collection;
  report: ImportReport;
}

function addIssue({ report }: ImportRun, issue: ImportIssue): void {
  if (issue.messages.length > 0) report.issues.push(issue);
}

function copyFavorite(run: ImportRun, key: string, remote: Schemas['RemoteFavorite']): void {
  const local = run.collection.favorites[key] ?? {
    ...remote,
    localId: run.createId(),
    note: '',
    tags: [],
    bundleIds: [],
    createdAt: new Date(remote.createdAt ?? run.now).toISOString(),
  };
  const { note, tags, messages } = limitFavorite(local, remote);
  run.collection.favorites[key] = { ...local, note, tags };
  addIssue(run, { key, title: remote.title, messages });
}

function importFavorites(run: ImportRun, favorites: RemoteCollection['favorites']): void {
  const { collection, report } = run;
  const importedKeys = new Set(collection.importedKeys);
  // An edit on Ravelry during the paging can shift a favorite onto a second page.
  for (const remote of removeDuplicates(favorites, getFavoriteKey)) {
    const key = getFavoriteKey(remote);
    if (key in collection.favorites) report.existingCount += 1;
    else if (importedKeys.has(key)) report.removedCount += 1;
    else report.addedCount += 1;
    if (!importedKeys.has(key)) copyFavorite(run, key, remote);
    importedKeys.add(key);
  }
  collection.importedKeys = Array.from(importedKeys);
}

/** Returns the id of the local bundle with the name of `remote`, which it creates if absent. */
function copyBundle(run: ImportRun, remote: RemoteBundle): string {
  const { name, messages } = limitBundle(remote);
  const existing = findBundleByName(run.collection.bundles, name);
  const bundle = existing ?? { id: run.createId(), name, createdAt: run.now };
  if (existing) {
    messages.push(`Its favorites were added to your bundle “${existing.name}”.`);
  } else {
    run.collection.bundles.push(bundle);
    run.report.addedBundleCount += 1;
  }
  addIssue(run, { key: `bundle:${remote.id}`, title: remote.name || name, messages });
  return bundle.id;
}

function importBundle(run: ImportRun, remote: RemoteBundle): void {
  const { collection } = run;
  const previous = collection.importedBundles.find(({ remoteId }) => remoteId === remote.id);
  const bundleId = previous?.bundleId ?? copyBundle(run, remote);
  const wasDeleted = !collection.bundles.some(({ id }) => id === bundleId);
  if (wasDeleted) return;

  const favoriteKeys = new Set(previous?.favoriteKeys);
  for (const key of remote.items.map(getFavoriteKey)) {
    const favorite = collection.favorites[key];
    if (!favorite || favoriteKeys.has(key)) continue;
    const bundleIds = joinUnique(favorite.bundleIds, [bundleId]);
    collection.favorites[key] = { ...favorite, bundleIds };
    favoriteKeys.add(key);
  }
  collection.importedBundles = [
    ...collection.importedBundles.filter((entry) => entry !== previous),
    { remoteId: remote.id, bundleId, favoriteKeys: Array.from(favoriteKeys) },
  ];
}

/** Copies each favorite, bundle and membership of `remote` once, so later local edits persist. */
export function applyImport(
  current: Collection,
  remote: RemoteCollection,
  environment: ImportEnvironment,
): { collection: Collection; report: ImportReport } {
  const collection = {
    ...current,
    favorites: { ...current.favorites },
    bundles: [...current.bundles],
  };
  const report: ImportReport = {
    addedCount: 0,
    addedBundleCount: 0,
    existingCount: 0,
    removedCount: 0,
    unsupportedCount: remote.unsupportedCount,
    unavailableCount: remote.unavailableCount,
    issues: [],
  };
  const run = { ...environment, collection, report };
  importFavorites(run, remote.favorites);
  remote.bundles.forEach((bundle) => importBundle(run, bundle));
  return { collection, report };
}
