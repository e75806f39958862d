import { screen } from '@testing-library/react-native';

import {
  createFiberPartFixture,
  createSubstitutionNoteFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import { pickStashYarn, renderToolScreen } from '../../support/toolScreens';

async function renderNoteList(substitutionNotes) {
  const { repository } = await renderToolScreen('Substitution notes', {
    substitutionNotes,
    yarns: [createYarnFixture()],
    fiberParts: [
      createFiberPartFixture({ percent: 75 }),
      createFiberPartFixture({ id: 'fiber-2', fiber: 'nylon', percent: 25, sortOrder: 1 }),
    ],
  });
  return repository;
}

async function renderNoteEditor(noteOverrides = {}) {
  const repository = await renderNoteList([createSubstitutionNoteFixture(noteOverrides)]);
  await pressButton('Raglan swap');
  return repository;
}

test('a note added from the empty state is saved with every field', async () => {
  const repository = await renderNoteList([]);

  await pressButton('Add note');
  await fillFields({ Title: 'Orchard Vest', 'Original yarn': 'Brookfield Aran', Notes: 'Use 4.5 mm.' });
  await pickStashYarn('Your yarn', 'Moss Merino');
  await pressButton('Save');

  expect(repository.loadDatabase().substitutionNotes).toMatchObject([
    { title: 'Orchard Vest', originalDescription: 'Brookfield Aran', yarnId: 'yarn-1', body: 'Use 4.5 mm.' },
  ]);
});

test('the list is sorted by updatedAt, descending', async () => {
  await renderNoteList([
    createSubstitutionNoteFixture({ title: 'Older swap' }),
    createSubstitutionNoteFixture({ id: 'note-2', title: 'Newer swap', updatedAt: '2027-01-05T12:00:00Z' }),
  ]);

  expect(screen.getAllByText(/swap$/)[0]).toHaveTextContent('Newer swap');
});

test('the list shows an edited title', async () => {
  await renderNoteEditor();

  await fillFields({ Title: 'Yoke swap' });
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Yoke swap' })).toBeVisible();
});

test('the editor shows the weight, length per 100 g, fiber and balance of the stash yarn', async () => {
  await renderNoteEditor({ yarnId: 'yarn-1' });

  for (const text of ['Fingering', '400 m', '75% wool, 25% nylon', '200 g · 800 m left']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a blank title blocks saving', async () => {
  const repository = await renderNoteEditor();

  await fillFields({ Title: '  ' });
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in to save.');
  expect(repository.writeCount).toBe(0);
});

test('a failed save keeps the edit', async () => {
  const repository = await renderNoteEditor();
  repository.isFailing = true;

  await fillFields({ Notes: 'Use 4.5 mm.' });
  await pressButton('Save');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use 4.5 mm.');
});

test('closing after picking a yarn asks for confirmation', async () => {
  await renderNoteEditor();

  await pickStashYarn('Your yarn', 'Moss Merino');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('confirming the deletion of the last note shows the empty state', async () => {
  await renderNoteEditor();

  await pressButton('Delete note');
  await pressButton('Delete');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

test('cancelling the deletion keeps the note', async () => {
  const repository = await renderNoteEditor();

  await pressButton('Delete note');
  await pressButton('Cancel');

  expect(repository.loadDatabase().substitutionNotes).toHaveLength(1);
});

describe('a note whose yarn was deleted', () => {
  let repository;

  beforeEach(async () => {
    repository = await renderNoteEditor({ yarnNameSnapshot: 'River Linen' });
  });

  test('shows yarnNameSnapshot', () => {
    expect(screen.getByText('River Linen')).toBeVisible();
  });

  test('keeps yarnNameSnapshot when it is saved', async () => {
    await fillFields({ Notes: 'Buy again.' });
    await pressButton('Save');

    expect(repository.loadDatabase().substitutionNotes).toMatchObject([
      { body: 'Buy again.', yarnNameSnapshot: 'River Linen' },
    ]);
  });

  test('clears yarnNameSnapshot when the yarn is removed', async () => {
    await pressButton('Remove River Linen');
    await pressButton('Save');

    expect(repository.loadDatabase().substitutionNotes[0].yarnNameSnapshot).toBeNull();
  });
});
