import { expect, it } from 'vitest';
import { generateTrackPoints, formatTrackGpx } from '../../../dev/testing/generate-track';
import { importFile } from '../../../dev/testing/import-file';
import { startTestApp } from '../../../dev/testing/test-app';

it('keeps recording while a route of 250,000 points is imported and exported', { timeout: 180_000 }, async () => {
  const points = generateTrackPoints(250_000).map((point) => ({ ...point, timeMs: null, hr: null, cadence: null }));
  const app = await startTestApp();
  const { runtime, standIns } = app;
  standIns.locationProvider.walkBearing(90, 3);
  await runtime.recording.startRecording();

  let isWorking = true;
  const work = importFile(app, formatTrackGpx(points))
    .then(([routeId]) => runtime.routes.exportRoute(routeId))
    .finally(() => (isWorking = false));
  let fixCount = 0;
  for (; isWorking; fixCount++) {
    await standIns.clock.advanceSeconds(1);
    await standIns.clock.yieldToEventLoop();
  }
  await work;

  expect(
    Buffer.from(app.fileStorage.sharedFiles[0].bytes)
      .toString()
      .match(/<trkpt/g),
  ).toHaveLength(250_000);
  expect(fixCount).toBeGreaterThan(300);
  const rows = await runtime.database.runQuery((connection) =>
    connection.executeSql('SELECT count(*) FROM track_points'),
  );
  expect(rows).toEqual([[fixCount]]);
});
