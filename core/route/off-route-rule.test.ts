import { expect, it } from 'vitest';
import { applyOffRouteRule, isOffRoute, ON_ROUTE_STATE } from './off-route-rule';

const THRESHOLD_M = 50;

/** `offsetsM` are 1 s apart. */
function applyOffsets(offsetsM, canRepeat = true) {
  const result = { state: ON_ROUTE_STATE, alertTimesS: { offRoute: [], onRoute: [] } };
  offsetsM.forEach((offsetM, timeS) => {
    const sample = { timeMs: timeS * 1000, offsetRatio: offsetM / THRESHOLD_M, canRepeat };
    const { state, alertType } = applyOffRouteRule(result.state, sample);
    result.state = state;
    if (alertType) result.alertTimesS[alertType].push(timeS);
  });
  return result;
}

it('alerts once a minute while the user wanders along the threshold', () => {
  expect(applyOffsets(Array(50).fill([55, 55, 45]).flat()).alertTimesS).toEqual({
    offRoute: [1, 61, 121],
    onRoute: [2, 62, 122],
  });
});

it('is off route after two fixes, also while the alert is not yet due', () => {
  expect(isOffRoute(applyOffsets([55, 55, 45, 55, 55]).state)).toBe(true);
});

it.each([true, false])('plays a postponed alert after 60 s, with canRepeat %s', (canRepeat) => {
  expect(applyOffsets([55, 55, 45, ...Array(70).fill(55)], canRepeat).alertTimesS.offRoute).toEqual([1, 61]);
});

it('alerts at once if the user has been back near the route', () => {
  expect(applyOffsets([55, 55, 20, 55, 55]).alertTimesS.offRoute).toEqual([1, 4]);
});

it('alerts at once if the next excursion leads well beyond the threshold', () => {
  expect(applyOffsets([55, 55, 45, 55, 80]).alertTimesS.offRoute).toEqual([1, 4]);
});

it('does not alert at exactly the threshold', () => {
  expect(applyOffsets([50, 50, 50]).alertTimesS.offRoute).toEqual([]);
});
