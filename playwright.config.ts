import { defineConfig } from '@playwright/test';

import { createProject, sharedConfig } from './e2e/support/config';

export default defineConfig({
  ...sharedConfig,
  testDir: 'e2e',
  projects: [createProject({ language: 'en', colorScheme: 'light', screenSize: 'regular' })],
});
