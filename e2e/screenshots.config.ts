import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { createProject, ROOT_DIRECTORY, sharedConfig } from './support/config';

const variants = ['en', 'zhHans', 'zhHant'].flatMap((language) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    ['regular', 'small'].map((screenSize) => ({ language, colorScheme, screenSize })),
  ),
);
const largeTextVariant = { language: 'en', colorScheme: 'light', screenSize: 'regular', hasLargeText: true };
const splitScreenVariant = { language: 'en', colorScheme: 'light', screenSize: 'split' };

export default defineConfig({
  ...sharedConfig,
  testDir: 'screens',
  use: { ...sharedConfig.use, screenshotDirectory: path.join(ROOT_DIRECTORY, 'screenshots') },
  projects: [...variants, largeTextVariant, splitScreenVariant].map(createProject),
});
