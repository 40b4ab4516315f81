export type BackupRefusal = 'oversized' | 'truncated' | 'foreign' | 'newer' | 'damaged';

/** The reason why a file cannot be restored. For 'damaged', `message` locates the invalid value. */
export class BackupError extends Error {
  readonly refusal: BackupRefusal;

  constructor(refusal: BackupRefusal, message: string) {
    super(message);
    this.refusal = refusal;
  }
}
