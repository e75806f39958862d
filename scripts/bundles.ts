import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface Bundle {
  platform: string;
  byteCount: number;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

const PACKAGE_DIRECTORY = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Reads the phone bundles that `expo export` wrote to dist/. */
export function readBundles(): Bundle[] {
  return ['ios', 'android'].map((platform) => {
    const bundleDirectory = path.join('dist/_expo/static/js', platform);
    const fileName = readdirSync(bundleDirectory).find((name) => /\.(hbc|js)$/.test(name));
    if (!fileName) throw new Error(`no .hbc or .js file in bundleDirectory=${bundleDirectory}`);

    const bundlePath = path.join(bundleDirectory, fileName);
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const sourcePaths = sourceMap.sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
    return { platform, byteCount: statSync(bundlePath).size, sourcePaths };
  });
}

/** Returns the directory of each package that has code in `bundles`, by package name. */
export function findBundledPackages(bundles: Bundle[]): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  for (const sourcePath of bundles.flatMap((bundle) => bundle.sourcePaths)) {
    const [directory, name] = PACKAGE_DIRECTORY.exec(sourcePath) ?? [];
    if (directory && name) directoriesByName.set(name, directory);
  }
  return directoriesByName;
}
