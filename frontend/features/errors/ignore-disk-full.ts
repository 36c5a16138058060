import { isDiskFullError } from './user-error';

/** A rejection handler for an optional write. */
export function ignoreDiskFull(error: unknown): void {
  if (!isDiskFullError(error)) throw error;
}
