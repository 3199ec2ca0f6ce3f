export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function splitSearchWords(searchText: string): string[] {
  return normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
}

/** Matches a text that contains every word of `searchText`, ignoring case and accents. */
export function createTextMatcher(searchText: string): (text: string) => boolean {
  const words = splitSearchWords(searchText);
  return (text) => {
    const normalizedText = normalizeForSearch(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
