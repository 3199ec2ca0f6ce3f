import { randomUUID } from 'expo-crypto';

import { summarizeCount } from '@/domain/backupFile';
import { findBundleByName, removeBundle, removeStaleMemberships } from '@/domain/favorites/bundles';
import { mergeCollections, mergeFavorite } from '@/domain/favorites/merge';
import {
  collectionSchema,
  EMPTY_COLLECTION,
  getFavoriteKey,
  type Collection,
  type Favorite,
  type FavoriteTarget,
} from '@/domain/favorites/model';
import {
  applyImport,
  type ImportReport,
  type RemoteCollection,
} from '@/domain/favorites/ravelryImport';

import { createAccountStore, getActiveUserId } from './createStore';

export const useFavoritesStore = createAccountStore<Collection>({
  name: 'favorites',
  schema: collectionSchema,
  initialState: EMPTY_COLLECTION,
  merge: mergeCollections,
  summarize: ({ favorites, bundles }) => [
    ...summarizeCount(Object.keys(favorites).length, 'favorite'),
    ...summarizeCount(bundles.length, 'bundle'),
  ],
});

export function getFavorite(key: string): Favorite | undefined {
  return useFavoritesStore.getState().favorites[key];
}

function putFavorite(favorite: Favorite): void {
  const { bundles } = useFavoritesStore.getState();
  useFavoritesStore.setEntry(
    'favorites',
    getFavoriteKey(favorite),
    removeStaleMemberships(favorite, bundles),
  );
}

/** Does nothing if `target` is already a favorite. */
export function addFavorite(target: FavoriteTarget): void {
  if (getFavorite(getFavoriteKey(target))) return;
  putFavorite({
    ...target,
    localId: randomUUID(),
    note: '',
    tags: [],
    bundleIds: [],
    createdAt: new Date().toISOString(),
  });
}

export function updateFavorite(
  key: string,
  changes: Partial<Pick<Favorite, 'note' | 'tags' | 'bundleIds'>>,
): void {
  const favorite = getFavorite(key);
  if (favorite) putFavorite({ ...favorite, ...changes });
}

/** Returns a function that undoes the removal, unless another account is active by then. */
export function removeFavorite(key: string): () => void {
  const removed = getFavorite(key);
  const userId = getActiveUserId();
  useFavoritesStore.setEntry('favorites', key, null);
  return () => {
    if (!removed || userId !== getActiveUserId()) return;
    const addedSince = getFavorite(key);
    putFavorite(addedSince ? mergeFavorite(addedSince, removed) : removed);
  };
}

/** `name` must have passed `createBundleFormSchema`. Returns the id of the bundle of that name. */
export function createBundle(name: string): string {
  const existing = findBundleByName(useFavoritesStore.getState().bundles, name);
  if (existing) return existing.id;
  const bundle = { id: randomUUID(), name, createdAt: new Date().toISOString() };
  useFavoritesStore.setState(({ bundles }) => ({ bundles: [...bundles, bundle] }));
  return bundle.id;
}

export function renameBundle(bundleId: string, name: string): void {
  useFavoritesStore.setState(({ bundles }) => ({
    bundles: bundles.map((bundle) => (bundle.id === bundleId ? { ...bundle, name } : bundle)),
  }));
}

export function deleteBundle(bundleId: string): void {
  useFavoritesStore.setState((collection) => removeBundle(collection, bundleId));
}

/** Applies the whole import in one write. */
export function importCollection(remote: RemoteCollection): ImportReport {
  const { collection, report } = applyImport(useFavoritesStore.getState(), remote, {
    createId: randomUUID,
    now: new Date().toISOString(),
  });
  useFavoritesStore.setState(collection);
  return report;
}
