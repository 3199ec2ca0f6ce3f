import { z } from 'zod';

import { collapseWhitespace, isWithinLength } from '../text';

export const FAVORITE_KINDS = ['pattern', 'yarn', 'project'] as const;
export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 30;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_BUNDLE_NAME_LENGTH = 50;

export type FavoriteKind = (typeof FAVORITE_KINDS)[number];

/** Returns `text` in NFC form, trimmed, with each run of whitespace replaced by one space. */
export function normalizeName(text: string): string {
  return collapseWhitespace(text.normalize('NFC'));
}

/** The form in which tags are stored and bundle names are compared. */
export function toMatchKey(text: string): string {
  return normalizeName(text.toLowerCase());
}

export function getFavoriteKey(target: { kind: FavoriteKind; remoteId: number }): string {
  return `${target.kind}:${target.remoteId}`;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => isWithinLength(text, maxLength));
}

const favoriteSchema = z.object({
  localId: z.string(),
  kind: z.enum(FAVORITE_KINDS),
  remoteId: z.int(),
  title: z.string(),
  thumbUrl: z.string().optional(),
  /** A pattern's designer or a yarn's company. */
  creatorName: z.string().optional(),
  /** Ravelry addresses a project by its owner and id. */
  ownerUsername: z.string().optional(),
  note: createTextSchema(MAX_NOTE_LENGTH),
  tags: z.array(createTextSchema(MAX_TAG_LENGTH).min(1)).max(MAX_TAG_COUNT),
  bundleIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
});

const bundleSchema = z.object({
  id: z.string(),
  name: createTextSchema(MAX_BUNDLE_NAME_LENGTH).min(1),
  createdAt: z.iso.datetime(),
});

export const collectionSchema = z.object({
  /** By `getFavoriteKey`, so an item cannot be favorited twice. */
  favorites: z
    .record(z.string(), favoriteSchema)
    .refine((favorites) =>
      Object.entries(favorites).every(([key, favorite]) => key === getFavoriteKey(favorite)),
    ),
  bundles: z.array(bundleSchema),
  /** What earlier imports copied. An import skips these, which preserves edits and removals. */
  importedKeys: z.array(z.string()),
  importedBundles: z.array(
    z.object({ remoteId: z.int(), bundleId: z.string(), favoriteKeys: z.array(z.string()) }),
  ),
});

export type Favorite = z.infer<typeof favoriteSchema>;
export type Bundle = z.infer<typeof bundleSchema>;
export type Collection = z.infer<typeof collectionSchema>;
export type FavoriteTarget = Pick<
  Favorite,
  'kind' | 'remoteId' | 'title' | 'thumbUrl' | 'creatorName' | 'ownerUsername'
>;

export const EMPTY_COLLECTION: Collection = {
  favorites: {},
  bundles: [],
  importedKeys: [],
  importedBundles: [],
};
