import { createMMKV } from 'react-native-mmkv';

import { createPhoneDraftStore } from '@/services/phone/draftStore';

import { createInMemoryKeyValueStore } from '../../fakes/keyValueStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const DRAFT = { kind: 'finishSummary', projectId: 'project-1' };

function openDraftStore(keyValueOptions) {
  createMMKV.mockReset().mockReturnValue(createInMemoryKeyValueStore(keyValueOptions));
  return createPhoneDraftStore();
}

test('the store opens one MMKV instance with the default recovery strategy', () => {
  openDraftStore().saveDraft(DRAFT);

  expect(createMMKV.mock.calls).toEqual([[{ id: 'draft' }]]);
});

test('a saved draft is loaded after a restart', () => {
  const entries = new Map();
  openDraftStore({ entries }).saveDraft(DRAFT);

  expect(openDraftStore({ entries }).loadDraft()).toEqual(DRAFT);
});

test('loadDraft returns null after clearDraft', () => {
  const draftStore = openDraftStore();
  draftStore.saveDraft(DRAFT);

  draftStore.clearDraft();

  expect(draftStore.loadDraft()).toBeNull();
});

test.each(['{"kind":"ya', '{"kind":"yarn","values":{},"photoPaths":[]}'])(
  'loadDraft returns null for %s',
  (json) => {
    expect(openDraftStore({ entries: new Map([['draft', json]]) }).loadDraft()).toBeNull();
  },
);

test('saveDraft returns false when MMKV throws', () => {
  const draftStore = openDraftStore({
    beforeWrite() {
      throw new Error('ENOSPC');
    },
  });

  expect(draftStore.saveDraft(DRAFT)).toBe(false);
});
