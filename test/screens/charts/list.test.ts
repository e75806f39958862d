import { screen } from '@testing-library/react-native';

import {
  createChartFixture,
  createProjectFixture,
  createUsageFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { getCanvas, renderChartList } from '../../support/chartScreens';
import { fillFields, pressButton } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';

const projects = [createProjectFixture()];

async function submitNewChart(textByLabel) {
  await fillFields({ Name: 'Cuff', ...textByLabel });
  await pressButton('Create chart');
}

async function renderChartMenu(projectId = null) {
  const services = await renderChartList({ projects, pixelCharts: [createChartFixture({ projectId })] });
  await pressButton('More for Star yoke');
  return services;
}

test('a card shows the name, project and size', async () => {
  await renderChartList({
    projects,
    pixelCharts: [createChartFixture({ width: 6, projectId: 'project-1' })],
  });

  expect(screen.getByRole('button', { name: 'Star yoke' })).toHaveTextContent(/Harbor Cardigan.*6 × 4/);
});

test('the most recently edited chart is listed first', async () => {
  await renderChartList({
    pixelCharts: [
      createChartFixture({ name: 'Older motif' }),
      createChartFixture({ id: 'chart-2', name: 'Newer motif', updatedAt: '2027-01-02T12:00:00.000Z' }),
    ],
  });

  expect(screen.getAllByText(/motif$/)[0]).toHaveTextContent('Newer motif');
});

describe('new chart', () => {
  test('opens in the editor with the typed size', async () => {
    await renderChartList();
    await pressButton('New chart');

    await submitNewChart({ Width: '200', Height: '4' });

    expect(getCanvas()).toHaveAccessibleName('Chart of 200 stitches by 4 rows, 0 painted');
  });

  test.each([
    [{ Name: ' ' }, 'Fill this in to save.'],
    [{ Width: '3' }, 'Enter 4 or more.'],
    [{ Height: '201' }, 'Enter 200 or less.'],
    [{ Width: '10.5' }, 'Enter a whole number.'],
    [{ Height: '' }, 'Enter a number.'],
  ])('rejects %j', async (textByLabel, expectedMessage) => {
    await renderChartList();
    await pressButton('New chart');

    await submitNewChart(textByLabel);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('keeps the typed name when saving fails', async () => {
    const { repository } = await renderChartList();
    repository.isFailing = true;
    await pressButton('New chart');

    await submitNewChart();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cuff');
  });

  test('takes its palette from the picked project', async () => {
    await renderChartList({
      projects,
      yarns: [createYarnFixture({ colorHex: '#123456' })],
      yarnUsages: [createUsageFixture()],
    });
    await pressButton('New chart');

    await pressButton('Project: No project');
    await pressButton('Harbor Cardigan');
    await submitNewChart();

    expect(screen.getByRole('radio', { name: 'Color 1, #123456' })).toBeChecked();
  });
});

describe('chart menu', () => {
  test('Rename shows a name with template syntax as text', async () => {
    await renderChartMenu();

    await pressButton('Rename');
    await fillFields({ Name: '{{name}} $t(common.add)' });
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'More for {{name}} $t(common.add)' })).toBeVisible();
  });

  test('Duplicate adds a copy to the list', async () => {
    await renderChartMenu();

    await pressButton('Duplicate');

    expect(screen.getByText('Star yoke copy')).toBeVisible();
  });

  test('Link to a project stores the picked projectId', async () => {
    const { repository } = await renderChartMenu();

    await pressButton('Link to a project');
    await pressButton('Harbor Cardigan');

    expect(repository.loadDatabase().pixelCharts[0].projectId).toBe('project-1');
  });

  test('Unlink clears projectId', async () => {
    const { repository } = await renderChartMenu('project-1');

    await pressButton('Unlink from Harbor Cardigan');

    expect(repository.loadDatabase().pixelCharts[0].projectId).toBeNull();
  });

  test('cancelling the deletion keeps the chart', async () => {
    await renderChartMenu();

    await pressButton('Delete chart');
    await pressButton('Cancel');

    expect(screen.getByText('Star yoke')).toBeVisible();
  });

  test('deleting the only chart shows the empty state', async () => {
    await renderChartMenu();

    await pressButton('Delete chart');
    await pressButton('Delete');

    expect(screen.getByText('No charts yet')).toBeVisible();
  });
});

describe('project screen', () => {
  test('lists only the charts of the project', async () => {
    await renderProjectScreen({
      pixelCharts: [
        createChartFixture({ projectId: 'project-1' }),
        createChartFixture({ id: 'chart-2', name: 'Cuff' }),
      ],
    });

    expect(screen.getByText('Star yoke')).toBeVisible();
    expect(screen.queryByText('Cuff')).toBeNull();
  });

  test('Add chart links the new chart to the project', async () => {
    const { repository } = await renderProjectScreen();
    await pressButton('Add chart');

    await submitNewChart();

    expect(repository.loadDatabase().pixelCharts[0].projectId).toBe('project-1');
  });
});
