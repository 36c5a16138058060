/** Also true if `nowMs` is `durationMs` before `startMs`, so that a clock that is set back causes no long wait. */
export function hasDurationElapsed(durationMs: number, startMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - startMs) >= durationMs;
}
