import { createProjectFixture, createUsageFixture, createYarnFixture } from '../fixtures/records';
import { createTestStore } from '../support/createTestStore';

const additionalAmount = { gramsUsed: 20, lengthUsedM: 80 };

function createUsageStore() {
  return createTestStore({
    yarns: [createYarnFixture({ pricePerSkein: 25 })],
    projects: [createProjectFixture()],
    yarnUsages: [createUsageFixture({ gramsUsed: 150 })],
  });
}

test('addYarnUsage adds to the existing usage of the yarn', () => {
  const store = createUsageStore();

  store.getState().addYarnUsage('project-1', 'yarn-1', additionalAmount);

  expect(store.getState().yarnUsages).toMatchObject([{ id: 'usage-1', gramsUsed: 170, lengthUsedM: 680 }]);
});

test('undo merges with a usage that was logged after the delete', () => {
  const store = createUsageStore();
  const undoDelete = store.getState().deleteYarnUsage('usage-1');
  store.getState().addYarnUsage('project-1', 'yarn-1', additionalAmount);

  undoDelete();

  expect(store.getState().yarnUsages).toMatchObject([{ gramsUsed: 170 }]);
});

test('undo restores snapshots when the yarn was deleted in between', () => {
  const store = createUsageStore();
  const undoDelete = store.getState().deleteYarnUsage('usage-1');
  store.setState({ yarns: [] });

  undoDelete();

  expect(store.getState().yarnUsages).toMatchObject([
    { yarnId: null, yarnNameSnapshot: 'Moss Merino', pricePerGramSnapshot: 0.25 },
  ]);
});
