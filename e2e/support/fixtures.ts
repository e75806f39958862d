import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';
import { MOTION_DURATION_MS } from '@/styles/theme';

import { findAccessibilityViolations } from './accessibility';
import { BROWSER_LOCALES } from './config';
import { LARGE_TEXT_CSS } from './largeText';

export { expect };

export const test = baseTest.extend({
  screenshotDirectory: [null, { option: true }],
  hasLargeText: [false, { option: true }],
  /** Matches the console errors that a test causes on purpose. */
  expectedErrorPattern: [null, { option: true }],

  /** Fails the test on a console error, an uncaught exception, or a request that leaves localhost. */
  page: async ({ page, expectedErrorPattern }, provide) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => {
        errors.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(page);
    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },

  /** Translates into the language that the app resolves from the browser's locale. */
  t: async ({ locale }, provide) => {
    const language = Object.keys(BROWSER_LOCALES).find((key) => BROWSER_LOCALES[key] === locale) ?? 'en';
    await provide(createI18n(language).t);
  },

  app: async ({ page, t, screenshotDirectory, hasLargeText }, provide, testInfo) => {
    async function fillField(name, text) {
      const field = page.getByRole('textbox', { name, exact: true });
      await field.click();
      await field.fill(text);
    }

    async function launchApp(url) {
      await page.goto(url);
      await page.getByRole('heading').first().waitFor();
      if (hasLargeText) await page.addStyleTag({ content: LARGE_TEXT_CSS });
    }

    await provide({
      fillField,
      openScenario: (scenarioName) => launchApp(`/?scenario=${scenarioName}`),
      restartApp: () => launchApp('/'),
      openTab: (tabName) => page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click(),
      pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
      /** Presses the last card or row whose text includes `text`. */
      pressRow: (text) => page.getByRole('button').filter({ hasText: text }).last().click(),
      selectOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
      getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),

      async scrollToHeading(name) {
        await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
          heading.style.scrollMarginTop = '120px';
          heading.scrollIntoView();
        });
      },

      /** Checks the current state with axe-core and, under `npm run screenshots`, saves its picture. */
      async captureState(stateName) {
        await page.waitForTimeout(2 * MOTION_DURATION_MS);
        if (screenshotDirectory) {
          await page.screenshot({
            path: path.join(screenshotDirectory, testInfo.project.name, `${stateName}.png`),
          });
        }
        expect.soft(await findAccessibilityViolations(page), stateName).toEqual([]);
      },
    });
  },
});
