import { parseTimeMs } from '@tarnway/core/formats/parse-value';
import type { Fix } from '@tarnway/core/track/types';
import { parseInput } from '@tarnway/core/validation/parse-input';
import { latSchema, lonSchema, numberTextSchema } from '@tarnway/core/validation/schemas';
import { readPickedFile } from '@tarnway/frontend/features/file-import/read-picked-file';
import '@tarnway/frontend/i18n/setup';
import { csvParse } from 'd3-dsv';
import * as v from 'valibot';
import { createMemoryFile } from '../stand-ins/fake-file-picker';

/** Track files carry no accuracy. */
const ASSUMED_ACCURACY_M = 5;

const blankSchema = v.pipe(
  v.string(),
  v.trim(),
  v.empty(),
  v.transform(() => null),
);
const optionalNumberSchema = v.optional(v.union([blankSchema, numberTextSchema], 'expected a number or nothing'), '');

const rowSchema = v.object({
  time: v.pipe(v.string(), v.transform(parseTimeMs), v.number('expected an ISO 8601 date and time')),
  lat: v.pipe(numberTextSchema, latSchema),
  lon: v.pipe(numberTextSchema, lonSchema),
  ele: optionalNumberSchema,
  accuracyM: optionalNumberSchema,
  speedMps: optionalNumberSchema,
});

function parseCsvFixes(text: string): Fix[] {
  const rows = csvParse(text.trim());
  if (!rows.columns.includes('time')) {
    throw new Error(`CSV line 1 must be the header ${Object.keys(rowSchema.entries).join()}`);
  }
  return rows.map((row, rowIndex) => {
    const { time, accuracyM, ...values } = parseInput(rowSchema, row, `CSV line ${rowIndex + 2} has an invalid`);
    return { ...values, timeMs: time, accuracyM: accuracyM ?? ASSUMED_ACCURACY_M, courseDeg: null };
  });
}

async function readTrackSegments(fileName: string, bytes: Uint8Array): Promise<Fix[][]> {
  const { lines } = await readPickedFile(createMemoryFile(fileName, bytes));
  return lines
    .filter(({ kind }) => kind === 'track')
    .flatMap(({ points }) => {
      const segments: Fix[][] = [];
      for (const { lat, lon, ele, timeMs, segmentIndex } of points) {
        if (timeMs === null) continue;
        const fix = { lat, lon, ele, timeMs, accuracyM: ASSUMED_ACCURACY_M, speedMps: null, courseDeg: null };
        (segments[segmentIndex] ??= []).push(fix);
      }
      return segments;
    });
}

/** Reads a track file, or a CSV of `time,lat,lon,ele,accuracyM,speedMps`, as one array of fixes per segment. */
export async function readFixFile(fileName: string, bytes: Uint8Array): Promise<Fix[][]> {
  const isCsv = fileName.toLowerCase().endsWith('.csv');
  const segments = isCsv ? [parseCsvFixes(new TextDecoder().decode(bytes))] : await readTrackSegments(fileName, bytes);
  if (segments.flat().length === 0) throw new Error(`file ${fileName} has no track point with a time`);
  return segments;
}
