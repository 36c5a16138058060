import type { FastifyInstance } from 'fastify';
import type { LiveSessionRepository } from '../repositories/types';

const PURGE_INTERVAL_MS = 60_000;

/** For this long, an ended link reads as ended instead of unknown. Its row holds no position. */
const ENDED_SESSION_RETENTION_MS = 7 * 24 * 3_600_000;

/** The purge is idempotent, so every instance runs it without coordination. */
export function scheduleSessionPurge(app: FastifyInstance, sessions: LiveSessionRepository, getNowMs: () => number) {
  async function purgeSessions(): Promise<void> {
    try {
      await sessions.erasePositions(getNowMs());
      await sessions.deleteSessions(getNowMs() - ENDED_SESSION_RETENTION_MS);
    } catch (error) {
      app.log.error({ err: error }, 'session purge failed');
    }
  }

  const timer = setInterval(() => void purgeSessions(), PURGE_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
