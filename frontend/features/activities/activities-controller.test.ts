import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import { createPoint, createSample, generateWalk } from '@tarnway/dev/testing/track-records';
import { countRows, readStoredTrack, storeActivity } from '@tarnway/dev/testing/stored-activities';
import { startTestApp } from '@tarnway/dev/testing/test-app';
import { TEST_START_TIME_MS } from '@tarnway/dev/testing/test-time';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTrackRepository } from '../../database/track-repository';

const TABLE_NAMES = ['activities', 'activity_summaries', 'track_points', 'sensor_samples'];

let app;
let activities;

beforeEach(async () => {
  app = await startTestApp();
  activities = app.runtime.activities;
});

function importPoints(points, onProgress = undefined) {
  return storeActivity(app.runtime, { name: 'Walk', type: 'hike', points }, onProgress);
}

function countActivityRows(runtime = app.runtime) {
  return Promise.all(TABLE_NAMES.map((tableName) => countRows(runtime, tableName)));
}

describe('import', () => {
  it('treats a heart rate of 0 as no reading', async () => {
    const id = await importPoints([0, 120, 140].map((hr, index) => createPoint(index, index, { hr })));
    expect((await activities.readActivity(id)).statistics.avgHr).toBe(130);
  });

  it('keeps a point without a time', async () => {
    const id = await importPoints([createPoint(0, 0), createPoint(0, 100, { timeMs: null }), createPoint(100, 50)]);
    expect((await activities.readActivity(id)).statistics.distanceM).toBeCloseTo(150, 1);
  });

  it('refuses a track without any time', async () => {
    await expect(importPoints([createPoint(0, 0, { timeMs: null })])).rejects.toThrow('has no times');
  });

  it('leaves no row after a cancellation', async () => {
    const cancelLate = async (fraction) => (fraction > 0.7 ? Promise.reject(new Error('canceled')) : undefined);
    await expect(importPoints(generateWalk(2000), cancelLate)).rejects.toThrow('canceled');
    expect(await countActivityRows()).toEqual([0, 0, 0, 0]);
  });

  it('purges an unpublished activity at the next start', async () => {
    await activities.stageActivity({ name: 'Walk', type: 'hike', points: generateWalk(10) });
    expect(await countActivityRows((await app.restartProcess()).runtime)).toEqual([0, 0, 0, 0]);
  });
});

describe('finishRecording', () => {
  async function recordIndoors() {
    const repository = createTrackRepository(app.runtime.database);
    const activity = await repository.createActivity({
      id: 'indoor',
      state: 'paused',
      startedAtMs: TEST_START_TIME_MS,
    });
    await repository.appendToTrack(activity, { samples: [createSample(0, { hr: 100 }), createSample(1, { hr: 110 })] });
    return repository;
  }

  it('saves sensor samples without any point', async () => {
    await recordIndoors();
    await activities.finishRecording('indoor', { name: ' Rollers ', type: 'bike' });
    expect(await activities.readActivityDetail('indoor')).toMatchObject({
      name: 'Rollers',
      statistics: { avgHr: 105 },
      summary: { axis: 'time', segments: [] },
    });
  });

  it('keeps the recording if the disk is full', async () => {
    const repository = await recordIndoors();
    app.standIns.disk.store.setState({ mode: 'full' });
    await expect(activities.finishRecording('indoor', { name: 'Rollers', type: 'bike' })).rejects.toThrow();
    expect(await repository.findUnfinishedActivity()).toMatchObject({ id: 'indoor' });
  });
});

describe('list', () => {
  const importOnDay = (monthIndex, day, hour = 12) =>
    importPoints(generateWalk(11, new Date(2027, monthIndex, day, hour).getTime()));

  it('is newest first, whatever the order of import', async () => {
    const ids = [await importOnDay(5, 2), await importOnDay(5, 9), await importOnDay(4, 30)];
    expect((await activities.listActivities()).map(({ id }) => id)).toEqual([ids[1], ids[0], ids[2]]);
  });

  it('counts a whole month that continues on the next page', async () => {
    for (let day = 1; day <= 31; day++) await importOnDay(4, day);
    const firstPage = await activities.readActivityPage(0);
    const lastPage = await activities.readActivityPage(firstPage.nextOffset);
    expect([firstPage, lastPage]).toMatchObject([
      { months: [{ activityCount: 31, activities: { length: 30 } }] },
      { months: [{ activityCount: 31, activities: { length: 1 } }], nextOffset: null },
    ]);
  });

  it('totals Monday to Sunday in local time', async () => {
    for (const [day, hour] of [
      [6, 23],
      [7, 0],
      [13, 10],
      [13, 23],
      [14, 0],
    ])
      await importOnDay(5, day, hour);
    const { days } = await activities.readWeekTotals(new Date(2027, 5, 10).getTime());
    expect(days.map((day) => Math.round(day.distanceM))).toEqual([14, 0, 0, 0, 0, 0, 28]);
  });
});

