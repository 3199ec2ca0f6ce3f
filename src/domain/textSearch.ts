function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Matches a text that contains every word of `searchText`, ignoring case and accents. */
export function createTextMatcher(searchText: string): (text: string) => boolean {
  const words = normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
  return (text) => {
    const normalizedText = normalizeForSearch(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
