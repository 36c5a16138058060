import { exportArchive, restoreArchive, startFilledApp } from '@tarnway/dev/testing/backup';
import { readStoredTrack, storeActivity } from '@tarnway/dev/testing/stored-activities';
import { createPoint, generateWalk } from '@tarnway/dev/testing/track-records';
import { describe, expect, it, vi } from 'vitest';

describe.each([
  ['an export', (app) => exportArchive(app)],
  ['a restore', async (app) => restoreArchive(app, await exportArchive(await startFilledApp()))],
  [
    'an activity import',
    ({ runtime }) => storeActivity(runtime, { name: 'Walk', type: 'hike', points: generateWalk(3000) }),
  ],
  [
    'a GPX export',
    async ({ runtime }) => runtime.activities.exportActivity((await runtime.activities.listActivities())[1].id),
  ],
])('a recording during %s', (_, runWork) => {
  it('commits a fix between every two chunks, and loses none', async () => {
    const app = await startFilledApp();
    const { recording } = app.runtime;
    await recording.startRecording();
    const fixTimesMs = [];
    vi.spyOn(app.standIns.clock, 'yieldToEventLoop').mockImplementation(async () => {
      const { lat, lon, timeMs } = createPoint(fixTimesMs.length + 1, 5 * fixTimesMs.length);
      fixTimesMs.push(timeMs);
      app.standIns.clock.store.setState({ nowMs: timeMs });
      await app.standIns.locationProvider.emitFixes([
        { lat, lon, timeMs, ele: 1000, accuracyM: 4, speedMps: 5, courseDeg: 0 },
      ]);
    });
    await runWork(app);
    const { points } = await readStoredTrack(
      app.runtime,
      await recording.saveRecording({ name: 'Ride', type: 'bike' }),
    );
    expect(fixTimesMs.length).toBeGreaterThan(4);
    // The fix filter ends a segment with a second point at the time of the last fix.
    expect([...new Set(points.map((point) => point.timeMs))]).toEqual(fixTimesMs);
  });
});
