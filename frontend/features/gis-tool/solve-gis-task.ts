import { formatDecimalPosition } from '@tarnway/core/geo/format-degrees';
import { formatPosition } from '@tarnway/core/geo/format-position';
import { measureArc } from '@tarnway/core/geo/great-circle';
import {
  intersectLines,
  intersectRays,
  MAX_INTERSECTION_DISTANCE_M,
  type LineIntersection,
  type NoIntersection,
} from '@tarnway/core/geo/intersection';
import { ANTIPODE_DISTANCE_M, computeDestination, computeDistanceM } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import { t } from 'i18next';
import { formatBearing } from '../../i18n/format-bearing';
import { createMeasurement, type Formatter, type Measurement } from '../../i18n/formatter';
import { parseBearingField, parseDistanceField, type GisInputs, type GisTask } from './gis-inputs';
import type { GisFigure, GisResult, ResultValue } from './gis-result';

const MAX_PRECISE_DISTANCE_M = 100_000;

type Solver = (inputs: GisInputs, formatter: Formatter) => GisResult | null;

function formatLength(distanceM: number, { formatDistance }: Formatter): Measurement {
  return formatDistance(distanceM, distanceM < MAX_PRECISE_DISTANCE_M ? 2 : 1);
}

function createPositionValue(name: 'midpoint' | 'intersection' | 'destination', position: LatLon): ResultValue {
  return { label: t(`gisTool.results.${name}`), measurement: createMeasurement(formatDecimalPosition(position)) };
}

function createBearingValue(
  name: 'bearing' | 'finalBearing' | 'returnBearing',
  bearingDeg: number | null,
): ResultValue {
  return { label: t(`gisTool.results.${name}`), measurement: formatBearing(bearingDeg) };
}

function createArrivalValues(start: LatLon, end: LatLon): ResultValue[] {
  const { course } = measureArc(start, end);
  if (!course) return [];
  return [
    createBearingValue('finalBearing', course.finalBearingDeg),
    createBearingValue('returnBearing', course.returnBearingDeg),
  ];
}

function createFailure({ reason }: NoIntersection, figure: GisFigure, { formatDistance }: Formatter): GisResult {
  const distance = formatDistance(MAX_INTERSECTION_DISTANCE_M, 0).text;
  const failure = {
    title: t('gisTool.noIntersection'),
    message: t(`gisTool.noIntersectionReasons.${reason}`, { distance }),
  };
  return { figure, primaryValues: [], secondaryValues: [], position: null, failure };
}

/** `origins` are the points from which the distance to `position` is given. */
function createCrossing(
  position: LatLon,
  origins: GisFigure['points'],
  figure: GisFigure,
  formatter: Formatter,
): GisResult {
  return {
    figure: { ...figure, points: { ...figure.points, X: position } },
    primaryValues: [createPositionValue('intersection', position)],
    secondaryValues: Object.entries(origins).map(([letter, origin]) => ({
      label: t('gisTool.results.distanceFrom', { letter }),
      measurement: formatLength(computeDistanceM(origin, position), formatter),
    })),
    position,
  };
}

function describeExtension({ isBeyondFirstLine, isBeyondSecondLine }: LineIntersection): string | undefined {
  if (isBeyondFirstLine)
    return t(isBeyondSecondLine ? 'gisTool.notes.beyondBothLines' : 'gisTool.notes.beyondFirstLine');
  return isBeyondSecondLine ? t('gisTool.notes.beyondSecondLine') : undefined;
}

const solveDistance: Solver = ({ points: { A, B } }, formatter) => {
  if (!A || !B) return null;
  const { distanceM, course } = measureArc(A, B);
  const distance = formatLength(distanceM, formatter);
  const primaryValues = [
    { label: t('gisTool.results.distance'), measurement: distance },
    createBearingValue('bearing', course && course.initialBearingDeg),
  ];
  if (!course) {
    const note = t(distanceM < ANTIPODE_DISTANCE_M / 2 ? 'gisTool.notes.samePoint' : 'gisTool.notes.antipodes');
    return {
      figure: { points: { A, B }, arcs: [], bearings: [] },
      primaryValues,
      secondaryValues: [],
      position: null,
      note,
    };
  }
  return {
    figure: {
      points: { A, B },
      arcs: [{ start: A, end: B, label: distance.text }],
      bearings: [{ origin: A, bearingDeg: course.initialBearingDeg }],
    },
    primaryValues,
    secondaryValues: [...createArrivalValues(A, B), createPositionValue('midpoint', course.midpoint)],
    position: course.midpoint,
  };
};

