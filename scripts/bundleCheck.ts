// Source map entries are relative to the repository root, with a leading slash.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test|node_modules\/pdfjs-dist)\//;

// Test logins and the fake Ravelry. The login "wren" is omitted: the app name contains it.
const DEVELOPMENT_STRINGS = ['newbie', 'hoarder', 'woolwren-dev', '__control', 'Approve as'];

/** Returns the development modules and strings in a bundle, given its source map's `sources`. */
export function findDevelopmentContent(bytecode: Buffer, sources: string[]): string[] {
  return [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => bytecode.includes(text)),
  ];
}
