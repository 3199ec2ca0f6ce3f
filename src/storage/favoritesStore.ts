import { randomUUID } from 'expo-crypto';

import { removeBundle, removeStaleMemberships } from '@/domain/favorites/bundles';
import { mergeCollections, mergeFavorite } from '@/domain/favorites/merge';
import {
  collectionSchema,
  EMPTY_COLLECTION,
  getFavoriteKey,
  type Collection,
  type Favorite,
  type FavoriteTarget,
} from '@/domain/favorites/model';
import { formatCount } from '@/domain/text';

import { createAccountStore, getActiveUserId } from './createStore';

export const useFavoritesStore = createAccountStore<Collection>({
  name: 'favorites',
  schema: collectionSchema,
  initialState: EMPTY_COLLECTION,
  merge: mergeCollections,
  summarize: ({ favorites, bundles }) => [
    formatCount(Object.keys(favorites).length, 'favorite'),
    formatCount(bundles.length, 'bundle'),
  ],
});

function setFavorite(key: string, favorite: Favorite | null): void {
  const favorites = { ...useFavoritesStore.getState().favorites };
  if (favorite) favorites[key] = favorite;
  else delete favorites[key];
  useFavoritesStore.setState({ favorites });
}

export function getFavorite(key: string): Favorite | undefined {
  return useFavoritesStore.getState().favorites[key];
}

function putFavorite(favorite: Favorite): void {
  const { bundles } = useFavoritesStore.getState();
  setFavorite(getFavoriteKey(favorite), removeStaleMemberships(favorite, bundles));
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
  setFavorite(key, null);
  return () => {
    if (!removed || userId !== getActiveUserId()) return;
    const addedSince = getFavorite(key);
    putFavorite(addedSince ? mergeFavorite(addedSince, removed) : removed);
  };
}

/** `name` must have passed `createBundleFormSchema`. Returns the id of the bundle. */
export function createBundle(name: string): string {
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
