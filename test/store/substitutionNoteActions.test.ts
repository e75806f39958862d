import { createSubstitutionNoteFixture, createYarnFixture } from '../fixtures/records';
import { createTestStore } from '../support/createTestStore';

const fields = {
  title: 'Orchard Vest',
  originalDescription: 'Brookfield Aran',
  yarnId: null,
  yarnNameSnapshot: null,
  body: 'Use 4.5 mm.',
};

function loadNotes(store) {
  return store.services.repository.loadDatabase().substitutionNotes;
}

test('saveSubstitutionNote creates a record with a generated id and the current time', () => {
  const store = createTestStore();
  store.services.clock.setTime('2027-02-01T10:00:00Z');

  store.getState().saveSubstitutionNote(fields);

  expect(loadNotes(store)).toEqual([{ ...fields, id: 'generated-1', updatedAt: '2027-02-01T10:00:00.000Z' }]);
});

test('saveSubstitutionNote replaces the record that has the same id', () => {
  const store = createTestStore({ substitutionNotes: [createSubstitutionNoteFixture()] });

  store.getState().saveSubstitutionNote({ ...fields, id: 'note-1' });

  expect(loadNotes(store)).toMatchObject([{ id: 'note-1', title: 'Orchard Vest' }]);
});

test('saveSubstitutionNote clears yarnNameSnapshot when yarnId is set', () => {
  const store = createTestStore({ yarns: [createYarnFixture()] });

  store.getState().saveSubstitutionNote({ ...fields, yarnId: 'yarn-1', yarnNameSnapshot: 'River Linen' });

  expect(loadNotes(store)).toMatchObject([{ yarnId: 'yarn-1', yarnNameSnapshot: null }]);
});

test('saveSubstitutionNote rejects an unknown yarnId', () => {
  const { saveSubstitutionNote } = createTestStore().getState();

  expect(() => saveSubstitutionNote({ ...fields, yarnId: 'yarn-9' })).toThrow('no yarn has id=yarn-9');
});

test('deleteSubstitutionNote removes only the record with noteId', () => {
  const otherNote = createSubstitutionNoteFixture({ id: 'note-2' });
  const store = createTestStore({ substitutionNotes: [createSubstitutionNoteFixture(), otherNote] });

  store.getState().deleteSubstitutionNote('note-1');

  expect(loadNotes(store)).toEqual([otherNote]);
});
