import { expect, it } from 'vitest';
import { parseSessionId } from './fetch-latest';
import { applyPollResult, getStatus, INITIAL_STATE } from './follower-state';
import { buildPanelText } from './panel-text';

const LATEST = {
  position: { lat: 46.56, lon: 8.34, time: '2027-06-12T06:00:00Z' },
  serverTime: '2027-06-12T06:00:12Z',
  expiresAt: '2027-06-12T07:00:12Z',
};

/** The browser's clock is years behind the server's. */
const BROWSER_NOW_MS = Date.UTC(2020, 0, 1);
const ACTIVE_STATE = applyPollResult(INITIAL_STATE, { outcome: 'active', latest: LATEST }, BROWSER_NOW_MS);

it('measures the age and the time left on the clock of the server', () => {
  const expected = { title: 'Updated 17 s ago', subtitle: expect.stringMatching(/, in 59 min$/) };
  expect(buildPanelText(ACTIVE_STATE, BROWSER_NOW_MS + 5000)).toMatchObject(expected);
});

it.each([
  [107, 'live'],
  [108, 'stale'],
])('%i s after a position that was 12 s old, the status is %s', (elapsedS, expectedStatus) => {
  expect(getStatus(ACTIVE_STATE, BROWSER_NOW_MS + elapsedS * 1000)).toBe(expectedStatus);
});

it.each(['ended', 'unknown'])('keeps the position if the outcome is %s after the planned end', (outcome) => {
  expect(applyPollResult(ACTIVE_STATE, { outcome }, BROWSER_NOW_MS + 3600_000)).toMatchObject({
    phase: 'expired',
    latest: LATEST,
  });
});

it('drops the position if the session ends before the planned end', () => {
  expect(applyPollResult(ACTIVE_STATE, { outcome: 'ended' }, BROWSER_NOW_MS + 60_000)).toMatchObject({
    phase: 'stopped',
    latest: null,
  });
});

it.each(['/s/ab12', '/s/ab12/', '/s/ab12).', '/s/AB12%20'])('reads the id from %s', (pathname) => {
  expect(parseSessionId(pathname)).toBe('ab12');
});
