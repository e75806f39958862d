import { test as appTest } from './fixtures';
import { createCellLocator } from '../../test/support/chartGeometry';

export { expect } from './fixtures';

const PINCH_STEP_COUNT = 4;

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export const test = appTest.extend({
  /** Sends real touch events. Points are in page coordinates. */
  touch: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);

    function dispatchTouches(type, points) {
      const touchPoints = points.map((point, id) => ({ ...point, id }));
      return session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    await provide({
      dispatchTouches,

      /** Sends one event a point, so that distant points are a fast drag and a single point is a tap. */
      async drawStroke(firstPoint, ...otherPoints) {
        await dispatchTouches('touchStart', [firstPoint]);
        for (const point of otherPoints) await dispatchTouches('touchMove', [point]);
        await dispatchTouches('touchEnd', []);
      },

      /** Starts two touches in turn around `focalPoint`, and moves them to `endFocalPoint` while scaling. */
      async performPinch({ focalPoint, endFocalPoint = focalPoint, scale = 1, startSpan = 40 }) {
        function getTouchPoints(fraction) {
          const { x, y } = interpolatePoint(focalPoint, endFocalPoint, fraction);
          const radius = (startSpan * (1 + (scale - 1) * fraction)) / 2;
          return [
            { x: x - radius, y },
            { x: x + radius, y },
          ];
        }

        await dispatchTouches('touchStart', getTouchPoints(0).slice(0, 1));
        await dispatchTouches('touchStart', getTouchPoints(0));
        for (let step = 1; step <= PINCH_STEP_COUNT; step++) {
          await dispatchTouches('touchMove', getTouchPoints(step / PINCH_STEP_COUNT));
        }
        await dispatchTouches('touchEnd', []);
      },
    });
  },

  charts: async ({ app, page, t }, provide) => {
    /** Waits until the canvas can receive touches, and returns its cell locator. */
    async function waitForCanvas(chartSize) {
      const canvas = page.locator('canvas');
      await canvas.click({ trial: true });
      return createCellLocator(await canvas.boundingBox(), chartSize);
    }

    await provide({
      async openList(scenarioName) {
        await app.openScenario(scenarioName);
        await app.openTab('tools');
        await app.pressRow(t('charts.title'));
      },

      async openStarYoke() {
        await app.pressRow('Star yoke');
        return waitForCanvas(21);
      },

      async createChart(name, chartSize) {
        await app.pressButton(t('charts.newChart'));
        await app.fillField(t('common.name'), name);
        await app.fillField(t('charts.form.width'), String(chartSize));
        await app.fillField(t('charts.form.height'), String(chartSize));
        await app.pressButton(t('charts.form.create'));
        return waitForCanvas(chartSize);
      },

      pressSwatch: (colorIndex) =>
        page
          .getByRole('radiogroup', { name: t('charts.palette.title') })
          .getByRole('radio')
          .nth(colorIndex)
          .click(),
    });
  },
});
