import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { get as getEmoji } from 'node-emoji';

import type { Block, Span, SpanFormat } from './markdownBlocks';
import { convertMarkdownToHtml, restoreAsterisks } from './markdownToHtml';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

interface ParseContext {
  format: SpanFormat;
  /** The number of enclosing quotes, lists and tables. */
  depth: number;
  isPreformatted: boolean;
  imageBaseUrl: string;
}

const BASE_URL = 'https://www.ravelry.com';

/** Deeper containers are flattened, since each level takes width from the text. */
const MAX_DEPTH = 5;

const DROPPED_TAGS = new Set([
  'script',
  'style',
  'iframe',
  'object',
  'embed',
  'svg',
  'head',
  'title',
]);
const PARAGRAPH_TAGS = new Set([
  'p',
  'div',
  'center',
  'pre',
  'blockquote',
  'li',
  'tr',
  'dt',
  'dd',
  'summary',
]);

const TAG_FORMATS = new Map<string, SpanFormat>([
  ['b', { isBold: true }],
  ['strong', { isBold: true }],
  ['th', { isBold: true }],
  ['i', { isItalic: true }],
  ['em', { isItalic: true }],
  ['cite', { isItalic: true }],
  ['u', { isUnderlined: true }],
  ['ins', { isUnderlined: true }],
  ['s', { isStruck: true }],
  ['strike', { isStruck: true }],
  ['del', { isStruck: true }],
  ['code', { isCode: true }],
]);

/** Returns `reference` as an absolute URL, or undefined unless it is a valid http or https URL. */
function resolveWebUrl(reference = '', baseUrl = BASE_URL): string | undefined {
  const normalizedReference = restoreAsterisks(reference)
    .trim()
    .replace(/^www\./i, 'https://www.');
  if (normalizedReference === '') return undefined;
  try {
    const url = new URL(normalizedReference, baseUrl);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url.href : undefined;
  } catch {
    return undefined;
  }
}

/** A code directly after a letter or digit stays text, as in the size list "90:100:110". */
function replaceEmojiCodes(text: string): string {
  return text.replace(/\B:([\w+-]+):/g, (code, name: string) => getEmoji(name) ?? code);
}

/** Reduces a reference link without a definition, such as "[Gloss DK][3]", to its label. */
function removeUndefinedReferences(text: string): string {
  return text.replace(/\[([A-Z][a-z]{2}[^[\]]*)\]\[\d+\]/g, '$1');
}

function parseText(data: string, { format, isPreformatted }: ParseContext): Span {
  const text = restoreAsterisks(isPreformatted ? data : data.replace(/[ \t\n]+/g, ' '));
  return {
    ...format,
    text: format.isCode ? text : replaceEmojiCodes(removeUndefinedReferences(text)),
  };
}

function isElement(node: HtmlNode): node is HtmlElement {
  return ElementType.isTag(node);
}

function getChildElements(element: HtmlElement): HtmlElement[] {
  return element.children.filter(isElement);
}

/** Reports whether `element` has text that is in no descendant named in `tagNames`. */
function hasTextOutside(element: HtmlElement, tagNames: string[]): boolean {
  return element.children.some((child) =>
    isElement(child)
      ? !tagNames.includes(child.name) && hasTextOutside(child, tagNames)
      : DomUtils.textContent(child).trim() !== '',
  );
}

