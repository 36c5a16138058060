export type BackupErrorCode = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
