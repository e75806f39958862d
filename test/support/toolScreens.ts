import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { createSettingsFixture } from '../fixtures/records';

export const US_UNIT_TABLES = { settings: createSettingsFixture({ unitSystem: 'us' }) };

/** Renders the app and opens the tool named `toolTitle` from the hub. */
export async function renderToolScreen(toolTitle, tables = {}, serviceOverrides = {}) {
  const services = await renderApp(tables, serviceOverrides);
  await openTab('Tools');
  await pressButton(toolTitle);
  return services;
}

export async function pickStashYarn(sectionTitle, yarnName) {
  await pressButton(`${sectionTitle}: From stash`);
  await pressButton(yarnName);
}
