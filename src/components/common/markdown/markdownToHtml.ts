import { Marked } from 'marked';

/** A noncharacter that stands for a literal asterisk while the Markdown parser runs. */
const ASTERISK_PLACEHOLDER = '\ufdd0';

/** "rep from *" or "from ** to **"; the group is the repeat marker. */
const REPEAT_REFERENCE = /\b(?:from|to|between)\s+(\*{1,2})(?=[\s.,;:)]|$)/gi;

/** A single asterisk that opens a stitch sequence ("*k2, p2") or multiplies ("2*3"). */
const LITERAL_ASTERISK =
  /(?:^|[^*])\*[[(]?(?:[kp]\d|m1|sl ?\d|ch ?\d|(?:yo|ssk|kfb|\d* ?(?:sc|h?dc|tr))\b)|\d\*\d/i;

const HTML_TAG_NAMES = new Set(
  `a abbr b big blockquote body br caption center cite code dd del details div dl dt em embed font h1 h2 h3 h4 h5 h6 head hr html i iframe img ins li mark object ol p pre s script small span strike strong style sub summary sup svg table tbody td tfoot th thead title tr tt u ul`.split(
    ' ',
  ),
);

const markdownParser = new Marked({
  breaks: true,
  tokenizer: {
    // Without these two block rules, indented text and text in HTML tags keep their formatting.
    code: () => undefined,
    html: () => undefined,
    // Ravelry's dialect accepts "**Yarn: **" and "**Yarn:**DK", which CommonMark rejects.
    emStrong(source) {
      const [raw, text] = /^\*\*([^*\s][^*\n]*)\*\*(?!\*)/.exec(source) ?? [];
      if (!raw || !text) return false;
      return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
    },
  },
  renderer: {
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
    // A single tilde means "approximately".
    del({ raw, tokens }) {
      return raw.startsWith('~~') ? false : `~${this.parser.parseInline(tokens)}~`;
    },
    // A word in angle brackets, such as "<grin>", is prose.
    html({ text }) {
      const tagName = /^<\/?(\w+)>$/.exec(text)?.[1]?.toLowerCase();
      return tagName && !HTML_TAG_NAMES.has(tagName) ? `&lt;${text.slice(1)}` : text;
    },
  },
});

function protectAsterisks(line: string): string {
  const literalMarkers = new Set(Array.from(line.matchAll(REPEAT_REFERENCE), (match) => match[1]));
  if (LITERAL_ASTERISK.test(line)) literalMarkers.add('*');
  return line.replace(/\\\*|\*+/g, (marker) =>
    literalMarkers.has(marker) ? ASTERISK_PLACEHOLDER.repeat(marker.length) : marker,
  );
}

/** Returns unsanitized HTML, whose text must pass through `restoreAsterisks`. */
export function convertMarkdownToHtml(source: string): string {
  const lines = source
    .split(/\r\n?|\n/)
    .map((line) => protectAsterisks(line).replace(/^(#{2,6})(?=[^\s#])/, '$1 '));
  return markdownParser.parse(lines.join('\n'), { async: false });
}

export function restoreAsterisks(text: string): string {
  return text.replaceAll(ASTERISK_PLACEHOLDER, '*');
}
