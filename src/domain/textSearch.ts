/** What a member types for the characters that NFKD does not decompose. */
const ASCII_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(ASCII_REPLACEMENTS).join('')}]`, 'g');

export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTER_PATTERN, (character) => ASCII_REPLACEMENTS[character] ?? character);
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
