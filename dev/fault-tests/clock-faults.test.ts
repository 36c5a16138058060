import { describe, expect, it } from 'vitest';
import { startGuidanceTestApp } from '../testing/guidance-test-app';
import { getRecordingState, shiftClock, startRecordingApp } from '../testing/recording-test-app';
import { createFix, toPosition } from '../testing/route-fixtures';
import { readStoredTrack } from '../testing/stored-activities';
import { TEST_START_TIME_MS } from '../testing/test-time';

/** Records a walk whose fixes have satellite time. The system clock starts `clockErrorS` ahead of it. */
async function startWalk(clockErrorS = 0) {
  const app = await startRecordingApp();
  const { clock, locationProvider } = app.standIns;
  locationProvider.store.setState({ signal: 'lost' });
  let elapsedS = 0;

  async function measureNextFix() {
    await clock.advanceSeconds(1);
    elapsedS++;
    return createFix(toPosition([0, elapsedS]), TEST_START_TIME_MS + (elapsedS - clockErrorS) * 1000, { speedMps: 1 });
  }

  async function walkSeconds(durationS) {
    for (let index = 0; index < durationS; index++) await locationProvider.emitFixes([await measureNextFix()]);
  }

  return { ...app, measureNextFix, walkSeconds, emitFixes: locationProvider.emitFixes };
}

describe.each([-86_400, -180, -3, 10, 180, 86_400])('a clock error of %i s', (clockErrorS) => {
  it('loses no fix and adds no time', async () => {
    const app = await startWalk(clockErrorS);
    await app.walkSeconds(150);
    expect(getRecordingState(app).statistics).toMatchObject({ pointCount: 150, durationS: 150 });
  });

  it('causes no warning', async () => {
    const app = await startWalk(clockErrorS);
    await app.walkSeconds(150);
    expect(app.standIns.alertPlayer.store.getState().signals).toEqual([]);
  });
});

it.each([-5, 5])('loses no fix to jitter around a clock error of %i s', async (clockErrorS) => {
  const app = await startWalk(clockErrorS);
  await app.walkSeconds(10);
  const expectedCount = getRecordingState(app).statistics.pointCount + 8;
  for (const jitterS of [0.1, 0.1, -0.3, -0.1, 0.3, 0.1, -0.3, -0.1]) {
    shiftClock(app, jitterS);
    await app.walkSeconds(1);
  }
  expect(getRecordingState(app).statistics.pointCount).toBeGreaterThanOrEqual(expectedCount);
});

describe.each([-7200, -3, 60, 7200])('a clock change of %i s', (shiftS) => {
  it('loses at most one fix with satellite time', async () => {
    const app = await startWalk();
    await app.walkSeconds(20);
    shiftClock(app, shiftS);
    await app.walkSeconds(20);
    expect(getRecordingState(app).statistics.pointCount).toBeGreaterThanOrEqual(39);
  });

  it('loses at most one fix with system time', async () => {
    const app = await startRecordingApp();
    await app.standIns.clock.advanceSeconds(20);
    shiftClock(app, shiftS);
    await app.standIns.clock.advanceSeconds(20);
    expect(getRecordingState(app).statistics.pointCount).toBeGreaterThanOrEqual(39);
  });
});

it('records on after one fix with a time in the future', async () => {
  const app = await startWalk();
  const fix = await app.measureNextFix();
  await app.emitFixes([{ ...fix, timeMs: fix.timeMs + 86_400_000 }]);
  await app.walkSeconds(20);
  expect(getRecordingState(app).statistics).toMatchObject({ pointCount: 21, durationS: 21 });
});

it('records on after the clock moves back while a fix waits in the queue', async () => {
  const app = await startWalk();
  const delivery = app.emitFixes([await app.measureNextFix()]);
  shiftClock(app, -7200);
  await delivery;
  await app.walkSeconds(20);
  expect(getRecordingState(app).statistics).toMatchObject({ pointCount: 21, durationS: 21 });
});

it('keeps the times of fixes that the system delivers late', async () => {
  const app = await startWalk();
  const fixes = [];
  while (fixes.length < 60) fixes.push(await app.measureNextFix());
  for (const fix of fixes) await app.emitFixes([fix]);
  const { points } = await readStoredTrack(app.runtime, getRecordingState(app).activityId);
  expect(points.map((point) => point.timeMs)).toEqual(fixes.map((fix) => fix.timeMs));
});

describe('a cached first fix', () => {
  const CACHED_FIX = createFix(toPosition([0, 1500]), TEST_START_TIME_MS - 3600_000);

  it.each([0, 180])('is not recorded with a clock error of %i s', async (clockErrorS) => {
    const app = await startWalk(clockErrorS);
    await app.emitFixes([CACHED_FIX]);
    await app.walkSeconds(20);
    expect(getRecordingState(app).statistics).toMatchObject({ pointCount: 20, durationS: 20 });
  });

  it('is the last known position, but not a current one', async () => {
    const app = await startWalk();
    await app.emitFixes([CACHED_FIX]);
    expect(app.runtime.location.store.getState()).toMatchObject({ fix: CACHED_FIX, signal: 'searching' });
  });

  it('does not consume the alert of a waypoint', async () => {
    const app = await startGuidanceTestApp({ waypoints: { Spring: [0, 1500] } });
    await app.standIns.locationProvider.emitFixes([CACHED_FIX]);
    expect(app.listAlertTypes()).toEqual([]);
  });
});
