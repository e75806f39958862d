import { BROWSER_LOCALES } from '../support/config';
import { expect, test } from '../support/fixtures';

for (const locale of Object.values(BROWSER_LOCALES)) {
  test.describe(locale, () => {
    test.use({ locale });

    test.beforeEach(async ({ app, page }) => {
      await page.clock.setSystemTime('2027-01-08T18:00:00');
      await app.openScenario('demo');
      await app.openTab('projects');
    });

    test('a two-yarn sweater goes from planned to finished', async ({ app, page, t }) => {
      await test.step('plan and cast on', async () => {
        await app.selectOption(t('projects.status.planned'));
        await app.pressButton(t('projects.newProject'));
        await app.fillField(t('common.name'), 'Winter Sweater');
        await app.pressButton(t('common.save'));
        await app.pressButton(t('projects.castOn'));
      });

      await test.step('count to a reminder', async () => {
        await app.pressRow(t('counter.notStarted'));
        await app.pressButton(t('counter.reminders.title'));
        await app.pressButton(t('counter.reminders.add'));
        await app.fillField(t('counter.reminders.label'), 'Cable');
        await app.fillField(t('counter.reminders.firstRow'), '2');
        await app.pressButton(t('common.save'));
        await page.getByRole('button', { name: 'Cable' }).waitFor();
        await app.pressButton(t('common.close'));
        await app.pressButton(t('counter.increment', { step: 1 }));
        await expect(
          app.getText(t('counter.reminders.banner', { rowNumber: 2, label: 'Cable' })),
        ).toBeVisible();
        await app.pressButton(t('common.back'));
      });

      await test.step('log both yarns and a value', async () => {
        for (const yarnName of ['Hearth Tweed', 'Heather Worsted']) {
          await app.pressButton(t('usage.add'));
          await app.pressRow(yarnName);
          await app.fillField(t('usage.gramsUsed'), '200');
          await app.pressButton(t('common.save'));
        }
        await app.pressRow(t('money.estimatedValue'));
        await app.fillField(t('money.estimatedValueField'), '153');
        await app.pressButton(t('common.save'));
        await expect(app.getText('+$100.00')).toBeVisible();
      });

      await test.step('time 90 minutes and finish', async () => {
        await page.clock.setSystemTime('2027-01-08T19:00:00');
        await app.pressButton(t('time.startTimer'));
        await page.clock.setSystemTime('2027-01-08T20:30:00');
        await app.pressButton(t('projects.markFinished'));
        await app.pressButton(t('time.stopAndSave'));
        await expect(app.getText(t('projects.summary.title'))).toBeVisible();
        await expect(
          app.getText(t('common.duration.hoursAndMinutes', { hours: 1, minutes: 30 })),
        ).toBeVisible();
        await expect(app.getText('$53.00')).toBeVisible();
      });
    });

    test('frogging returns the chosen grams to the stash', async ({ app, t }) => {
      await app.selectOption(t('projects.status.frogged'));
      await app.pressRow('Thistle Shawl');
      await app.pressButton(t('projects.reopen'));

      await app.pressRow(t('projects.status.active'));
      await app.selectOption(t('projects.status.frogged'));
      await app.fillField('Heather Worsted · Plum', '10');
      await app.pressButton(t('projects.frog.confirm'));

      await expect(app.getText(t('usage.leftInStash', { grams: '270 g' }))).toBeVisible();
    });
  });
}