/** Returns undefined for other elements and for malformed containers, which render as plain text. */
function parseContainer(element: HtmlElement, parentContext: ParseContext): Block | undefined {
  const context = { ...parentContext, depth: parentContext.depth + 1 };
  if (element.name === 'blockquote')
    return { type: 'quote', blocks: parseBlocks(element.children, context) };

  if ((element.name === 'ul' || element.name === 'ol') && !hasTextOutside(element, ['li'])) {
    const firstNumber = Number(/^\d+$/.exec(element.attribs.start ?? '')?.[0] ?? 1);
    const items = getChildElements(element)
      .map((child) => parseBlocks([child], context))
      .filter((blocks) => blocks.length > 0)
      .map((blocks, index) => ({
        marker: element.name === 'ol' ? `${firstNumber + index}.` : '•',
        blocks,
      }));
    return items.length > 0 ? { type: 'list', items } : undefined;
  }

  if (element.name === 'table' && !hasTextOutside(element, ['td', 'th'])) {
    const rows = getChildElements(element)
      .flatMap((child) => (child.name === 'tr' ? [child] : getChildElements(child)))
      .map((row) =>
        getChildElements(row)
          .filter((cell) => cell.name !== 'br')
          .map((cell) => parseBlocks([cell], context)),
      );
    return { type: 'table', rows: rows.filter((cells) => cells.length > 0) };
  }
  return undefined;
}

function parseNode(node: HtmlNode, parentContext: ParseContext): (Block | Span)[] {
  if (node.type === ElementType.Text) return [parseText(node.data, parentContext)];
  if (!isElement(node) || DROPPED_TAGS.has(node.name)) return [];
  if (node.name === 'br') return [{ text: '\n' }];
  if (node.name === 'hr') return [{ type: 'rule' }];
  if (node.name === 'img') {
    const url = resolveWebUrl(node.attribs.src, parentContext.imageBaseUrl);
    const description = restoreAsterisks(node.attribs.alt ?? '');
    return url ? [{ type: 'image', url, description, linkUrl: parentContext.format.linkUrl }] : [];
  }

  const container = parentContext.depth < MAX_DEPTH && parseContainer(node, parentContext);
  if (container) return [container];

  const format =
    node.name === 'a' ? { linkUrl: resolveWebUrl(node.attribs.href) } : TAG_FORMATS.get(node.name);
  const context = {
    ...parentContext,
    format: { ...parentContext.format, ...format },
    isPreformatted: parentContext.isPreformatted || node.name === 'pre',
  };
  if (/^h[1-6]$/.test(node.name)) {
    return parseBlocks(node.children, context).map((block) =>
      block.type === 'paragraph' ? { ...block, type: 'heading' } : block,
    );
  }
  if (PARAGRAPH_TAGS.has(node.name)) return parseBlocks(node.children, context);
  return node.children.flatMap((child) => parseNode(child, context));
}

/** Returns one paragraph without surrounding whitespace, or none if `spans` is blank. */
function createParagraphs(spans: Span[]): Block[] {
  const isVisible = spans.map((span) => span.text.trim() !== '');
  if (!isVisible.includes(true)) return [];
  const trimmedSpans = spans
    .slice(isVisible.indexOf(true), isVisible.lastIndexOf(true) + 1)
    .map((span, index, { length }) => {
      const text = index === 0 ? span.text.trimStart() : span.text;
      return { ...span, text: index === length - 1 ? text.trimEnd() : text };
    });
  return [{ type: 'paragraph', spans: trimmedSpans }];
}

function parseBlocks(nodes: HtmlNode[], context: ParseContext): Block[] {
  const blocks: Block[] = [];
  let pendingSpans: Span[] = [];
  for (const item of nodes.flatMap((node) => parseNode(node, context))) {
    if ('type' in item) {
      blocks.push(...createParagraphs(pendingSpans), item);
      pendingSpans = [];
    } else {
      pendingSpans.push(item);
    }
  }
  return [...blocks, ...createParagraphs(pendingSpans)];
}

/** Parses Markdown with embedded HTML into blocks that hold only text, formats and web URLs. */
export function parseMarkdown(source: string, imageBaseUrl = BASE_URL): Block[] {
  try {
    const { children } = parseDocument(convertMarkdownToHtml(source));
    return parseBlocks(children, { format: {}, depth: 0, isPreformatted: false, imageBaseUrl });
  } catch {
    // Thousands of nested quotes or tags overflow the stack; one such post must not break a topic.
    return createParagraphs([{ text: source }]);
  }
}
