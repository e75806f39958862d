import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { getCountReadout, openRecentCounter, renderCounterScreen } from '../../support/projectScreens';
import { advanceTimers, restartApp } from '../../support/renderApp';

describe('after a reset from 42', () => {
  beforeEach(async () => {
    await renderCounterScreen({ value: 42 });
    await pressButton('Reset counter');
    await pressButton('Reset');
  });

  test('the count is 0', () => {
    expect(getCountReadout()).toHaveTextContent('0');
  });

  test('Undo restores the count within 5 seconds', async () => {
    await advanceTimers(4800);

    await pressButton('Undo');

    expect(getCountReadout()).toHaveTextContent('42');
  });

  test('Undo is dismissed after 5 seconds', async () => {
    await advanceTimers(5000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('Undo is dismissed by a later count', async () => {
    await pressButton('Add 1');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('after counting from 39 to 42', () => {
  let services;

  beforeEach(async () => {
    services = await renderCounterScreen({ value: 39 });
    for (const time of ['21:31', '21:35', '21:39']) {
      services.clock.setTime(`2027-01-08T${time}`);
      await pressButton('Add 1');
    }
  });

  test('the last two changes show with their times', () => {
    expect(screen.getByText('+1 → 42 · 21:39')).toBeVisible();
    expect(screen.getByText('+1 → 41 · 21:35')).toBeVisible();
  });

  test('undo steps back through history after a restart', async () => {
    await restartApp(services);
    await openRecentCounter();

    await pressButton('Undo last change');
    await pressButton('Undo last change');

    expect(getCountReadout()).toHaveTextContent('40');
  });

  test.each([
    ['+1 → 40', '40'],
    ['Before these changes', '39'],
  ])('the history row "%s" restores %s', async (rowName, expectedCount) => {
    await pressButton('History');
    await pressButton(rowName);

    expect(getCountReadout()).toHaveTextContent(expectedCount);
  });
});
