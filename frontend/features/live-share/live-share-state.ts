export const SEND_INTERVAL_MS = 30_000;
export const END_WARNING_MS = 10 * 60_000;

/** Times are on the phone's clock. */
export interface LiveSession {
  id: string;
  token: string;
  link: string;
  state: 'active' | 'paused';
  startedAtMs: number;
  expiresAtMs: number;
  /** When the server last confirmed a position. */
  lastSentAtMs: number | null;
  /** The server's time minus the phone's, as of the last response. */
  clockOffsetMs: number;
}

export interface LiveShareState {
  session: LiveSession | null;
  /** True from a failed send until the next successful one. */
  hasSendFailed: boolean;
  /** True if the last session ended without the user stopping it. */
  hasEnded: boolean;
}

export function isEndingSoon({ expiresAtMs }: LiveSession, nowMs: number): boolean {
  return expiresAtMs - nowMs <= END_WARNING_MS;
}
