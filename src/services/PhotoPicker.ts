export type PhotoSource = 'library' | 'camera';

export interface PickResult {
  isPermissionDenied: boolean;
  /** Empty if the user cancels or permission is denied. */
  imageUris: string[];
}

export interface PhotoPicker {
  /** Requests permission, then opens the picker. Some Android pickers ignore `maxCount` and return more. */
  pickImages(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Returns, once, the images that were picked while Android had destroyed the activity. */
  takePendingImages(): Promise<string[]>;
  /** Returns JPEG bytes of at most 2048 px on the long edge, and discards the picker's copy of the image. */
  encodeImage(imageUri: string): Promise<Uint8Array>;
  openSystemSettings(): Promise<void>;
}
