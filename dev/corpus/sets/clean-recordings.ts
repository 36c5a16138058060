import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { computeLineLengthM } from '@tarnway/core/formats/file-line';
import { readFixFile } from '../../gps/read-fix-file';
import { replaySegments } from '../../gps/replay-segments';
import { startTestApp } from '../../testing/test-app';
import { compareValues } from '../compare-values';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const TRACK_PATHS = ['tracks/garmin-connect-run-hr-cadence-ns3.gpx', 'tracks/garmin-connect-run-hr.gpx'];

/** The filter must leave the distance of a watch's recording nearly unchanged. */
async function checkRecording(corpusDirectory: string, trackPath: string): Promise<CorpusResult> {
  const segments = await readFixFile(trackPath, await readFile(path.join(corpusDirectory, trackPath)));
  const points = segments.flatMap((fixes, segmentIndex) => fixes.map((fix) => ({ ...fix, segmentIndex })));
  const { statistics } = await replaySegments(await startTestApp(), segments);
  return compareValues(trackPath, [
    { label: 'distanceM', actual: statistics.distanceM, expected: computeLineLengthM(points), tolerance: 0.015 },
  ]);
}

export const corpusSet: CorpusSet = {
  name: 'clean-recordings',
  requiredPaths: TRACK_PATHS,
  checkSet: (corpusDirectory) =>
    Promise.all(TRACK_PATHS.map((trackPath) => checkRecording(corpusDirectory, trackPath))),
};
