/** One recording over seven days, along a route, with a heart rate strap and the screen off. */
import { buildRouteLine } from '@tarnway/core/route/route-line';
import { beforeAll, expect, it } from 'vitest';
import { SIMULATED_SENSORS } from '../stand-ins/simulated-sensors';
import { exportArchive, restoreArchive } from '../testing/backup';
import { saveActivity, setScreenOn } from '../testing/recording-test-app';
import { buildLocalIndex, createFix, samplePositions, toPosition, toSegment } from '../testing/route-fixtures';
import { scaleRunCount } from '../testing/run-count';
import { countRows } from '../testing/stored-activities';
import { startTestApp } from '../testing/test-app';
import { TEST_START_TIME_MS } from '../testing/test-time';

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const DAY_MS = 86_400_000;
const STAGE_LENGTH_M = Math.min(scaleRunCount(600), 30_000);
const DETOUR_OFFSET_M = 70;
const SPEED_MPS = 1.25;

let app, activity;
let fixCount = 0;
const alertTypesByDay = [];

function getStagePoint(dayIndex, fraction, eastM = 0) {
  return [eastM, (dayIndex + fraction) * STAGE_LENGTH_M];
}

/** Passes one waypoint, then strays once. */
async function walkStage({ standIns: { clock, locationProvider } }, dayIndex) {
  const path = [[0], [0.5], [0.5, DETOUR_OFFSET_M], [0.5], [1]].map((step) => getStagePoint(dayIndex, ...step));
  for (const position of samplePositions(buildLocalIndex(path), SPEED_MPS)) {
    await clock.advanceSeconds(1);
    await locationProvider.emitFixes([createFix(position, clock.getNowMs(), { speedMps: SPEED_MPS })]);
    fixCount++;
  }
}

async function startOuting() {
  app = await startTestApp();
  const { routes, guidance, sensors, recording } = app.runtime;
  // The simulated receiver is silent, so that the test reports each fix.
  app.standIns.locationProvider.store.setState({ signal: 'lost' });
  const line = buildRouteLine([toSegment([getStagePoint(0, 0), getStagePoint(DAY_INDEXES.length, 1)])]);
  const waypoints = DAY_INDEXES.map((dayIndex) => ({
    ...toPosition(getStagePoint(dayIndex, 0.25)),
    name: `Spring ${dayIndex}`,
    kind: 'water',
    note: '',
  }));
  await guidance.startGuidance(await routes.createRoute({ name: 'Traverse', source: 'import', ...line }, waypoints));
  await sensors.pairSensor(SIMULATED_SENSORS.strap);
  await recording.startRecording();
}

/** The process ends each night. On every second day, it does so before the user has paused. */
async function simulateDay(dayIndex) {
  const { recording, guidance } = app.runtime;
  const { alertPlayer, clock } = app.standIns;
  alertPlayer.store.setState({ signals: [] });
  await recording.resumeRecording();
  await guidance.resumeGuidance();
  setScreenOn(app, false);
  await walkStage(app, dayIndex);
  alertTypesByDay.push(alertPlayer.store.getState().signals.map((signal) => signal.type));
  if (dayIndex % 2 === 0) await Promise.all([recording.pauseRecording(), guidance.pauseGuidance()]);
  clock.store.setState({ nowMs: TEST_START_TIME_MS + (dayIndex + 1) * DAY_MS });
  app = await app.restartProcess();
}

beforeAll(async () => {
  await startOuting();
  for (const dayIndex of DAY_INDEXES) await simulateDay(dayIndex);
  activity = await saveActivity(app);
}, scaleRunCount(120_000));

it('stores every fix', async () => {
  expect(await countRows(app.runtime, 'track_points')).toBe(fixCount);
});

it('gives the same alerts on each day', () => {
  expect(alertTypesByDay).toEqual(DAY_INDEXES.map(() => ['waypoint', 'offRoute', 'onRoute']));
});

it('counts no night in the duration', () => {
  expect(activity.statistics.durationS / fixCount).toBeCloseTo(1, 2);
});

it('measures the distance within 2%', () => {
  expect(Math.abs(activity.statistics.distanceM / (fixCount * SPEED_MPS) - 1)).toBeLessThan(0.02);
});

it('records the heart rate on every day', async () => {
  expect((await countRows(app.runtime, 'track_points WHERE hr IS NOT NULL')) / fixCount).toBeGreaterThan(0.99);
});

it('restores the week on another phone', async () => {
  const otherApp = await startTestApp();
  await restoreArchive(otherApp, await exportArchive(app));
  expect(await otherApp.runtime.activities.readActivityDetail(activity.id)).toEqual(
    await app.runtime.activities.readActivityDetail(activity.id),
  );
});
