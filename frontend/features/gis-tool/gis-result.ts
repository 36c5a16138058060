import type { Ray } from '@tarnway/core/geo/intersection';
import { computeBearingDeg, computeDestination, computeDistanceM } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import type { Measurement } from '../../i18n/formatter';
import type { InputLetter } from './gis-inputs';

const ARC_STEP_COUNT = 32;

/** `X` marks a computed point. */
export type PointLetter = InputLetter | 'X';

export interface FigureArc {
  start: LatLon;
  end: LatLon;
  /** An extension beyond the given points. */
  isDashed?: boolean;
  label?: string;
}

/** The geometry that the diagram and the map draw. */
export interface GisFigure {
  points: Partial<Record<PointLetter, LatLon>> & { A: LatLon };
  arcs: FigureArc[];
  /** Each is drawn as an angle from north. */
  bearings: Ray[];
}

export interface ResultValue {
  label: string;
  measurement: Measurement;
}

export interface GisResult {
  figure: GisFigure;
  /** Shown above the diagram. */
  primaryValues: ResultValue[];
  secondaryValues: ResultValue[];
  /** The point that can be saved as a waypoint. */
  position: LatLon | null;
  note?: string;
  /** Why the task has no solution. */
  failure?: { title: string; message: string };
}

export function listFigurePoints({ points }: GisFigure): [PointLetter, LatLon][] {
  return Object.entries(points) as [PointLetter, LatLon][];
}

/** Evenly spaced positions along the great circle of `arc`, including both ends. */
export function sampleArc({ start, end }: FigureArc): LatLon[] {
  const bearingDeg = computeBearingDeg(start, end);
  const stepM = computeDistanceM(start, end) / ARC_STEP_COUNT;
  return Array.from({ length: ARC_STEP_COUNT + 1 }, (_, index) => computeDestination(start, bearingDeg, index * stepM));
}
