import { scaleProgress } from '../formats/progress';
import type { ProgressCallback } from '../formats/types';
import { computeBoundingBox } from '../geo/bounding-box';
import { toLatLon } from '../geo/coordinate';
import { simplifyLine, simplifySegments } from '../geo/simplify';
import { computeDistanceM } from '../geo/sphere';
import type { Coordinate, LatLon } from '../geo/types';
import { addElevation, createElevationTotals } from '../track/elevation-totals';
import { createSeriesBuilder } from '../track/series';
import type { SeriesPoint } from '../track/types';
import { splitIntoSegments } from './route-line';
import type { RouteLine, RouteShape, RouteSummary } from './types';

const CHUNK_COORDINATE_COUNT = 2500;
/** Douglas-Peucker takes quadratic time on a regular zigzag. */
const SIMPLIFICATION_COORDINATE_COUNT = 500;
const MAX_OUTLINE_COORDINATE_COUNT = 5000;
const OUTLINE_PROFILE_BUCKET_COUNT = 150;
const MAX_THUMBNAIL_COORDINATE_COUNT = 150;
/** Of the length of the route. A smaller deviation is far below one pixel of a thumbnail. */
const THUMBNAIL_TOLERANCE_RATIO = 1 / 3000;
const THUMBNAIL_PROFILE_BUCKET_COUNT = 40;

async function visitCoordinates(
  geometry: Coordinate[],
  visitCoordinate: (coordinate: Coordinate, index: number) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  for (let chunkStart = 0; chunkStart < geometry.length; chunkStart += CHUNK_COORDINATE_COUNT) {
    if (chunkStart > 0) await onProgress(chunkStart / geometry.length);
    const chunk = geometry.slice(chunkStart, chunkStart + CHUNK_COORDINATE_COUNT);
    chunk.forEach((coordinate, offset) => visitCoordinate(coordinate, chunkStart + offset));
  }
}

/** The distance along the route of each coordinate. A gap between segments adds nothing. */
async function measureDistancesM(line: RouteLine, onProgress: ProgressCallback): Promise<Float64Array> {
  const startIndexes = new Set(line.segmentStartIndexes);
  const distancesM = new Float64Array(line.geometry.length);
  let lengthM = 0;
  let previous: LatLon | undefined;
  function addCoordinate(coordinate: Coordinate, index: number): void {
    const position = toLatLon(coordinate);
    if (previous && !startIndexes.has(index)) lengthM += computeDistanceM(previous, position);
    previous = position;
    distancesM[index] = lengthM;
  }
  await visitCoordinates(line.geometry, addCoordinate, onProgress);
  return distancesM;
}

async function measureElevation(geometry: Coordinate[], distancesM: Float64Array, onProgress: ProgressCallback) {
  const totals = createElevationTotals();
  const profileBuilder = createSeriesBuilder(distancesM[distancesM.length - 1] ?? 0, OUTLINE_PROFILE_BUCKET_COUNT);
  function addCoordinate(coordinate: Coordinate, index: number): void {
    if (typeof coordinate[2] !== 'number') return;
    addElevation(totals, coordinate[2]);
    profileBuilder.addValue(distancesM[index] ?? 0, coordinate[2]);
  }
  await visitCoordinates(geometry, addCoordinate, onProgress);
  const { ascentM, descentM, minEle, maxEle } = totals;
  const elevation = minEle === null || maxEle === null ? null : { ascentM, descentM, minEle, maxEle };
  return { elevation, profile: profileBuilder.buildSeries() };
}

function buildThumbnail(segments: Coordinate[][], profile: SeriesPoint[], lengthM: number): RouteShape {
  const profileBuilder = createSeriesBuilder(lengthM, THUMBNAIL_PROFILE_BUCKET_COUNT);
  for (const [distanceM, ele] of profile) profileBuilder.addValue(distanceM, ele);
  const coarseSegments = segments.map((segment) => simplifyLine(segment, lengthM * THUMBNAIL_TOLERANCE_RATIO));
  return {
    segments: simplifySegments(coarseSegments, MAX_THUMBNAIL_COORDINATE_COUNT + 2 * segments.length),
    profile: profileBuilder.buildSeries(),
  };
}

/** Reduces each chunk to its share of the outline, so that no single step handles the whole line. */
async function simplifyInChunks(line: RouteLine, onProgress: ProgressCallback): Promise<Coordinate[][]> {
  const retainedFraction = MAX_OUTLINE_COORDINATE_COUNT / line.geometry.length;
  const segments: Coordinate[][] = [];
  let processedCount = 0;
  let reportedCount = 0;
  for (const segment of splitIntoSegments(line)) {
    const chunks: Coordinate[][] = [];
    for (let chunkStart = 0; chunkStart < segment.length; chunkStart += SIMPLIFICATION_COORDINATE_COUNT) {
      const chunk = segment.slice(chunkStart, chunkStart + SIMPLIFICATION_COORDINATE_COUNT);
      chunks.push(...simplifySegments([chunk], chunk.length * retainedFraction));
      processedCount += chunk.length;
      if (processedCount - reportedCount < CHUNK_COORDINATE_COUNT) continue;
      reportedCount = processedCount;
      await onProgress(processedCount / line.geometry.length);
    }
    segments.push(chunks.flat());
  }
  return segments;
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
  const { geometry } = line;
  const allDistancesM = await measureDistancesM(line, scaleProgress(onProgress, 0, 0.15));
  const { elevation, profile } = await measureElevation(geometry, allDistancesM, scaleProgress(onProgress, 0.15, 0.3));
  const segments = await simplifyInChunks(line, scaleProgress(onProgress, 0.3, 1));
  const lengthM = allDistancesM[geometry.length - 1] ?? 0;
  const distancesM = selectDistancesM(geometry, allDistancesM, segments);
  const bounds = computeBoundingBox(segments.flat());
  return {
    lengthM,
    elevation,
    thumbnail: buildThumbnail(segments, profile, lengthM),
    outline: { segments, profile, distancesM, bounds, isSimplified: distancesM.length < geometry.length },
  };
}
