import { act, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/common/layout/AppFrame';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/providers/ServicesContext';
import { StoreContext } from '@/providers/StoreContext';

import { createProjectFixture } from '../../fixtures/records';
import { createTestStore } from '../../support/createTestStore';
import { openTab, pressButton } from '../../support/interactions';
import { PHONE_METRICS } from '../../support/renderApp';

test('a screen whose record no longer exists offers a way back', async () => {
  const store = createTestStore({ projects: [createProjectFixture()] });
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <ServicesContext value={store.services}>
        <StoreContext value={store}>
          <AppFrame settings={store.getState().settings}>
            <RootNavigator />
          </AppFrame>
        </StoreContext>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await openTab('Projects');
  await pressButton('Harbor Cardigan');
  await act(async () => store.getState().deleteProject('project-1'));

  await pressButton('Go back');

  expect(screen.getByText('Nothing on the needles')).toBeVisible();
});
