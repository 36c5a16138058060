import type { RouteLine } from '@tarnway/core/route/types';
import type { Database } from '../../database/database';
import { createStoredValue } from '../../database/stored-value';
import { isDiskFullError } from '../errors/user-error';
import type { GuidanceCheckpoint, GuidanceSession } from './guidance-session';

export type GuidanceStorage = ReturnType<typeof createGuidanceStorage>;

function logWriteFailure(error: unknown): void {
  if (!isDiskFullError(error)) console.error('storing the guidance state failed', error);
}

/** Writes never reject: guidance runs from memory, and storage only lets it continue after a restart. */
export function createGuidanceStorage(database: Database) {
  const checkpoint = createStoredValue<GuidanceCheckpoint & { route: null }>(database, 'guidance');
  const backtrackLine = createStoredValue<RouteLine>(database, 'backtrackLine');
  return {
    readCheckpoint: checkpoint.readValue,
    writeCheckpoint: (session: GuidanceSession) =>
      checkpoint.writeValue({ ...session, route: null }).catch(logWriteFailure),
    readBacktrackLine: backtrackLine.readValue,
    writeBacktrackLine: (line: RouteLine) => backtrackLine.writeValue(line).catch(logWriteFailure),
    async deleteAll(): Promise<void> {
      await Promise.all([checkpoint.deleteValue(), backtrackLine.deleteValue()]).catch(logWriteFailure);
    },
  };
}
