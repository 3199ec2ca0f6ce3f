import { joinUnique, removeDuplicates } from '../collections';
import { isWithinLength } from '../text';
import { findBundleByName } from './bundles';
import {
  MAX_NOTE_LENGTH,
  MAX_TAG_COUNT,
  toMatchKey,
  type Collection,
  type Favorite,
} from './model';

/** Keeps the text of both notes, unless their joined length exceeds MAX_NOTE_LENGTH. */
function mergeNotes(current: string, incoming: string): string {
  if (current.includes(incoming)) return current;
  if (incoming.includes(current)) return incoming;
  const joined = `${current}\n\n${incoming}`;
  return isWithinLength(joined, MAX_NOTE_LENGTH) ? joined : current;
}

/** Adds to `current` what it lacks. At a limit, its own note and tags take precedence. */
export function mergeFavorite(current: Favorite, incoming: Favorite): Favorite {
  return {
    ...current,
    note: mergeNotes(current.note, incoming.note),
    tags: joinUnique(current.tags, incoming.tags).slice(0, MAX_TAG_COUNT),
    bundleIds: joinUnique(current.bundleIds, incoming.bundleIds),
  };
}

/** Adds a backup to `current`. Bundles match by id, else by name. Nothing is removed. */
export function mergeCollections(current: Collection, restored: Collection): Collection {
  const bundles = [...current.bundles];
  const localBundleIds = new Map<string, string>();
  for (const bundle of restored.bundles) {
    const match =
      bundles.find(({ id }) => id === bundle.id) ?? findBundleByName(bundles, bundle.name);
    if (!match) bundles.push(bundle);
    localBundleIds.set(bundle.id, (match ?? bundle).id);
  }

  const favorites = { ...current.favorites };
  for (const [key, favorite] of Object.entries(restored.favorites)) {
    const incoming = {
      ...favorite,
      tags: favorite.tags.map(toMatchKey),
      bundleIds: favorite.bundleIds.flatMap((id) => localBundleIds.get(id) ?? []),
    };
    const base = favorites[key] ?? { ...incoming, tags: [], bundleIds: [] };
    favorites[key] = mergeFavorite(base, incoming);
  }

  const restoredImports = restored.importedBundles.map((entry) => ({
    ...entry,
    bundleId: localBundleIds.get(entry.bundleId) ?? entry.bundleId,
  }));
  return {
    favorites,
    bundles,
    importedKeys: joinUnique(current.importedKeys, restored.importedKeys),
    importedBundles: removeDuplicates(
      [...current.importedBundles, ...restoredImports],
      (entry) => entry.remoteId,
    ),
  };
}
