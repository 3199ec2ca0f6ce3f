import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findDevelopmentContent } from './bundleCheck';
import { findHermesBundle, PLATFORMS } from './bundles';
import { runScript } from './command';
import { runExpoExport } from './expo';
import { ROOT_DIRECTORY } from './paths';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const bundlePath = findHermesBundle(platform);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map lacks /src/App.tsx, so it cannot be checked.`);
  }

  const findings = findDevelopmentContent(readFileSync(bundlePath), sources);
  if (findings.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${findings.join(', ')}`);
  }
  console.log(`${path.relative(ROOT_DIRECTORY, bundlePath)} contains no development code.`);
}

function main(): void {
  runExpoExport(['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])]);
  PLATFORMS.forEach(checkBundle);
}

void runScript(main);
