import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from './interactions';
import { renderApp } from './renderApp';
import { createCounterFixture, createProjectFixture } from '../fixtures/records';

/** Renders the app with Harbor Cardigan (project-1) and opens its screen. */
export async function renderProjectScreen(tables = {}, segmentName = 'Active') {
  const services = await renderApp({ projects: [createProjectFixture()], ...tables });
  await openTab('Projects');
  await selectOption(segmentName);
  await pressButton('Harbor Cardigan');
  return services;
}

export async function openRecentCounter() {
  await openTab('Projects');
  await pressButton('Keep counting');
}

/** Renders the app with Sleeve (counter-1) and opens its screen. */
export async function renderCounterScreen(counterOverrides = {}, tables = {}) {
  const services = await renderApp({
    projects: [createProjectFixture()],
    counters: [createCounterFixture(counterOverrides)],
    ...tables,
  });
  await openRecentCounter();
  return services;
}

export function getCountReadout() {
  return screen.getByTestId('count');
}
