import type { Schemas } from '@/api/client';

import { formatCount, isWithinLength } from '../text';
import { normalizeNote } from './favoriteForm';
import {
  MAX_BUNDLE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  normalizeName,
  type Favorite,
} from './model';
import { normalizeTags } from './tags';

function truncateText(text: string, maxLength: number): string {
  return isWithinLength(text, maxLength)
    ? text
    : Array.from(text).slice(0, maxLength).join('').trim();
}

/** Returns the note and tags that `local` gets from `remote`, and a message for each omission. */
export function limitFavorite(
  local: Pick<Favorite, 'note' | 'tags'>,
  remote: Schemas['RemoteFavorite'],
): { note: string; tags: string[]; messages: string[] } {
  const allTags = normalizeTags([...local.tags, ...remote.tags]);
  const longTags = allTags.filter((tag) => !isWithinLength(tag, MAX_TAG_LENGTH));
  const validTags = allTags.filter((tag) => !longTags.includes(tag));
  const excessTags = validTags.slice(MAX_TAG_COUNT);
  const remoteNote = normalizeNote(remote.note);
  const note = local.note || truncateText(remoteNote, MAX_NOTE_LENGTH);

  const messages: string[] = [];
  if (longTags.length > 0) {
    messages.push(`Tags over ${MAX_TAG_LENGTH} characters were left out: ${longTags.join(', ')}`);
  }
  if (excessTags.length > 0) {
    messages.push(`Tags after the first ${MAX_TAG_COUNT} were left out: ${excessTags.join(', ')}`);
  }
  if (remoteNote !== '' && note !== remoteNote) {
    messages.push(
      local.note
        ? 'Your note on this phone was kept instead of the one on Ravelry.'
        : `The note was shortened to ${formatCount(MAX_NOTE_LENGTH, 'character')}.`,
    );
  }
  return { note, tags: validTags.slice(0, MAX_TAG_COUNT), messages };
}

/** Returns the local name of `remote`, and a message for each omission. */
export function limitBundle(remote: Schemas['RemoteBundle']): { name: string; messages: string[] } {
  const fullName = normalizeName(remote.name) || 'Untitled bundle';
  const name = truncateText(fullName, MAX_BUNDLE_NAME_LENGTH);
  const messages: string[] = [];
  if (name !== fullName) {
    messages.push(`The bundle’s name was shortened to ${MAX_BUNDLE_NAME_LENGTH} characters.`);
  }
  if (remote.hasNotes) messages.push('The bundle’s description was left out.');
  return { name, messages };
}
