import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createCellLocator } from './chartGeometry';
import { openTab, pressButton } from './interactions';
import { renderProjectScreen } from './projectScreens';
import { advanceTimers, renderApp } from './renderApp';
import { createDrawingFixture, createEmptyRows, formatRows } from '../fixtures/drawings';
import { createChartFixture } from '../fixtures/records';

const CANVAS_BOX = { x: 0, y: 0, width: 390, height: 520 };

/** Returns the center point of a cell of the fitted chart. */
export function locateCell(column, row, { chartSize = 4 } = {}) {
  return createCellLocator(CANVAS_BOX, chartSize, PixelRatio.getFontScale())(column, row);
}

export function getCanvas() {
  return screen.getByRole('img', { name: /^Chart of/ });
}

export async function measureCanvas() {
  await fireEventAsync(getCanvas(), 'layout', { nativeEvent: { layout: CANVAS_BOX } });
  await advanceTimers();
}

export async function renderChartList(tables = {}) {
  const services = await renderApp(tables);
  await openTab('Tools');
  await pressButton('Pixel charts');
  return services;
}

/** Renders the app with the 4 × 4 chart Star yoke (chart-1) and opens it from its project. */
export async function renderChartEditor({
  rows = createEmptyRows(4),
  palette = ['#7F9B63', '#EADFCB'],
} = {}) {
  const cells = [...createDrawingFixture(rows).cells];
  const { repository } = await renderProjectScreen({
    pixelCharts: [createChartFixture({ projectId: 'project-1', palette, cells })],
  });
  await pressButton('Star yoke');
  await measureCanvas();

  const getStoredChart = () => repository.loadDatabase().pixelCharts[0];
  return { repository, getStoredChart, getStoredRows: () => formatRows(getStoredChart()) };
}

/** `phase` is Down, Move, Up or Cancelled. As on a phone, an Up event includes the lifted touch, here the last. */
export async function dispatchTouches(phase, points) {
  const allTouches = points.map((point, id) => ({ ...point, id }));
  const handleTouches = getByGestureTestId('chart-gesture').handlers[`onTouches${phase}`];
  await act(async () => handleTouches({ allTouches, changedTouches: allTouches.slice(-1) }));
  await advanceTimers();
}

/** Sends one event a point, so that distant points are a fast drag and a single point is a tap. */
export async function drawStroke(...points) {
  await dispatchTouches('Down', points.slice(0, 1));
  for (const point of points.slice(1)) await dispatchTouches('Move', [point]);
  await dispatchTouches('Up', points.slice(-1));
}
