import type { LiveSessionRepository, SessionCredentials, StoredSession } from '@tarnway/backend/repositories/types';

export function createMemoryLiveSessions(): LiveSessionRepository {
  const sessions = new Map<string, StoredSession & SessionCredentials>();

  function findAuthorizedSession({ id, tokenHash }: SessionCredentials) {
    const session = sessions.get(id);
    return session?.tokenHash.equals(tokenHash) ? session : null;
  }

  function listExpiredSessions(maxExpiresAtMs: number) {
    return [...sessions.values()].filter(({ expiresAtMs }) => expiresAtMs <= maxExpiresAtMs);
  }

  return {
    async createSession(credentials, expiresAtMs) {
      sessions.set(credentials.id, { ...credentials, expiresAtMs, position: null });
    },
    async readSession(id) {
      const session = sessions.get(id);
      return session ? { expiresAtMs: session.expiresAtMs, position: session.position } : null;
    },
    async writePosition(credentials, position, nowMs) {
      const session = findAuthorizedSession(credentials);
      if (!session) return 'unauthorized';
      if (session.expiresAtMs <= nowMs) return 'ended';
      if (!session.position || session.position.timeMs <= position.timeMs) session.position = position;
      return 'active';
    },
    async endSession(credentials, endedAtMs) {
      const session = findAuthorizedSession(credentials);
      if (!session) return false;
      session.position = null;
      session.expiresAtMs = Math.min(session.expiresAtMs, endedAtMs);
      return true;
    },
    async erasePositions(maxExpiresAtMs) {
      for (const session of listExpiredSessions(maxExpiresAtMs)) session.position = null;
    },
    async deleteSessions(maxExpiresAtMs) {
      for (const { id } of listExpiredSessions(maxExpiresAtMs)) sessions.delete(id);
    },
  };
}
