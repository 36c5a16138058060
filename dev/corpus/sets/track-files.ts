import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FileError } from '@tarnway/core/formats/file-error';
import { computeLineLengthM } from '@tarnway/core/formats/file-line';
import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import type { TrackFile } from '@tarnway/core/formats/types';
import * as v from 'valibot';
import { compareValues, type Comparison } from '../compare-values';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const LENGTH_TOLERANCE = 0.005;

const referenceSchema = v.object({
  trackPointCount: v.number(),
  routePointCount: v.number(),
  trackLengthM: v.number(),
  routeLengthM: v.number(),
  /** Null for FIT and TCX, whose laps the reference tool turns into waypoints. */
  waypointCount: v.nullable(v.number()),
});
const manifestSchema = v.object({ files: v.array(v.object({ file: v.string(), reference: referenceSchema })) });
type Reference = v.InferOutput<typeof referenceSchema>;

function listComparisons({ lines, waypoints }: TrackFile, reference: Reference): Comparison[] {
  const { trackPointCount, routePointCount, trackLengthM, routeLengthM, waypointCount } = reference;
  const pointCount = lines.reduce((sum, { points }) => sum + points.length, 0);
  const lengthM = lines.reduce((sum, { points }) => sum + computeLineLengthM(points), 0);
  return [
    { label: 'pointCount', actual: pointCount, expected: trackPointCount + routePointCount },
    { label: 'lengthM', actual: lengthM, expected: trackLengthM + routeLengthM, tolerance: LENGTH_TOLERANCE },
    ...(waypointCount === null ? [] : [{ label: 'waypointCount', actual: waypoints.length, expected: waypointCount }]),
  ];
}

async function checkFile(name: string, bytes: Uint8Array, reference: Reference): Promise<CorpusResult> {
  try {
    return compareValues(name, listComparisons(await readTrackFile(bytes), reference));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const positionCount = reference.trackPointCount + reference.routePointCount + (reference.waypointCount ?? 0);
    const detail = `refused as ${error.code}; the reference has ${positionCount} positions`;
    return { name, isMatch: error.code === 'noPositions' && positionCount === 0, detail };
  }
}

export const corpusSet: CorpusSet = {
  name: 'track-files',
  requiredPaths: ['tracks/manifest.json'],
  async checkSet(corpusDirectory) {
    const directory = path.join(corpusDirectory, 'tracks');
    const { files } = v.parse(
      manifestSchema,
      JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8')),
    );
    return Promise.all(
      files.map(async ({ file, reference }) => checkFile(file, await readFile(path.join(directory, file)), reference)),
    );
  },
};
