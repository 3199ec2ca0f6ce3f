const countFormat = new Intl.NumberFormat('en-US');

/** Counts Unicode code points, as the server does; `text.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** `maxLength` is in code points, which never outnumber the UTF-16 units of `text.length`. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns, for example, "1 skein" or "2,000 skeins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Replaces the spaces in `text`, such as "3 skeins", with no-break spaces. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
