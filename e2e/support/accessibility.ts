import axe from 'axe-core';

/** Returns one line for each serious or critical axe-core finding on the page. */
export async function findAccessibilityViolations(page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);

  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ['violations'],
      // These rules concern the browser's Tab order, which the phone app does not have.
      rules: { 'aria-hidden-focus': { enabled: false }, 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