const solveLines: Solver = ({ points: { A, B, C, D } }, formatter) => {
  if (!A || !B || !C || !D) return null;
  const intersection = intersectLines([A, B], [C, D]);
  const arcs = [
    { start: A, end: B },
    { start: C, end: D },
  ];
  const figure = { points: { A, B, C, D }, arcs, bearings: [] };
  if (!intersection.position) return createFailure(intersection, figure, formatter);
  const { position } = intersection;
  const extensions = [A, C].map((start) => ({ start, end: position, isDashed: true }));
  const crossing = createCrossing(position, { A, C }, { ...figure, arcs: [...extensions, ...arcs] }, formatter);
  return { ...crossing, note: describeExtension(intersection) };
};

const solveBearings: Solver = ({ points: { A, B }, bearingTexts }, formatter) => {
  const firstBearingDeg = parseBearingField(bearingTexts.A).value;
  const secondBearingDeg = parseBearingField(bearingTexts.B).value;
  if (!A || !B || firstBearingDeg === null || secondBearingDeg === null) return null;
  const firstRay = { origin: A, bearingDeg: firstBearingDeg };
  const secondRay = { origin: B, bearingDeg: secondBearingDeg };
  const intersection = intersectRays(firstRay, secondRay);
  const bearings = [firstRay, secondRay];
  const arcs = bearings.map(({ origin, bearingDeg }) => ({
    start: origin,
    end: intersection.position ?? computeDestination(origin, bearingDeg, computeDistanceM(A, B)),
  }));
  const figure = { points: { A, B }, arcs, bearings };
  if (intersection.position === null) return createFailure(intersection, figure, formatter);
  return createCrossing(intersection.position, { A, B }, figure, formatter);
};

const solveProjection: Solver = (inputs, formatter) => {
  const { A } = inputs.points;
  const bearingDeg = parseBearingField(inputs.bearingTexts.A).value;
  const distanceM = parseDistanceField(inputs).value;
  if (!A || bearingDeg === null || distanceM === null) return null;
  const position = computeDestination(A, bearingDeg, distanceM);
  return {
    figure: {
      points: { A, X: position },
      arcs: [{ start: A, end: position, label: formatLength(distanceM, formatter).text }],
      bearings: [{ origin: A, bearingDeg }],
    },
    primaryValues: [createPositionValue('destination', position)],
    secondaryValues: createArrivalValues(A, position),
    position,
  };
};

const solveConversion: Solver = ({ points: { A } }) =>
  A && { figure: { points: { A }, arcs: [], bearings: [] }, primaryValues: [], secondaryValues: [], position: A };

const SOLVERS: Record<GisTask, Solver> = {
  distance: solveDistance,
  lines: solveLines,
  bearings: solveBearings,
  projection: solveProjection,
  conversion: solveConversion,
};

/** Null while an input that `task` needs is empty or invalid. */
export function solveGisTask(task: GisTask, inputs: GisInputs, formatter: Formatter): GisResult | null {
  return SOLVERS[task](inputs, formatter);
}

/** A computed point is copied without a label, so that other apps can read it. */
export async function formatClipboardText(task: GisTask, result: GisResult): Promise<string> {
  const { position, primaryValues, secondaryValues } = result;
  if (task === 'distance' || !position) {
    return [...primaryValues, ...secondaryValues]
      .map(({ label, measurement }) => `${label}: ${measurement.text}`)
      .join('\n');
  }
  if (task !== 'conversion') return formatDecimalPosition(position);
  return Object.values(await formatPosition(position))
    .filter((text) => text !== null)
    .join('\n');
}
