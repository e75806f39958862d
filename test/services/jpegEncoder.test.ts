import { ImageManipulator } from 'expo-image-manipulator';

import { encodeJpeg } from '@/services/jpegEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The saved URI encodes the size and format. Returns the native objects that are not released. */
function mockSourceImage(sourceSize, { saveError } = {}) {
  const retainedObjects = new Set();
  let size = sourceSize;

  function retainObject(properties) {
    const object = { ...properties, release: () => retainedObjects.delete(object) };
    retainedObjects.add(object);
    return object;
  }

  function createImage({ width, height }) {
    async function saveAsync({ format }) {
      if (saveError) throw saveError;
      return { uri: `${width}x${height}.${format}` };
    }
    return retainObject({ width, height, saveAsync });
  }

  const context = retainObject({
    renderAsync: async () => createImage(size),
    resize(nextSize) {
      size = nextSize;
      return context;
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return retainedObjects;
}

test.each([
  [4032, 3024, '2048x1536.jpeg'],
  [3024, 4032, '1536x2048.jpeg'],
  [640, 480, '640x480.jpeg'],
])('a %i x %i image is saved as %s', async (width, height, expectedUri) => {
  mockSourceImage({ width, height });

  expect(await encodeJpeg('file:///cache/source.heic')).toBe(expectedUri);
});

test('every native object is released after a success', async () => {
  const retainedObjects = mockSourceImage({ width: 4032, height: 3024 });

  await encodeJpeg('file:///cache/source.heic');

  expect(retainedObjects.size).toBe(0);
});

test('every native object is released after a failure', async () => {
  const retainedObjects = mockSourceImage({ width: 4032, height: 3024 }, { saveError: new Error('ENOSPC') });

  await expect(encodeJpeg('file:///cache/source.heic')).rejects.toThrow('ENOSPC');
  expect(retainedObjects.size).toBe(0);
});
