const countFormat = new Intl.NumberFormat('en-US');

/** Counts Unicode code points, as the server does; `text.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns, for example, "1 skein" or "2,000 skeins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
