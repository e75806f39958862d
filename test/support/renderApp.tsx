import { act, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import { createFakeServices } from '../fakes/services';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function advanceTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake services that hold `tables`, and returns the services. */
export async function renderApp(tables = {}, serviceOverrides = {}) {
  const services = { ...createFakeServices(tables), ...serviceOverrides };
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTimers();
  return services;
}

/** Discards all in-memory state, as a force-quit does, and launches on the same services. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await renderApp({}, services);
}
