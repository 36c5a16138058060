import type { Queryable } from '../database/database';
import type { LiveSessionRepository } from './types';

/** The driver returns `bigint` as a string. `lat` and `lon` are null exactly when `position_time_ms` is. */
interface SessionRow {
  expires_at_ms: string;
  position_time_ms: string | null;
  lat: number;
  lon: number;
}

/** The commit does not wait for the disk: a position lost in a database crash is replaced 30 s later. */
const WRITE_POSITION_SQL = `
  WITH position_update AS (
    UPDATE live_sessions SET lat = $4, lon = $5, position_time_ms = $6
    WHERE id = $1 AND token_hash = $2 AND expires_at_ms > $3 AND (position_time_ms IS NULL OR position_time_ms <= $6)
  )
  SELECT expires_at_ms > $3 AS is_active, set_config('synchronous_commit', 'off', true)
  FROM live_sessions WHERE id = $1 AND token_hash = $2`;

const READ_SESSION_SQL = 'SELECT expires_at_ms, position_time_ms, lat, lon FROM live_sessions WHERE id = $1';

const ERASED_POSITION_SQL = 'lat = NULL, lon = NULL, position_time_ms = NULL';

export function createLiveSessionRepository(database: Queryable): LiveSessionRepository {
  return {
    async createSession({ id, tokenHash }, expiresAtMs) {
      await database.runQuery({
        text: 'INSERT INTO live_sessions (id, token_hash, expires_at_ms) VALUES ($1, $2, $3)',
        values: [id, tokenHash, expiresAtMs],
      });
    },

    async readSession(id) {
      const [row] = await database.runQuery<SessionRow>({
        name: 'read_session',
        text: READ_SESSION_SQL,
        values: [id],
      });
      if (!row) return null;
      const { lat, lon, position_time_ms: timeMs } = row;
      return {
        expiresAtMs: Number(row.expires_at_ms),
        position: timeMs === null ? null : { lat, lon, timeMs: Number(timeMs) },
      };
    },

    async writePosition({ id, tokenHash }, { lat, lon, timeMs }, nowMs) {
      const [row] = await database.runQuery<{ is_active: boolean }>({
        name: 'write_position',
        text: WRITE_POSITION_SQL,
        values: [id, tokenHash, nowMs, lat, lon, timeMs],
      });
      if (!row) return 'unauthorized';
      return row.is_active ? 'active' : 'ended';
    },

    async endSession({ id, tokenHash }, endedAtMs) {
      const rows = await database.runQuery({
        text: `UPDATE live_sessions SET ${ERASED_POSITION_SQL}, expires_at_ms = least(expires_at_ms, $3)
               WHERE id = $1 AND token_hash = $2 RETURNING id`,
        values: [id, tokenHash, endedAtMs],
      });
      return rows.length > 0;
    },

    async erasePositions(maxExpiresAtMs) {
      await database.runQuery({
        text: `UPDATE live_sessions SET ${ERASED_POSITION_SQL} WHERE expires_at_ms <= $1 AND lat IS NOT NULL`,
        values: [maxExpiresAtMs],
      });
    },

    async deleteSessions(maxExpiresAtMs) {
      await database.runQuery({
        text: 'DELETE FROM live_sessions WHERE expires_at_ms <= $1',
        values: [maxExpiresAtMs],
      });
    },
  };
}
