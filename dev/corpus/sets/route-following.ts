import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { combineIntoRouteLine } from '@tarnway/core/formats/file-line';
import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import { createFollowerState, followRoute } from '@tarnway/core/route/route-follower';
import { buildSegmentIndex } from '@tarnway/core/route/segment-index';
import { createFixNoise } from '../../gps/fix-noise';
import { createFix, samplePositions } from '../../testing/route-fixtures';
import type { CorpusResult, CorpusSet } from '../corpus-set';

/** Files whose line retraces itself, closes a loop or has gaps. */
const FILE_PATHS = [
  'tracks/fitotrack-run-hr-out-and-back.gpx',
  'tracks/gaia-hike-mountain-out-and-back.gpx',
  'tracks/garmin-edge810-ride-power-out-and-back.fit',
  'tracks/locus-out-and-back.tcx',
  'tracks/opentracks-loop.gpx',
  'tracks/garmin-gpsmap64s-hike-two-segments.gpx',
  'tracks/runnerup-run-multi-segment.gpx',
  'tracks/wahoo-elemnt-ride.fit',
  'tracks/waymarkedtrails-30-segments.gpx',
  'routes/dingle-way.geojson',
  'routes/tour-du-mont-blanc.geojson',
];
const STEP_M = 3;
const OFF_ROUTE_M = 50;
const NOISE_SEED = 11;
const PROGRESS_TOLERANCE_M = 50;
const MIN_MATCHED_FRACTION = 0.99;

/** Walks the file's line with noisy fixes. Progress must follow the walk, and the only alert must be the arrival. */
async function checkFile(filePath: string): Promise<CorpusResult> {
  const { lines } = await readTrackFile(await readFile(filePath));
  const index = buildSegmentIndex(combineIntoRouteLine(lines.map((line) => line.points)));
  const positions = samplePositions(index, STEP_M);
  const addNoise = createFixNoise(NOISE_SEED);
  const alertTypes: string[] = [];
  let state = createFollowerState(index);
  let matchedCount = 0;
  positions.forEach((position, timeS) => {
    const result = followRoute(index, state, addNoise(createFix(position, timeS * 1000)), OFF_ROUTE_M);
    state = result.state;
    alertTypes.push(...result.alerts.map((alert) => alert.type));
    if (Math.abs(state.position.distanceAlongM - position.distanceAlongM) <= PROGRESS_TOLERANCE_M) matchedCount++;
  });
  return {
    name: path.basename(filePath),
    isMatch: matchedCount >= MIN_MATCHED_FRACTION * positions.length && alertTypes.join() === 'arrival',
    detail: `${matchedCount} of ${positions.length} fixes within ${PROGRESS_TOLERANCE_M} m; alerts: ${alertTypes}`,
  };
}

export const corpusSet: CorpusSet = {
  name: 'route-following',
  requiredPaths: FILE_PATHS,
  checkSet: (corpusDirectory) => Promise.all(FILE_PATHS.map((file) => checkFile(path.join(corpusDirectory, file)))),
};
