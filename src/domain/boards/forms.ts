import { z } from 'zod';

import { collapseWhitespace, formatCount, isWithinLength } from '../text';

export const MAX_REPLY_LENGTH = 20_000;
export const MAX_REPORT_DETAILS_LENGTH = 1_000;
export const MAX_SUPPORT_MESSAGE_LENGTH = 5_000;
const MAX_EMAIL_LENGTH = 254;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => isWithinLength(text, maxLength),
      `Shorten this to ${formatCount(maxLength, 'character')} or fewer.`,
    );
}

export const replySchema = z.object({ text: createTextSchema(MAX_REPLY_LENGTH).min(1) });

export const reportSchema = z.object({
  reason: z.enum(['spam', 'harassment', 'hate', 'explicit', 'other'], 'Choose a reason.'),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH),
});

export const supportSchema = z.object({
  message: createTextSchema(MAX_SUPPORT_MESSAGE_LENGTH).min(1, 'Tell us how we can help.'),
  email: createTextSchema(MAX_EMAIL_LENGTH).refine(
    (email) => email === '' || z.email().safeParse(email).success,
    'Enter an address like name@example.com, or leave this empty.',
  ),
});

export type ReplyValues = z.infer<typeof replySchema>;
export type ReportValues = z.infer<typeof reportSchema>;
export type SupportValues = z.infer<typeof supportSchema>;

/** Ignores differences in whitespace, which Ravelry may normalize. */
export function isSameText(first: string, second: string): boolean {
  return collapseWhitespace(first) === collapseWhitespace(second);
}
