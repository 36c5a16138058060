import type { PollResult } from './follower-state';

const REQUEST_TIMEOUT_MS = 10_000;

/** Ignores punctuation that a message adds after the link. */
export function parseSessionId(pathname: string): string {
  return pathname.toLowerCase().match(/^\/s\/(\w+)/)?.[1] ?? 'missing';
}

export async function fetchLatest(sessionId: string): Promise<PollResult> {
  // Safari 15 has no AbortSignal.timeout.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`/live/${sessionId}/latest`, { signal: abortController.signal });
    // The error page of a proxy is not JSON, so its status never ends the polling.
    const body = await response.json();
    if (response.status === 404) return { outcome: 'unknown' };
    if (response.status === 410) return { outcome: 'ended' };
    return response.ok ? { outcome: 'active', latest: body } : { outcome: 'failed' };
  } catch {
    return { outcome: 'failed' };
  } finally {
    clearTimeout(timer);
  }
}
