import { z } from 'zod';

import { isWithinLength } from '../text';
import {
  MAX_BUNDLE_NAME_LENGTH,
  normalizeName,
  toMatchKey,
  type Bundle,
  type Collection,
  type Favorite,
} from './model';

export function findBundleByName(bundles: readonly Bundle[], name: string): Bundle | undefined {
  const matchKey = toMatchKey(name);
  return bundles.find((bundle) => toMatchKey(bundle.name) === matchKey);
}

export function createBundleFormSchema(
  otherBundles: readonly Bundle[],
): z.ZodType<{ name: string }, { name: string }> {
  return z.object({
    name: z
      .string()
      .overwrite(normalizeName)
      .min(1, 'Enter a name.')
      .refine(
        (name) => isWithinLength(name, MAX_BUNDLE_NAME_LENGTH),
        `Use ${MAX_BUNDLE_NAME_LENGTH} characters or fewer.`,
      )
      .refine(
        (name) => !findBundleByName(otherBundles, name),
        'You already have a bundle with this name.',
      ),
  });
}

export function sortBundles(bundles: readonly Bundle[]): Bundle[] {
  return [...bundles].sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns `favorite` without its memberships of bundles that are not in `bundles`. */
export function removeStaleMemberships(favorite: Favorite, bundles: readonly Bundle[]): Favorite {
  const bundleIds = favorite.bundleIds.filter((id) => bundles.some((bundle) => bundle.id === id));
  return bundleIds.length === favorite.bundleIds.length ? favorite : { ...favorite, bundleIds };
}

/** Removes the bundle and its memberships, and keeps its favorites. */
export function removeBundle(collection: Collection, bundleId: string): Collection {
  const bundles = collection.bundles.filter((bundle) => bundle.id !== bundleId);
  const favorites = Object.entries(collection.favorites).map(
    ([key, favorite]) => [key, removeStaleMemberships(favorite, bundles)] as const,
  );
  return { ...collection, bundles, favorites: Object.fromEntries(favorites) };
}

const MOSAIC_PHOTO_COUNT = 4;

export interface BundleSummary extends Bundle {
  favoriteCount: number;
  /** The first photos in the order of the favorites. */
  thumbUrls: string[];
}

export function summarizeBundles(
  bundles: readonly Bundle[],
  favorites: readonly Favorite[],
): BundleSummary[] {
  const summaries = new Map<string, BundleSummary>(
    sortBundles(bundles).map((bundle) => [
      bundle.id,
      { ...bundle, favoriteCount: 0, thumbUrls: [] },
    ]),
  );
  for (const { bundleIds, thumbUrl } of favorites) {
    for (const summary of bundleIds.flatMap((id) => summaries.get(id) ?? [])) {
      summary.favoriteCount += 1;
      if (thumbUrl && summary.thumbUrls.length < MOSAIC_PHOTO_COUNT)
        summary.thumbUrls.push(thumbUrl);
    }
  }
  return Array.from(summaries.values());
}
