import type { ComponentType } from 'react';

import type { DeviceLocale } from '@/domain/locale';
import type { DraftStore } from '@/storage/draftStore';
import type { Repository } from '@/storage/Repository';

import type { BackupFiles } from './BackupFiles';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStore } from './PhotoStore';

interface Clock {
  getCurrentTime(): Date;
}

export type HapticKind = 'count' | 'reminder' | 'target';

export interface InlineDatePickerProps {
  value: Date;
  label: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
}

/** Android presents its own dialog. iOS provides a calendar view, which DateField presents in a sheet. */
export type DatePicker =
  | { kind: 'dialog'; openDialog: (value: Date, onChange: (value: Date) => void) => void }
  | { kind: 'inline'; Calendar: ComponentType<InlineDatePickerProps> };

/** Everything that the phone, the preview and the tests implement differently. */
export interface Services {
  repository: Repository;
  draftStore: DraftStore;
  photoStore: PhotoStore;
  photoPicker: PhotoPicker;
  backupFiles: BackupFiles;
  clock: Clock;
  datePicker: DatePicker;
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  /** Returns immediately and never throws. */
  playHaptic: (kind: HapticKind) => void;
}
