const OFF_ROUTE_FIX_COUNT = 2;
const REPEAT_INTERVAL_MS = 60_000;

export interface OffRouteState {
  /** Consecutive fixes beyond the threshold. */
  outsideFixCount: number;
  /** Null until the current excursion has alerted. */
  lastAlertAtMs: number | null;
  /** Lasts until the user is back on the route. */
  isMuted: boolean;
}

export const ON_ROUTE_STATE: OffRouteState = { outsideFixCount: 0, lastAlertAtMs: null, isMuted: false };

interface OffRouteSample {
  timeMs: number;
  /** Whether the distance to the nearest segment exceeds the threshold. */
  isOutside: boolean;
  /** False where the user is expected to be off the line: before joining it, and in a gap between segments. */
  canRepeat: boolean;
}

export function isOffRoute({ outsideFixCount }: OffRouteState): boolean {
  return outsideFixCount >= OFF_ROUTE_FIX_COUNT;
}

export function applyOffRouteRule(
  previous: OffRouteState,
  { timeMs, isOutside, canRepeat }: OffRouteSample,
): { state: OffRouteState; alertType: 'offRoute' | 'onRoute' | null } {
  if (!isOutside) return { state: ON_ROUTE_STATE, alertType: isOffRoute(previous) ? 'onRoute' : null };
  const state = { ...previous, outsideFixCount: previous.outsideFixCount + 1 };
  // The absolute value keeps the alert repeating after the clock moves back.
  const isDue =
    state.lastAlertAtMs === null || (canRepeat && Math.abs(timeMs - state.lastAlertAtMs) >= REPEAT_INTERVAL_MS);
  if (!isOffRoute(state) || state.isMuted || !isDue) return { state, alertType: null };
  return { state: { ...state, lastAlertAtMs: timeMs }, alertType: 'offRoute' };
}
