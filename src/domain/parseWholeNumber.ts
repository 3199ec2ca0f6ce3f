/** The zero of each script that phone keypads produce. Its other nine digits follow in Unicode. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0e50, // Thai
  0x1040, // Myanmar
  0xff10, // Full-width
];

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([\s,\u066c]\d{3})+)$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Accepts thousands separators ("1,200", "1 200"). Returns null for "4 2", "1.5" or "-3". */
export function parseWholeNumber(text: string): number | null {
  const normalized = Array.from(text.replace(DIRECTION_MARKS, '').trim(), toAsciiDigit).join('');
  return WHOLE_NUMBER.test(normalized) ? Number(normalized.replace(/\D/g, '')) : null;
}
