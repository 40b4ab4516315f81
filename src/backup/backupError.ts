export type BackupErrorCode = 'oversized' | 'truncated' | 'unknownFormat' | 'newer' | 'damaged';

/** The reason why a file cannot be restored. For 'damaged', `message` locates the invalid value. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
