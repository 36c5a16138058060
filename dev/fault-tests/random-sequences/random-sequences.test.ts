import { setImmediate } from 'node:timers/promises';
import { isDiskFullError, UserError } from '@tarnway/frontend/features/errors/user-error';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createDevBackend } from '../../backend/dev-backend';
import { exportArchive } from '../../testing/backup';
import { getRecordingState, saveActivity } from '../../testing/recording-test-app';
import { toPosition } from '../../testing/route-fixtures';
import { scaleRunCount } from '../../testing/run-count';
import { startTestApp } from '../../testing/test-app';
import { fetchTile } from '../fetch-tile';
import { DEVICE_EVENTS, USER_ACTIONS } from './actions';
import { assertInvariants, assertNoUserData } from './invariants';

const BACKEND_URL = 'http://backend.invalid';
const ACTIONS = { ...USER_ACTIONS, ...DEVICE_EVENTS, wipeData: ({ runtime }) => runtime.userData.wipeData() };
const OUTING_ACTION_NAMES = [
  'importActivity',
  'createRoute',
  'pairSensor',
  'linkSite',
  'startRecording',
  'startGuidance',
  'advanceClock',
];
/** These can still be running when the user has confirmed a wipe. The dialog blocks new actions during it. */
const LONG_ACTION_NAMES = [
  'saveRecording',
  'createRoute',
  'reverseRoute',
  'startBacktrack',
  'startSharing',
  'trimActivity',
  'exportActivity',
  'createRouteFromActivity',
  'uploadActivity',
  'importRoute',
  'importActivity',
  'downloadPack',
  'exportBackup',
  'restoreBackup',
];

const delayArbitrary = fc.oneof(fc.nat(30), fc.nat(300));
const nameArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
  { weight: 3, arbitrary: fc.constantFrom(...Object.keys(DEVICE_EVENTS)) },
  { weight: 3, arbitrary: fc.constantFrom('advanceClock', 'clearFaults') },
);
const callArbitrary = fc.record({ name: nameArbitrary, delayMicrotaskCount: delayArbitrary });
const callsArbitrary = fc.oneof(
  callArbitrary.map((call) => [call, call]),
  fc.array(callArbitrary, { minLength: 1, maxLength: 4 }),
);
const longCallsArbitrary = fc.array(fc.record({ name: fc.constantFrom(...LONG_ACTION_NAMES) }), {
  minLength: 1,
  maxLength: 4,
});
const stepArbitrary = fc.oneof(
  { weight: 30, arbitrary: callsArbitrary },
  { weight: 2, arbitrary: fc.constant('restartProcess') },
  { weight: 1, arbitrary: fc.constant([{ name: 'wipeData' }]) },
);

vi.setConfig({ testTimeout: scaleRunCount(600_000) });

let backend, archive;

/** Calls the backend without a socket. Its clock moves on, so that no rate limit applies. */
async function fetchUrl(url, { method, headers, body }) {
  if (!url.startsWith(BACKEND_URL)) return fetchTile(url);
  backend.clock.advanceSeconds(300);
  const response = await backend.app.inject({ url, method, headers, body });
  return new Response(response.body || null, { status: response.statusCode });
}

/** The simulated user closes each explanation of a missing permission. */
function answerPrompts(app) {
  const { location } = app.runtime;
  location.store.subscribe(({ isPromptVisible }) => isPromptVisible && location.answerPrompt(false));
  return app;
}

async function startOuting() {
  const app = answerPrompts(await startTestApp({ configuration: { backendUrl: BACKEND_URL }, fetchUrl }));
  app.standIns.locationProvider.teleportTo(toPosition([0, 0]));
  app.standIns.locationProvider.walkBearing(20, 6);
  for (const name of OUTING_ACTION_NAMES) await ACTIONS[name](app);
  return app;
}

/** Runs `calls` concurrently. Each must succeed, or fail with a message that tells the user the cause. */
async function runCalls(app, calls) {
  const results = [];
  const unexpectedErrors = [];
  for (const { name, delayTimerCount = 0, delayMicrotaskCount = 0 } of calls) {
    for (let index = 0; index < delayTimerCount; index++) await app.standIns.clock.yieldToEventLoop();
    for (let index = 0; index < delayMicrotaskCount; index++) await Promise.resolve();
    const result = Promise.resolve(ACTIONS[name](app, archive)).catch((error) => {
      if (!(error instanceof UserError || isDiskFullError(error))) unexpectedErrors.push(error);
    });
    results.push(result);
  }
  await Promise.all(results);
  await setImmediate();
  const loggedErrors = console.error.mock.calls.splice(0).filter((parameters) => !parameters.some(isDiskFullError));
  expect([...unexpectedErrors, ...loggedErrors].map(String)).toEqual([]);
}

function assertProperty(property, quickRunCount) {
  return fc.assert(property, { seed: 1, numRuns: scaleRunCount(quickRunCount), unbiased: true });
}

beforeAll(async () => {
  backend = await createDevBackend();
  archive = await exportArchive(await startOuting());
});
afterAll(() => backend.app.close());
beforeEach(() => {
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(console, 'warn').mockReturnValue();
});
afterEach(() => vi.restoreAllMocks().unstubAllEnvs());

it('keeps the invariants through any sequence, and can then save the recording', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    let app = await startOuting();
    for (const step of [...steps, [{ name: 'clearFaults' }]]) {
      if (step === 'restartProcess')
        app = answerPrompts(await app.restartProcess(app.standIns.appLifecycle.store.getState()));
      await runCalls(app, step === 'restartProcess' ? [] : step);
      await assertInvariants(app);
    }
    const { statistics } = getRecordingState(app);
    if (statistics)
      expect((await saveActivity(app)).statistics.pointCount).toBeGreaterThanOrEqual(statistics.pointCount);
  });
  await assertProperty(property, 10);
});

it('leaves nothing after a wipe that starts during any other work', async () => {
  const delaysArbitrary = fc.record({
    delayTimerCount: fc.integer({ min: 1, max: 15 }),
    delayMicrotaskCount: delayArbitrary,
  });
  const property = fc.asyncProperty(
    callsArbitrary,
    longCallsArbitrary,
    delaysArbitrary,
    async (earlierCalls, calls, delays) => {
      const app = await startOuting();
      await runCalls(app, earlierCalls);
      await runCalls(app, [...calls, { name: 'wipeData', ...delays }]);
      await runCalls(app, [{ name: 'pressUndo' }]);
      await assertNoUserData(app);
    },
  );
  await assertProperty(property, 20);
});
