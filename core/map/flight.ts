import { interpolatePosition } from '../geo/interpolate-position';
import { computeBearingDeg } from '../geo/sphere';
import type { LatLon, LineSegments } from '../geo/types';
import { clampNumber } from '../math/number';
import { computeRouteLengthM } from '../route/measure-route';
import { buildRouteLine } from '../route/route-line';
import { sampleSegmentsEvenly } from './line-samples';

const SPEED_MPS = 250;
const MIN_DURATION_S = 10;
const MAX_DURATION_S = 90;
const SAMPLES_PER_SECOND = 10;
/** The camera aims from the position this long ago to the one this far ahead, so that switchbacks do not swing it. */
const LOOK_AHEAD_S = 3;
/** The zoom at `SPEED_MPS`. A long line is flown faster and from higher up. */
const BASE_ZOOM = 14.6;

export interface FlightPose {
  /** On the line. */
  position: LatLon;
  /** A smoothed `position`, for the camera. */
  center: LatLon;
  bearingDeg: number;
}

/** Plans a camera flight along a line at a constant speed. Returns null if the line has no length. */
export function planFlight(segments: LineSegments) {
  const lengthM = computeRouteLengthM(buildRouteLine(segments));
  const durationS = clampNumber(lengthM / SPEED_MPS, MIN_DURATION_S, MAX_DURATION_S);
  const positions = sampleSegmentsEvenly(segments, Math.ceil(durationS * SAMPLES_PER_SECOND)).map(
    (sample) => sample.position,
  );
  const lastPosition = positions[positions.length - 1];
  if (!lastPosition) return null;

  const getPosition = (timeS: number): LatLon => {
    const index = clampNumber(timeS / durationS, 0, 1) * (positions.length - 1);
    return interpolatePosition(
      positions[Math.floor(index)] ?? lastPosition,
      positions[Math.ceil(index)] ?? lastPosition,
      index % 1,
    );
  };

  /** The mean position over the two seconds around `timeS`. */
  const getSmoothedPosition = (timeS: number): LatLon =>
    Array.from({ length: 2 * SAMPLES_PER_SECOND + 1 }, (_, index) =>
      getPosition(timeS - 1 + index / SAMPLES_PER_SECOND),
    ).reduce((mean, position, index) => interpolatePosition(mean, position, 1 / (index + 1)));

  return {
    durationS,
    zoom: BASE_ZOOM - Math.log2(Math.max(1, lengthM / durationS / SPEED_MPS)),
    getPose: (timeS: number): FlightPose => ({
      position: getPosition(timeS),
      center: getSmoothedPosition(timeS),
      bearingDeg: computeBearingDeg(
        getSmoothedPosition(timeS - LOOK_AHEAD_S),
        getSmoothedPosition(timeS + LOOK_AHEAD_S),
      ),
    }),
  };
}
