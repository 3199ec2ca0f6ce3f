import { listFiles } from './files';
import { resolveFromRoot } from './paths';

export const PLATFORMS = ['ios', 'android'];

/** Returns the path of the bundle that `npm run build` wrote for `platform`. */
export function findHermesBundle(platform: string): string {
  const bundlePath = listFiles(resolveFromRoot(`dist/_expo/static/js/${platform}`)).find(
    (filePath) => filePath.endsWith('.hbc'),
  );
  if (!bundlePath) throw new Error(`dist/ has no Hermes bundle for ${platform}.`);
  return bundlePath;
}
