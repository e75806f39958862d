import { test as baseTest } from '../support/fixtures';

const test = baseTest.extend({
  tools: async ({ app, page, t }, provide) => {
    await provide({
      async openTool(toolName, scenarioName = 'demo') {
        await app.openScenario(scenarioName);
        await app.openTab('tools');
        await app.pressRow(t(`tools.${toolName}.subtitle`));
      },

      /** Each key of `textByKey` is the key of a field's label in the `tools` translations. */
      async fillFields(textByKey) {
        for (const [key, text] of Object.entries(textByKey)) await app.fillField(t(`tools.${key}`), text);
      },

      async pickYarn(sectionKey, yarnName) {
        const label = t(`tools.${sectionKey}`);
        await app.pressButton(t('common.labeledValue', { label, value: t('tools.yarn.pick') }));
        await app.fillField(t('common.search'), yarnName);
        await app.pressRow(yarnName);
      },

      async captureResult(stateName) {
        await page
          .getByTestId('calculator-output')
          .evaluate((output) => output.scrollIntoView({ block: 'center' }));
        await app.captureState(stateName);
      },
    });
  },
});

test('hub', async ({ app }) => {
  await app.openScenario('demo');
  await app.openTab('tools');
  await app.captureState('tools-hub');
});

test('gauge', async ({ app, tools }) => {
  await tools.openTool('gauge');
  await app.captureState('tools-gauge-empty');
  await tools.fillFields({
    'gauge.stitches.label': '22',
    'gauge.rows.label': '30',
    'calculator.targetWidth': '50',
  });
  await tools.captureResult('tools-gauge-partial');
  await tools.fillFields({ 'calculator.targetHeight': '60' });
  await tools.captureResult('tools-gauge-result');
  await tools.fillFields({ 'gauge.rows.label': '3o', 'calculator.swatchWidth': '0' });
  await app.captureState('tools-gauge-error');
});

test('yarn usage', async ({ app, t, tools }) => {
  await tools.openTool('yarnUsage');
  await app.captureState('tools-usage-empty');
  await tools.fillFields({
    'yarnUsage.swatchWeight': '5',
    'yarnUsage.gramsPerSkein': '100',
    'yarnUsage.lengthPerSkein': '400',
    'calculator.targetWidth': '50',
    'calculator.targetHeight': '60',
  });
  await tools.captureResult('tools-usage-result');
  await tools.pickYarn('yarnUsage.yarn', 'Hearth Tweed');
  await tools.captureResult('tools-usage-surplus');
  await app.selectOption(t('tools.yarnUsage.methods.length'));
  await tools.fillFields({ 'yarnUsage.swatchLength': '45' });
  await tools.captureResult('tools-usage-shortfall');
  await app.pressButton(t('tools.yarn.remove', { name: 'Hearth Tweed' }));
  await tools.fillFields({ 'yarnUsage.swatchLength': '0' });
  await app.captureState('tools-usage-error');
});

test('decrease', async ({ app, t, tools }) => {
  await tools.openTool('shaping');
  await app.captureState('tools-shaping-empty');
  await app.selectOption(t('tools.shaping.directions.decrease'));
  await tools.fillFields({ 'shaping.stitchCount': '50', 'shaping.changeCount.decrease': '8' });
  await tools.captureResult('tools-shaping-result');
  await tools.fillFields({ 'shaping.stitchCount': '99999' });
  await tools.captureResult('tools-shaping-collapsed');
  await tools.fillFields({ 'shaping.changeCount.decrease': '23456' });
  await tools.captureResult('tools-shaping-truncated');
  await tools.fillFields({ 'shaping.stitchCount': '10', 'shaping.changeCount.decrease': '6' });
  await tools.captureResult('tools-shaping-steep');
  await tools.fillFields({ 'shaping.changeCount.decrease': '10' });
  await app.captureState('tools-shaping-error');
});

test('flat increase', async ({ app, t, tools }) => {
  await tools.openTool('shaping');
  await app.selectOption(t('tools.shaping.constructions.flat'));
  await tools.fillFields({ 'shaping.stitchCount': '48', 'shaping.changeCount.increase': '12' });
  await tools.captureResult('tools-shaping-flat');
  await tools.fillFields({ 'shaping.stitchCount': '8' });
  await tools.captureResult('tools-shaping-flat-steep');
});

test('held double', async ({ app, tools }) => {
  await tools.openTool('heldDouble');
  await app.captureState('tools-held-double-empty');
  await tools.fillFields({ 'heldDouble.firstStrand': '400', 'heldDouble.secondStrand': '400' });
  await tools.captureResult('tools-held-double-result');
  await tools.pickYarn('heldDouble.firstStrand', 'Cloud Mohair');
  await tools.fillFields({ 'heldDouble.finishedWeight': '380' });
  await tools.captureResult('tools-held-double-split');
  await tools.fillFields({ 'heldDouble.secondStrand': '0' });
  await app.captureState('tools-held-double-error');
});

test('held double with a 100-character yarn name', async ({ tools }) => {
  await tools.openTool('heldDouble', 'extreme');
  await tools.pickYarn('heldDouble.secondStrand', 'Moss Merino');
  await tools.fillFields({ 'heldDouble.firstStrand': '1000000', 'heldDouble.finishedWeight': '1000000' });
  await tools.captureResult('tools-held-double-extreme');
});

test('needle sizes', async ({ app, t, tools }) => {
  await tools.openTool('needles');
  await app.captureState('tools-needles-empty');
  await tools.fillFields({ 'needles.size.metric': '2.1' });
  await app.captureState('tools-needles-neighbors');
  await app.selectOption(t('tools.needles.systems.us'));
  await tools.fillFields({ 'needles.size.us': '00' });
  await app.captureState('tools-needles-result');
  await tools.fillFields({ 'needles.size.us': '170' });
  await app.captureState('tools-needles-error');
  await app.getText(t('tools.needles.footnote')).scrollIntoViewIfNeeded();
  await app.captureState('tools-needles-table');
});

test('units', async ({ app, tools }) => {
  await tools.openTool('units');
  await app.captureState('tools-units-empty');
  await tools.fillFields({ 'units.names.g': '100', 'units.names.in': '4', 'units.names.m': '400' });
  await app.captureState('tools-units-result');
  await tools.fillFields({ 'units.names.yd': '4..5' });
  await app.captureState('tools-units-error');
});

test('first substitution note', async ({ app, t, tools }) => {
  await tools.openTool('notes', 'empty');
  await app.captureState('tools-notes-empty');
  await app.pressButton(t('tools.notes.add'));
  await app.captureState('tools-notes-new');
  await app.pressButton(t('common.save'));
  await app.captureState('tools-notes-error');
});

test('saved substitution notes', async ({ app, t, tools }) => {
  await tools.openTool('notes');
  await app.captureState('tools-notes-list');
  await app.pressRow('Summer Tee');
  await app.captureState('tools-notes-deleted-yarn');
  await app.pressButton(t('common.close'));
  await app.pressRow('Meadow Cowl');
  await app.captureState('tools-notes-editor');
  await app.pressButton(t('tools.notes.delete'));
  await app.captureState('tools-notes-delete-dialog');
});
