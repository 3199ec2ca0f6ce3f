export type TextFormat = 'bold' | 'italic' | 'link' | 'quote' | 'list';

export interface Selection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  selection: Selection;
}

const URL_PLACEHOLDER = 'https://';

function replaceRange(text: string, { start, end }: Selection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

function selectRange(start: number, length: number): Selection {
  return { start, end: start + length };
}

/** Markdown ignores a marker that has whitespace on its inner side. */
function trimSelection({ text, selection }: EditedText): Selection {
  const selected = text.slice(selection.start, selection.end);
  return selectRange(selection.end - selected.trimStart().length, selected.trim().length);
}

function toggleEmphasis(input: EditedText, marker: '*' | '**'): EditedText {
  const { text } = input;
  const range = trimSelection(input);
  const selected = text.slice(range.start, range.end);
  const asteriskCount = Math.min(
    text.slice(Math.max(0, range.start - 3), range.start).replace(/^[^]*[^*]/, '').length,
    text.slice(range.end, range.end + 3).replace(/[^*][^]*$/, '').length,
  );
  // One asterisk is italic, two are bold, and three are both.
  const isApplied = marker === '*' ? asteriskCount % 2 === 1 : asteriskCount >= 2;
  if (isApplied) {
    const outer = { start: range.start - marker.length, end: range.end + marker.length };
    return {
      text: replaceRange(text, outer, selected),
      selection: selectRange(outer.start, selected.length),
    };
  }
  // Emphasis cannot span paragraphs, so each line gets its own markers.
  const marked = selected.replace(/\s*\n\s*/g, (separator) => marker + separator + marker);
  return {
    text: replaceRange(text, range, marker + marked + marker),
    selection: selectRange(range.start + marker.length, marked.length),
  };
}

/** Selects the part that is still to be written: the label of a URL, or else the URL. */
function insertLink(input: EditedText): EditedText {
  const range = trimSelection(input);
  const selected = input.text.slice(range.start, range.end);
  const isUrl = /^https?:\/\/\S+$/i.test(selected);
  const label = isUrl || selected === '' ? 'link' : selected;
  return {
    text: replaceRange(input.text, range, `[${label}](${isUrl ? selected : URL_PLACEHOLDER})`),
    selection: isUrl
      ? selectRange(range.start + '['.length, label.length)
      : selectRange(range.start + `[${label}](`.length, URL_PLACEHOLDER.length),
  };
}

function toggleLinePrefix({ text, selection }: EditedText, prefix: string): EditedText {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineBreakIndex = text.indexOf('\n', selection.end);
  const range = { start, end: lineBreakIndex < 0 ? text.length : lineBreakIndex };
  const lines = text.slice(range.start, range.end).split('\n');
  const isApplied = lines.every((line) => line.startsWith(prefix));
  const replacement = lines
    .map((line) => (isApplied ? line.slice(prefix.length) : prefix + line))
    .join('\n');
  return {
    text: replaceRange(text, range, replacement),
    selection: selectRange(start + replacement.length, 0),
  };
}

/** Adds or removes Markdown around the selection, and returns the selection that follows. */
export function applyFormat({ text, selection }: EditedText, format: TextFormat): EditedText {
  // Android reports a backward selection with start after end.
  const start = Math.min(selection.start, selection.end, text.length);
  const end = Math.min(Math.max(selection.start, selection.end), text.length);
  const input = { text, selection: { start, end } };
  switch (format) {
    case 'bold':
      return toggleEmphasis(input, '**');
    case 'italic':
      return toggleEmphasis(input, '*');
    case 'link':
      return insertLink(input);
    case 'quote':
      return toggleLinePrefix(input, '> ');
    case 'list':
      return toggleLinePrefix(input, '- ');
  }
}

/** Appends `quoted` as a block quote, followed by an empty paragraph for the answer. */
export function appendQuote(text: string, quoted: string): string {
  const quote = quoted
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => `> ${line}`.trimEnd())
    .join('\n');
  return `${text.trim() === '' ? '' : `${text.trimEnd()}\n\n`}${quote}\n\n`;
}
