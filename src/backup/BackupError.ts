export type BackupFailureReason =
  'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge' | 'unsupportedZip' | 'unsupportedEncoding';

export class BackupError extends Error {
  override name = 'BackupError';
  readonly reason: BackupFailureReason;

  constructor(reason: BackupFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** data.json passed its CRC-32 check, but its content is invalid, as after a manual edit. */
export class InvalidDataError extends BackupError {
  /** The path of the invalid value, such as `yarns[0].name`. Null for a JSON syntax error. */
  readonly valuePath: string | null;

  constructor(valuePath: string | null, message: string, options?: ErrorOptions) {
    super('damaged', valuePath === null ? message : `${valuePath}: ${message}`, options);
    this.valuePath = valuePath;
  }
}

export function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) throw new BackupError('damaged', message);
}

export function assertWithinLimit(valueName: string, value: number, limit: number): void {
  if (value > limit) throw new BackupError('tooLarge', `${valueName}=${value} exceeds limit=${limit}`);
}
