import { t } from 'i18next';

/** An expected failure. Its `message` is translated text that the app shows as it is. */
export class UserError extends Error {}

/** Matches the messages of SQLite, Android and iOS. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && (DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause));
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  return isDiskFullError(error) ? t('common.errors.diskFull') : t('common.errors.unexpected');
}
