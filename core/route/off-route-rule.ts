const OFF_ROUTE_FIX_COUNT = 2;
const REPEAT_INTERVAL_MS = 60_000;
/** As a fraction of the threshold, to each side of it. */
const THRESHOLD_MARGIN = 0.4;

export interface OffRouteState {
  /** Consecutive fixes beyond the threshold. */
  outsideFixCount: number;
  /** Whether the current excursion has alerted. */
  hasAlerted: boolean;
  /** Outlasts an excursion while the user stays near the threshold, so that crossing it often adds no alerts. */
  lastAlertAtMs: number | null;
  /** Lasts until the user is back on the route. */
  isMuted: boolean;
}

export const ON_ROUTE_STATE: OffRouteState = {
  outsideFixCount: 0,
  hasAlerted: false,
  lastAlertAtMs: null,
  isMuted: false,
};

interface OffRouteSample {
  timeMs: number;
  /** The distance to the nearest segment, divided by the threshold. */
  offsetRatio: number;
  /** False where the user is expected to be off the line: before joining it, and in a gap between segments. */
  canRepeat: boolean;
}

export function isOffRoute({ outsideFixCount }: OffRouteState): boolean {
  return outsideFixCount >= OFF_ROUTE_FIX_COUNT;
}

export function applyOffRouteRule(
  previous: OffRouteState,
  { timeMs, offsetRatio, canRepeat }: OffRouteSample,
): { state: OffRouteState; alertType: 'offRoute' | 'onRoute' | null } {
  const isNearThreshold = Math.abs(offsetRatio - 1) < THRESHOLD_MARGIN;
  if (offsetRatio <= 1) {
    const state = { ...ON_ROUTE_STATE, lastAlertAtMs: isNearThreshold ? previous.lastAlertAtMs : null };
    return { state, alertType: previous.hasAlerted ? 'onRoute' : null };
  }
  const lastAlertAtMs = previous.hasAlerted || isNearThreshold ? previous.lastAlertAtMs : null;
  const state = { ...previous, lastAlertAtMs, outsideFixCount: previous.outsideFixCount + 1 };
  // The absolute value keeps the alert repeating after the clock moves back.
  const hasIntervalElapsed = lastAlertAtMs === null || Math.abs(timeMs - lastAlertAtMs) >= REPEAT_INTERVAL_MS;
  const isDue = hasIntervalElapsed && (canRepeat || !state.hasAlerted);
  if (!isOffRoute(state) || state.isMuted || !isDue) return { state, alertType: null };
  return { state: { ...state, hasAlerted: true, lastAlertAtMs: timeMs }, alertType: 'offRoute' };
}
