import { RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import { computeBearingDeg, computeDistanceM } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import type { ScreenPoint } from '@tarnway/core/map/camera';

export interface DiagramFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `angleDeg` is clockwise from the top of the screen. */
export function offsetPoint({ x, y }: ScreenPoint, angleDeg: number, distance: number): ScreenPoint {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return { x: x + distance * Math.sin(angle), y: y - distance * Math.cos(angle) };
}

function measureRange(values: number[]) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  // The lower limit of 1 m keeps the scale finite for a single point.
  return { center: (minimum + maximum) / 2, span: Math.max(1, maximum - minimum) };
}

/** An azimuthal equidistant projection, true in bearing and distance from `origin`, that fits `positions` in `frame`. */
export function createDiagramProjection(origin: LatLon, positions: LatLon[], frame: DiagramFrame) {
  function projectToMeters(position: LatLon): ScreenPoint {
    return offsetPoint({ x: 0, y: 0 }, computeBearingDeg(origin, position), computeDistanceM(origin, position));
  }

  const points = positions.map(projectToMeters);
  const xRange = measureRange(points.map(({ x }) => x));
  const yRange = measureRange(points.map(({ y }) => y));
  const scale = Math.min(frame.width / xRange.span, frame.height / yRange.span);

  return function projectPosition(position: LatLon): ScreenPoint {
    const { x, y } = projectToMeters(position);
    return {
      x: frame.left + frame.width / 2 + (x - xRange.center) * scale,
      y: frame.top + frame.height / 2 + (y - yRange.center) * scale,
    };
  };
}
