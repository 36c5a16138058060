import { LTTB } from 'downsample/methods/LTTB.js';
import { scaleProgress } from '../formats/progress';
import type { ProgressCallback } from '../formats/types';
import { computeBoundingBox } from '../geo/bounding-box';
import { toLatLon } from '../geo/coordinate';
import { simplifySegments } from '../geo/simplify';
import { computeDistanceM } from '../geo/sphere';
import type { Coordinate, LatLon } from '../geo/types';
import { addElevation, createElevationTotals } from '../track/elevation-totals';
import { splitIntoSegments } from './route-line';
import type { RouteLine, RouteSummary } from './types';

const CHUNK_COORDINATE_COUNT = 2500;
const MAX_OUTLINE_COORDINATE_COUNT = 4000;
const MAX_OUTLINE_PROFILE_COUNT = 300;
const MAX_THUMBNAIL_COORDINATE_COUNT = 150;
const MAX_THUMBNAIL_PROFILE_COUNT = 70;
const MEASUREMENT_PROGRESS_FRACTION = 0.3;

type ProfilePoint = [distanceM: number, ele: number];

function downsampleProfile(profile: ProfilePoint[], maxPointCount: number): ProfilePoint[] {
  return LTTB(profile, maxPointCount) as ProfilePoint[];
}

async function measureLine({ geometry, segmentStartIndexes }: RouteLine, onProgress: ProgressCallback) {
  const startIndexes = new Set(segmentStartIndexes);
  const distancesM = new Float64Array(geometry.length);
  const totals = createElevationTotals();
  const profile: ProfilePoint[] = [];
  let lengthM = 0;
  let previous: LatLon | undefined;
  for (let chunkStart = 0; chunkStart < geometry.length; chunkStart += CHUNK_COORDINATE_COUNT) {
    if (chunkStart > 0) await onProgress(chunkStart / geometry.length);
    const chunkProfile: ProfilePoint[] = [];
    geometry.slice(chunkStart, chunkStart + CHUNK_COORDINATE_COUNT).forEach((coordinate, offset) => {
      const position = toLatLon(coordinate);
      if (previous && !startIndexes.has(chunkStart + offset)) lengthM += computeDistanceM(previous, position);
      previous = position;
      distancesM[chunkStart + offset] = lengthM;
      addElevation(totals, coordinate[2]);
      if (typeof coordinate[2] === 'number') chunkProfile.push([Math.round(lengthM), coordinate[2]]);
    });
    profile.push(...downsampleProfile(chunkProfile, MAX_OUTLINE_PROFILE_COUNT));
  }
  const { ascentM, descentM, minEle, maxEle } = totals;
  const elevation = minEle === null || maxEle === null ? null : { ascentM, descentM, minEle, maxEle };
  return { lengthM, distancesM, elevation, profile };
}

/** Reduces each chunk to twice its share of the outline first, so that no single step handles the whole line. */
async function simplifyInChunks(line: RouteLine, onProgress: ProgressCallback): Promise<Coordinate[][]> {
  const retainedFraction = (2 * MAX_OUTLINE_COORDINATE_COUNT) / line.geometry.length;
  const segments: Coordinate[][] = [];
  let processedCount = 0;
  let reportedCount = 0;
  for (const segment of splitIntoSegments(line)) {
    const chunks: Coordinate[][] = [];
    for (let chunkStart = 0; chunkStart < segment.length; chunkStart += CHUNK_COORDINATE_COUNT) {
      const chunk = segment.slice(chunkStart, chunkStart + CHUNK_COORDINATE_COUNT);
      chunks.push(...simplifySegments([chunk], chunk.length * retainedFraction));
      processedCount += chunk.length;
      if (processedCount - reportedCount < CHUNK_COORDINATE_COUNT) continue;
      reportedCount = processedCount;
      await onProgress(processedCount / line.geometry.length);
    }
    segments.push(chunks.flat());
  }
  return simplifySegments(segments, MAX_OUTLINE_COORDINATE_COUNT + 2 * segments.length);
}

/** `segments` holds a subsequence of the objects of `geometry`. */
function selectDistancesM(geometry: Coordinate[], distancesM: Float64Array, segments: Coordinate[][]): number[] {
  let index = -1;
  return segments.flat().map((coordinate) => {
    index = geometry.indexOf(coordinate, index + 1);
    return Math.round(distancesM[index] ?? 0);
  });
}

/** Computes what lists and details show. The size of the result does not grow with the point count. */
export async function summarizeRoute(line: RouteLine, onProgress: ProgressCallback = () => {}): Promise<RouteSummary> {
  const measurement = await measureLine(line, scaleProgress(onProgress, 0, MEASUREMENT_PROGRESS_FRACTION));
  const segments = await simplifyInChunks(line, scaleProgress(onProgress, MEASUREMENT_PROGRESS_FRACTION, 1));
  const profile = downsampleProfile(measurement.profile, MAX_OUTLINE_PROFILE_COUNT);
  return {
    lengthM: measurement.lengthM,
    elevation: measurement.elevation,
    thumbnail: {
      segments: simplifySegments(segments, MAX_THUMBNAIL_COORDINATE_COUNT + 2 * segments.length),
      profile: downsampleProfile(profile, MAX_THUMBNAIL_PROFILE_COUNT),
    },
    outline: {
      segments,
      profile,
      distancesM: selectDistancesM(line.geometry, measurement.distancesM, segments),
      bounds: computeBoundingBox(segments.flat()),
    },
  };
}
