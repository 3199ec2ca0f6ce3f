import { joinUnique, removeDuplicates } from '../collections';
import { isWithinLength } from '../text';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, toMatchKey, type Favorite } from './model';

const MAX_SUGGESTION_COUNT = 8;

/** Commas, including the Arabic and East Asian ones, and line breaks. */
export const TAG_SEPARATOR = /[,،、，\r\n]/;

export function normalizeTags(texts: readonly string[]): string[] {
  return removeDuplicates(texts.map(toMatchKey).filter(Boolean), String);
}

/** Returns `tags` with the tags in the typed `text`. */
export function addTags(tags: readonly string[], text: string): string[] {
  return normalizeTags([...tags, ...text.split(TAG_SEPARATOR)]);
}

/** Returns the message for the limit that `tags` exceeds, or null. */
export function getTagsError(tags: readonly string[]): string | null {
  if (!tags.every((tag) => isWithinLength(tag, MAX_TAG_LENGTH))) {
    return `A tag can have up to ${MAX_TAG_LENGTH} characters.`;
  }
  return tags.length > MAX_TAG_COUNT ? `A favorite can have up to ${MAX_TAG_COUNT} tags.` : null;
}

/** Returns each tag of `favorites` once, the most used first. */
export function rankTags(favorites: readonly Favorite[]): string[] {
  const counts = new Map<string, number>();
  for (const { tags } of favorites) {
    for (const tag of tags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return Array.from(counts)
    .sort(([tag, count], [otherTag, otherCount]) => otherCount - count || (tag < otherTag ? -1 : 1))
    .map(([tag]) => tag);
}

/** Returns the unused tags that contain `text`, those that start with it first. */
export function suggestTags(
  rankedTags: readonly string[],
  usedTags: readonly string[],
  text: string,
): string[] {
  const typedTag = toMatchKey(text);
  const matches = rankedTags.filter((tag) => tag.includes(typedTag) && !usedTags.includes(tag));
  const prefixMatches = matches.filter((tag) => tag.startsWith(typedTag));
  return joinUnique(prefixMatches, matches).slice(0, MAX_SUGGESTION_COUNT);
}
