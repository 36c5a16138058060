const POLL_INTERVAL_MS = 100;

/** Waits in real time, whatever the simulated clock does. */
export function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export async function waitUntil(isDone: () => boolean, signal?: AbortSignal): Promise<void> {
  while (!isDone()) {
    await waitMs(POLL_INTERVAL_MS);
    signal?.throwIfAborted();
  }
}
