/** Tests set the data properties to choose the picker's next result. */
export function createFakePhotoPicker() {
  const picker = {
    isPermissionDenied: false,
    imageUris: ['file:///cache/picked.heic'],
    pendingImageUris: [],
    pickImages: jest.fn(async () => ({
      isPermissionDenied: picker.isPermissionDenied,
      imageUris: picker.isPermissionDenied ? [] : picker.imageUris,
    })),
    takePendingImages: async () => picker.pendingImageUris.splice(0),
    encodeImage: jest.fn(async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)),
    openSystemSettings: jest.fn(async () => {}),
  };
  return picker;
}
