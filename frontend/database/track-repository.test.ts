import { addRecord, createStatisticsAccumulator, getStatistics } from '@tarnway/core/track/statistics';
import { generateWalk } from '@tarnway/dev/testing/track-records';
import { createSqlJsDriver } from '@tarnway/dev/testing/sql-js-driver';
import { countRows, readStoredTrack } from '@tarnway/dev/testing/stored-activities';
import { TEST_START_TIME_MS } from '@tarnway/dev/testing/test-time';
import { expect, it } from 'vitest';
import { openDatabase } from './database';
import { createTrackRepository } from './track-repository';

async function startRecording() {
  const driver = await createSqlJsDriver();
  const database = await openDatabase(driver);
  const repository = createTrackRepository(database);
  const activity = await repository.createActivity({
    id: 'first',
    state: 'recording',
    startedAtMs: TEST_START_TIME_MS,
  });
  return { driver, database, repository, activity };
}

it.each(['recording', 'paused'] as const)('refuses a second unfinished activity in state %s', async (state) => {
  const { repository } = await startRecording();
  await expect(repository.createActivity({ id: 'second', state, startedAtMs: 0 })).rejects.toMatchObject({
    cause: { message: expect.stringContaining('activities_single_unfinished') },
  });
});

it('keeps live statistics exactly equal to a recomputation from the stored rows', async () => {
  const { database, repository, activity } = await startRecording();
  let current = activity;
  for (const point of generateWalk(700))
    current = await repository.appendToTrack(current, { points: [point], samples: [point] });
  const { points, samples } = await readStoredTrack({ database }, activity.id);
  const expected = createStatisticsAccumulator();
  for (const record of [...points, ...samples]) addRecord(expected, record);
  expect(getStatistics(current.accumulator)).toEqual(getStatistics(expected));
});

it('finds the unfinished activity as the last append returned it', async () => {
  const { repository, activity } = await startRecording();
  const expected = await repository.appendToTrack(activity, { state: 'paused', points: generateWalk(3) });
  expect(await repository.findUnfinishedActivity()).toEqual(expected);
});

it('stores no point if a sample of the same call fails', async () => {
  const { database, repository, activity } = await startRecording();
  const points = generateWalk(3);
  await expect(
    repository.appendToTrack(activity, { points, samples: [{ ...points[0], timeMs: NaN }] }),
  ).rejects.toThrow();
  expect(await countRows({ database }, 'track_points')).toBe(0);
});

it('uses under 100 bytes for a point with raw values and its sensor sample', async () => {
  const { driver, repository, activity } = await startRecording();
  const readByteCount = async () =>
    Number((await driver.executeSql('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'))[0][0]);
  const initialByteCount = await readByteCount();
  const points = generateWalk(10_000, TEST_START_TIME_MS + 86_400_000);
  await repository.appendToTrack(activity, { points, samples: points });
  expect(((await readByteCount()) - initialByteCount) / points.length).toBeLessThan(100);
});
