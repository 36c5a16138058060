import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ActivityStatistics } from '@tarnway/core/track/types';
import * as v from 'valibot';
import { importFile } from '../../testing/import-file';
import { startTestApp } from '../../testing/test-app';
import { compareValues } from '../compare-values';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const DEVICE_FILE_NAME = 'garmin-edge810-ride-power-out-and-back.fit';
const DEVICE_TOLERANCE = 0.01;

const sensorSchema = v.optional(v.object({ max: v.number() }));
const entrySchema = v.object({
  file: v.string(),
  format: v.string(),
  reference: v.object({
    timedPointCount: v.optional(v.number(), 0),
    hr: sensorSchema,
    cadence: sensorSchema,
    power: sensorSchema,
  }),
  fitParser: v.optional(v.object({ deviceSessions: v.array(v.record(v.string(), v.unknown())) })),
});
type Entry = v.InferOutput<typeof entrySchema>;

/** Imports a file as the user does, and resolves to the statistics of each new activity. */
async function importStatistics(filePath: string): Promise<ActivityStatistics[]> {
  const app = await startTestApp();
  await importFile(app, await readFile(filePath), 'activity');
  return (await app.runtime.activities.listActivities()).map((activity) => activity.statistics);
}

function compareMaxima({ file, reference }: Entry, statistics: ActivityStatistics[]): CorpusResult {
  const actualMaxima = (['maxHr', 'maxCadence', 'maxPower'] as const).map((name) => {
    const values = statistics.flatMap((activityStatistics) => activityStatistics[name] ?? []);
    return values.length > 0 ? Math.max(...values) : null;
  });
  // A heart rate of 0 is no reading. The app shows whole numbers, and some files have a fractional cadence.
  const expectedMaxima = [reference.hr?.max || undefined, reference.cadence?.max, reference.power?.max];
  const expected = JSON.stringify(expectedMaxima.map((value) => (value === undefined ? null : Math.round(value))));
  const actual = JSON.stringify(actualMaxima);
  const isMatch = statistics.length > 0 && actual === expected;
  return {
    name: file,
    isMatch,
    detail: isMatch
      ? undefined
      : `hr, cadence and power maxima of ${statistics.length} activities are ${actual}, expected ${expected}`,
  };
}

function compareWithDevice({ file, fitParser }: Entry, [statistics]: ActivityStatistics[]): CorpusResult {
  const fields = [
    ['distanceM', 'total_distance'],
    ['avgHr', 'avg_heart_rate'],
    ['maxHr', 'max_heart_rate'],
    ['avgPower', 'avg_power'],
    ['maxPower', 'max_power'],
  ] as const;
  return compareValues(
    file,
    fields.map(([label, deviceField]) => ({
      label,
      actual: statistics?.[label] ?? null,
      expected: v.parse(v.number(), fitParser?.deviceSessions[0]?.[deviceField]),
      tolerance: DEVICE_TOLERANCE,
    })),
  );
}

function isTimedSensorGpx({ format, reference: { timedPointCount, hr, cadence, power } }: Entry): boolean {
  return format === 'gpx' && timedPointCount > 0 && Boolean(hr ?? cadence ?? power);
}

export const corpusSet: CorpusSet = {
  name: 'activity-statistics',
  requiredPaths: ['tracks/manifest.json'],
  async checkSet(corpusDirectory) {
    const directory = path.join(corpusDirectory, 'tracks');
    const manifest: unknown = JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8'));
    const results: CorpusResult[] = [];
    for (const entry of v.parse(v.object({ files: v.array(entrySchema) }), manifest).files) {
      const filePath = path.join(directory, entry.file);
      if (isTimedSensorGpx(entry)) results.push(compareMaxima(entry, await importStatistics(filePath)));
      if (entry.file === DEVICE_FILE_NAME) results.push(compareWithDevice(entry, await importStatistics(filePath)));
    }
    return results;
  },
};
