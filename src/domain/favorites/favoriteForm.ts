import { z } from 'zod';

import { formatCount, isWithinLength } from '../text';
import { MAX_NOTE_LENGTH } from './model';
import { addTags, getTagsError } from './tags';

export function normalizeNote(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

export const favoriteFormSchema = z
  .object({
    note: z
      .string()
      .overwrite(normalizeNote)
      .refine(
        (note) => isWithinLength(note, MAX_NOTE_LENGTH),
        `Use ${formatCount(MAX_NOTE_LENGTH, 'character')} or fewer.`,
      ),
    tags: z.array(z.string()),
    /** What is typed in the tag field but not added yet. Saving adds it. */
    tagText: z.string(),
    bundleIds: z.array(z.string()),
  })
  .superRefine(({ tags, tagText }, context) => {
    const message = getTagsError(addTags(tags, tagText));
    if (message) context.addIssue({ code: 'custom', path: ['tagText'], message });
  });

export type FavoriteFormValues = z.infer<typeof favoriteFormSchema>;