describe('delete', () => {
  it('hides the activity at once', async () => {
    await activities.deleteActivity(await importPoints(generateWalk(10)));
    expect(await activities.listActivities()).toEqual([]);
  });

  it('purges only its own rows when Undo expires', async () => {
    await importPoints(generateWalk(10));
    await activities.deleteActivity(await importPoints(generateWalk(10_500)));
    await app.runtime.toasts.expireToast();
    expect(await countActivityRows()).toEqual([1, 1, 10, 10]);
  });

  it('purges the rows at the next start if the process dies first', async () => {
    await activities.deleteActivity(await importPoints(generateWalk(10)));
    expect(await countActivityRows((await app.restartProcess()).runtime)).toEqual([0, 0, 0, 0]);
  });

  it('restores the activity on Undo, also after a double tap', async () => {
    const id = await importPoints(generateWalk(10));
    const expected = await activities.readActivityDetail(id);
    await Promise.all([activities.deleteActivity(id), activities.deleteActivity(id)]);
    await app.runtime.toasts.runToastAction();
    expect(await activities.readActivityDetail(id)).toEqual(expected);
  });
});

describe('trim', () => {
  async function readContent(id) {
    return { ...(await activities.readActivityDetail(id)), ...(await readStoredTrack(app.runtime, id)), id: null };
  }

  it('equals an import of the kept points, also the second time', async () => {
    const points = generateWalk(1500);
    const id = await importPoints(points);
    await activities.trimActivity(id, { startS: 100, endS: 1400 });
    await activities.trimActivity(id, { startS: 50, endS: 1100 });
    expect(await readContent(id)).toEqual(await readContent(await importPoints(points.slice(150, 1201))));
  });

  it('measures the range in recorded time, without pauses', async () => {
    const id = await importPoints(
      [0, 10, 1000, 1010, 1020].map((timeS) => createPoint(timeS, timeS, { segmentIndex: timeS < 1000 ? 0 : 1 })),
    );
    await activities.trimActivity(id, { startS: 0, endS: 20 });
    expect((await activities.readActivity(id)).endedAtMs).toBe(TEST_START_TIME_MS + 1_010_000);
  });

  it('refuses a range without records', async () => {
    const id = await importPoints([createPoint(0, 0), createPoint(100, 100)]);
    await expect(activities.trimActivity(id, { startS: 10, endS: 20 })).rejects.toThrow('Nothing was recorded');
  });

  it('changes nothing if the write fails after the rows were deleted', async () => {
    const id = await importPoints(generateWalk(100));
    const expected = await readContent(id);
    app.standIns.disk.store.setState({ mode: 'full' });
    await expect(activities.trimActivity(id, { startS: 10, endS: 20 })).rejects.toThrow();
    expect(await readContent(id)).toEqual(expected);
  });
});

describe('edit and export', () => {
  const pausedWalk = generateWalk(1200).map((point, index) => ({ ...point, segmentIndex: index < 700 ? 0 : 1 }));

  it('refuses a blank name', async () => {
    await expect(activities.renameActivity(await importPoints(generateWalk(2)), '  ')).rejects.toThrow('Enter a name.');
  });

  it('reads the line with its segments across pages', async () => {
    const line = await activities.readActivityLine(await importPoints(pausedWalk));
    expect(line).toMatchObject({ geometry: { length: 1200 }, segmentStartIndexes: [0, 700] });
  });

  it('exports a GPX file that imports with the same name, type and statistics', async () => {
    // The reader ignores the speed extension, because other apps write the GPS speed there.
    const id = await importPoints(pausedWalk.map((point) => ({ ...point, speedSensor: null })));
    await activities.renameActivity(id, 'A & B <1>');
    await activities.changeActivityType(id, 'run');
    await activities.exportActivity(id);
    const [line] = (await readTrackFile(app.fileStorage.sharedFiles[0].bytes)).lines;
    const copy = await activities.readActivity(await storeActivity(app.runtime, { ...line, type: line.activityType }));
    expect(copy).toMatchObject({
      name: 'A & B <1>',
      type: 'run',
      statistics: (await activities.readActivity(id)).statistics,
    });
  });
});
