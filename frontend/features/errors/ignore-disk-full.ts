import { isDiskFullError } from './user-error';

/** A rejection handler for a write that the app can do without. */
export function ignoreDiskFull(error: unknown): void {
  if (!isDiskFullError(error)) throw error;
}
