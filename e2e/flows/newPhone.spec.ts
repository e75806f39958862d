import { readFileSync } from 'node:fs';

import { downloadBackup, importFromSettings } from '../support/backups';
import { expect, test } from '../support/chartFixtures';
import { BROWSER_LOCALES } from '../support/config';

// The fields are as people type them. The yarns total 2,250 g and 6,672.3 m.
const YARN_LABELS = [
  { name: 'Highland Wool', grams: '100', length: '220', skeins: '2', isInYards: true },
  { name: '云朵马海毛', grams: '２５', length: '２１０', skeins: '４' },
  { name: 'Sockenwolle', grams: '100', length: '420', skeins: '1,5' },
  { name: 'Lace Cone', grams: '200', length: '1,200', skeins: '1' },
  { name: ' Bouclé ', grams: ' 50 ', length: '90', skeins: '6' },
  { name: 'Handspun', grams: '100', length: '160', skeins: '.5' },
  { name: '美麗諾羊毛', grams: '40', length: '120', skeins: '2。5' },
  { name: 'Dishcloth Cotton', grams: '50', length: '85', skeins: '10' },
  { name: 'Big Roving', grams: '200', length: '80', skeins: '2' },
  { name: 'Linen & Silk', grams: '50', length: '334', skeins: '5' },
];

for (const locale of Object.values(BROWSER_LOCALES)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('ten yarns and a chart move to an empty phone by backup', async ({
      app,
      charts,
      page,
      t,
      touch,
    }) => {
      await test.step('draw a chart', async () => {
        await charts.openList('empty');
        const locateCell = await charts.createChart('Cuff', 8);
        await touch.drawStroke(locateCell(0, 0), locateCell(7, 7));
        await app.pressButton(t('common.back'));
        await app.pressButton(t('common.back'));
      });

      await test.step('add the yarns', async () => {
        await app.openTab('stash');
        for (const { name, grams, length, skeins, isInYards } of YARN_LABELS) {
          await app.pressButton(t('stash.addYarn'));
          await app.fillField(t('common.name'), name);
          await app.fillField(t('stash.fields.gramsPerSkein'), grams);
          await app.fillField(t('stash.fields.lengthPerSkein'), length);
          if (isInYards) await app.pressButton(t('stash.editor.switchUnit.yd'));
          await app.fillField(t('stash.fields.skeinCount'), skeins);
          await app.pressButton(t('common.save'));
        }
      });

      await test.step('export, erase and import', async () => {
        const download = await downloadBackup({ app, page, t });
        await app.openScenario('empty');
        await importFromSettings({ app, page, t }, readFileSync(await download.path()));
      });

      await expect(
        page.getByText(t('stash.stockTotals', { grams: '2,250 g', length: '6,672.3 m' })),
      ).toBeVisible();
      await app.openTab('tools');
      await app.pressRow(t('charts.title'));
      await expect(app.getText('Cuff')).toBeVisible();
    });
  });
}
