import path from 'node:path';

import { findChromium } from './findChromium';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BROWSER_LOCALES = { en: 'en-US', zhHans: 'zh-CN', zhHant: 'zh-TW' };

const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  split: { width: 390, height: 400 },
};
const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;

export const sharedConfig = {
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  webServer: { command: `npm run serve:preview -- --port ${port}`, cwd: ROOT_DIRECTORY, url: baseURL },
  use: {
    baseURL,
    actionTimeout: 20_000,
    hasTouch: true,
    deviceScaleFactor: 2,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
};

export function createProject({ language, colorScheme, screenSize, hasLargeText = false }) {
  return {
    name: [language, colorScheme, hasLargeText ? 'large-text' : screenSize].join('-'),
    use: { locale: BROWSER_LOCALES[language], colorScheme, viewport: VIEWPORTS[screenSize], hasLargeText },
  };
}
