import { createMMKV } from 'react-native-mmkv';

import { createPhoneRepository } from '@/services/phone/repository';
import { DatabaseLoadError } from '@/storage/Repository';

import { createInMemoryKeyValueStore } from '../../fakes/keyValueStore';
import { createFakePhotoStore } from '../../fakes/photoStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencySymbol: '€' }] }));

beforeEach(() => {
  createMMKV.mockReset().mockImplementation(() => createInMemoryKeyValueStore());
});

test('each replica is its own MMKV instance with the default recovery strategy', () => {
  createPhoneRepository(createFakePhotoStore());

  expect(createMMKV.mock.calls.flat()).toEqual([{ id: 'replica-a' }, { id: 'replica-b' }]);
});

test('a fresh install takes the currency symbol of the phone', () => {
  expect(createPhoneRepository(createFakePhotoStore()).loadDatabase().settings.currencySymbol).toBe('€');
});

test('photo files without records are reported as damage', async () => {
  const photoStore = createFakePhotoStore();
  await photoStore.writePhoto(new Uint8Array([1]));

  expect(createPhoneRepository(photoStore).loadDatabase).toThrow(DatabaseLoadError);
});
