import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findBundledPackages, readBundles } from './bundles';

const FONT_NAMES: Record<string, string> = {
  '@expo-google-fonts/figtree': 'Figtree',
  '@expo-google-fonts/fraunces': 'Fraunces',
};

/** Removes the hard line breaks inside each paragraph, so that the text wraps on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicenseText(packageDirectory: string): string {
  const fileNames = readdirSync(packageDirectory).filter((name) => /^licen[cs]e/i.test(name));
  // LICENSE_FONT sorts after LICENSE, and is the one that a font's page should start with.
  const texts = fileNames
    .sort()
    .reverse()
    .map((name) => readFileSync(path.join(packageDirectory, name), 'utf8'));
  return unwrapParagraphs(texts.join('\n\n'));
}

const licenses = [...findBundledPackages(readBundles())].sort().map(([packageName, directory]) => {
  const manifest: { license: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  return {
    packageName,
    fontName: FONT_NAMES[packageName] ?? null,
    licenseId: manifest.license,
    text: readLicenseText(directory),
  };
});

writeFileSync('src/assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
