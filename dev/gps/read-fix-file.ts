import { parseTimeMs } from '@tarnway/core/formats/parse-value';
import type { Fix } from '@tarnway/core/track/types';
import { readPickedFile } from '@tarnway/frontend/features/file-import/read-picked-file';
import '@tarnway/frontend/i18n/setup';
import { csvParse } from 'd3-dsv';
import { z } from 'zod';
import { createMemoryFile } from '../stand-ins/fake-file-picker';

/** Track files carry no accuracy. */
const ASSUMED_ACCURACY_M = 5;

const numberSchema = z.string().trim().min(1).transform(Number).pipe(z.number());
const optionalNumberSchema = z.union([
  z
    .string()
    .trim()
    .max(0)
    .optional()
    .transform(() => null),
  numberSchema,
]);

const rowSchema = z.object({
  time: z.string().transform(parseTimeMs).pipe(z.number('expected an ISO 8601 date and time')),
  lat: numberSchema.pipe(z.number().min(-90).max(90)),
  lon: numberSchema.pipe(z.number().min(-180).max(180)),
  ele: optionalNumberSchema,
  accuracyM: optionalNumberSchema,
  speedMps: optionalNumberSchema,
});

function parseCsvFixes(text: string): Fix[] {
  const rows = csvParse(text.trim());
  if (!rows.columns.includes('time')) {
    throw new Error(`CSV line 1 must be the header ${Object.keys(rowSchema.shape).join()}`);
  }
  return rows.map((row, rowIndex) => {
    const { data, error } = rowSchema.safeParse(row);
    if (error) {
      const problems = error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
      throw new Error(`CSV line ${rowIndex + 2} has an invalid ${problems.join(', ')}`);
    }
    const { time, accuracyM, ...values } = data;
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
