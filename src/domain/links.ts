/** What a Ravelry link refers to. Only a topic carries its id; the server resolves the others. */
export type LinkTarget =
  | { kind: 'pattern' | 'yarn'; permalink: string }
  | { kind: 'project' | 'stash'; username: string; permalink: string }
  | { kind: 'topic'; topicId: number; postNumber?: number }
  | { kind: 'short'; code: string; username?: string };

export interface Link {
  /** An http or https URL, for the in-app browser. */
  url: string;
  isRavelry: boolean;
  /** Null if the app has no screen for the link. */
  target: LinkTarget | null;
}

const SITE_ORIGIN = 'https://www.ravelry.com';
const MAX_URL_LENGTH = 4096;

// React Native's URL class is a partial implementation, so the URL is split here.
const URL_PATTERN = /^(?:(https?):\/\/)?([^/?#\s]+)(\/[^?#]*)?(?:\?[^#]*)?(?:#(.*))?$/i;
const APP_SCHEME_PATTERN = /^woolwren:\/\/+/i;
const DOMAIN_PATTERN = /^(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?$/u;
const SITE_HOST_PATTERN = /^(?:www\.)?ravelry\.com(?::80|:443)?$/i;
const SHORT_HOST_PATTERN = /^(?:www\.)?ravel\.me(?::80|:443)?$/i;
const SEGMENT_PATTERN = /^[\p{L}\p{N}_-][\p{L}\p{N}_.-]{0,199}$/u;
const POSITIVE_INTEGER_PATTERN = /^[1-9]\d{0,9}$/;

// "](" separates the label of a Markdown link, which can be a URL too, from its address.
const WORD_SEPARATOR_PATTERN = /[\s<>"“”‘’—«»、。「」（）！，]+|\]\(/;
const SCHEME_PATTERN = /(?:https?|woolwren):\/\//i;
const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+/u;
const TRAILING_PUNCTUATION_PATTERN = /[^\p{L}\p{N}/=_-]+$/u;

/** Returns no segments if one is malformed, such as ".." or an invalid percent escape. */
function splitPath(path: string): string[] {
  try {
    const segments = path.split('/').filter(Boolean).map(decodeURIComponent);
    return segments.every((segment) => SEGMENT_PATTERN.test(segment)) ? segments : [];
  } catch {
    return [];
  }
}

function parsePositiveInteger(text = ''): number | undefined {
  return POSITIVE_INTEGER_PATTERN.test(text) ? Number(text) : undefined;
}

/** `segments` follow the forum's name: `[topics/]{topicId}[/{firstPost}-{lastPost}]`. */
function parseTopic(segments: string[], fragment?: string): LinkTarget | null {
  const [idText, postRange] = segments[0] === 'topics' ? segments.slice(1) : segments;
  const topicId = parsePositiveInteger(idText);
  if (topicId === undefined) return null;
  const postNumber =
    parsePositiveInteger(fragment) ?? parsePositiveInteger(postRange?.split('-')[0]);
  return { kind: 'topic', topicId, postNumber };
}

function parseSitePath(path: string, fragment?: string): LinkTarget | null {
  const segments = splitPath(path);
  const [section, second, third, fourth] = segments;
  if (section === 'discuss') return parseTopic(segments.slice(2), fragment);
  if (!second || !third) return null;

  if (segments.length === 3) {
    if (section === 'projects') return { kind: 'project', username: second, permalink: third };
    if (second !== 'library') return null;
    if (section === 'patterns') return { kind: 'pattern', permalink: third };
    if (section === 'yarns') return { kind: 'yarn', permalink: third };
  }
  if (segments.length === 4 && section === 'people' && third === 'stash' && fourth) {
    return { kind: 'stash', username: second, permalink: fourth };
  }
  return null;
}

function parseShortPath(path: string): LinkTarget | null {
  const [first, second, third] = splitPath(path);
  if (!first || third) return null;
  return second ? { kind: 'short', username: first, code: second } : { kind: 'short', code: first };
}

function parseWebLink(text: string): Link | null {
  const [, scheme, host, path = '', fragment] = URL_PATTERN.exec(text) ?? [];
  if (!host || (!scheme && !DOMAIN_PATTERN.test(host))) return null;
  const url = scheme ? scheme.toLowerCase() + text.slice(scheme.length) : `https://${text}`;

  if (SITE_HOST_PATTERN.test(host)) {
    return { url, isRavelry: true, target: parseSitePath(path, fragment) };
  }
  if (SHORT_HOST_PATTERN.test(host)) return { url, isRavelry: true, target: parseShortPath(path) };
  return { url, isRavelry: false, target: null };
}

/** `location` follows `woolwren://`, and is a Ravelry path with or without its host. */
function parseAppLink(location: string): Link | null {
  const links = [parseWebLink(location), parseWebLink(`${SITE_ORIGIN}/${location}`)];
  return links.find((link) => link?.target) ?? null;
}

/** Classifies one URL. Returns null for a scheme other than http, https and woolwren. */
export function parseLink(url: string): Link | null {
  const text = url.trim();
  if (text.length > MAX_URL_LENGTH) return null;
  return APP_SCHEME_PATTERN.test(text)
    ? parseAppLink(text.replace(APP_SCHEME_PATTERN, ''))
    : parseWebLink(text);
}

/** Removes the prose and punctuation attached to a URL, but not the ")" of "/Gauge_(knitting)". */
function trimWord(word: string): string {
  const text = word
    .slice(Math.max(word.search(SCHEME_PATTERN), 0))
    .replace(LEADING_PUNCTUATION_PATTERN, '');
  const url = text.replace(TRAILING_PUNCTUATION_PATTERN, '');
  return url.includes('(') && text[url.length] === ')' ? `${url})` : url;
}

/** Returns the first link in `text` that has a screen, else the first Ravelry link, else the first. */
export function findLink(text: string): Link | null {
  const links = text
    .split(WORD_SEPARATOR_PATTERN)
    // A word such as "done.Thanks" has the form of a domain, but no slash.
    .filter((word) => word.length <= MAX_URL_LENGTH && /\/|www\./i.test(word))
    .flatMap((word) => parseLink(trimWord(word)) ?? []);
  return (
    links.find((link) => link.target) ?? links.find((link) => link.isRavelry) ?? links[0] ?? null
  );
}

/** Returns the URL of the Ravelry link in `text`, or null. For text pasted into a search box. */
export function findRavelryUrl(text: string): string | null {
  const link = findLink(text);
  return link?.isRavelry ? link.url : null;
}

/** Returns the target of `link`, or null if it is another member's stash entry, which has no screen. */
export function getOpenableTarget(link: Link | null, viewerUsername: string): LinkTarget | null {
  const target = link?.target ?? null;
  if (target?.kind !== 'stash') return target;
  return target.username.toLowerCase() === viewerUsername.toLowerCase() ? target : null;
}
