/**
 * Decides where along the route the user is when the route passes the same spot more than once. It is a Viterbi
 * search: each nearby pass is a hypothesis, with a cost for jumps along the route and for movement against its
 * direction. Costs are in meters.
 */
import { normalizeSignedDeg } from '../geo/angle';
import { toLatLon } from '../geo/coordinate';
import { computeBearingDeg, computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { clampNumber } from '../math/number';
import type { Fix } from '../track/types';
import { getEdge, type RouteProjection, type SegmentIndex } from './segment-index';

interface Hypothesis {
  distanceAlongM: number;
  cost: number;
  /** Recent net movement against the direction of the route. */
  backwardM: number;
  /** The net loss since joining. Tight switchbacks that are walked backward match as forward legs and short jumps back. */
  lostProgressM: number;
}

/** The hypotheses as they stood at `anchor`, which is null until the first match. */
export interface MatcherState {
  anchor: LatLon | null;
  hypotheses: Hypothesis[];
  /** Null after a suspected outlier, so that a second fix confirms a real jump. */
  previousFix: Fix | null;
}

interface ProgressMatch extends Hypothesis {
  projection: RouteProjection;
}

/** Costs accumulate in steps of this length, so that noise adds none while the user stands still. */
const STEP_M = 12;
/** Over a longer step, as after a detour, the displacement says little about the direction. */
const MAX_DIRECTION_STEP_M = 50;
/** The route between two fixes may be this much longer than the straight line. */
const MAX_WINDING_RATIO = 1.5;
const JUMP_COST_SCALE_M = 25;
const BACKWARD_JUMP_WEIGHT = 1.3;
const FIRST_JUMP_WEIGHT = 0.5;
/** Two recordings of one path lie up to this far apart, so a smaller difference in offset is no evidence. */
const OFFSET_TOLERANCE_M = 20;
/** Low enough that the direction cost dominates when the user walks out along the line of the return leg. */
const EXCESS_OFFSET_WEIGHT = 0.5;
/** Selects the nearest of equally good matches. It does not accumulate. */
const TIE_BREAK_OFFSET_WEIGHT = 0.5;
/** Added to every other hypothesis at each step, so that weak evidence never adds up to a change of lap. */
const SWITCH_COST = 3;
const OPPOSITE_COURSE_COST = 25;
const MIN_COURSE_SPEED_MPS = 0.5;
const MAX_BACKWARD_M = 150;
const MAX_LOST_PROGRESS_M = 250;
/** A longer jump, or one from the end of a loop to its start, says nothing about the direction. */
const MAX_SWITCHBACK_JUMP_M = 1000;
const MAX_SPEED_MPS = 40;
/** Where many laps overlap, only the nearest passes and those near the last match are considered. */
const NEAREST_PROJECTION_COUNT = 16;
const CONTINUATION_RANGE_M = 200;
const MAX_HYPOTHESIS_COUNT = 6;
const MIN_HYPOTHESIS_SEPARATION_M = 25;

/** The first match prefers a pass at or shortly after `distanceAlongM`. */
export function createMatcherState(distanceAlongM: number): MatcherState {
  return { anchor: null, previousFix: null, hypotheses: [{ distanceAlongM, cost: 0, backwardM: 0, lostProgressM: 0 }] };
}

/** Logarithmic, so that steady evidence outweighs even a distant hypothesis within about 100 m. */
function computeJumpCost(advanceM: number, movedM: number): number {
  const jumpM = Math.max(0, Math.abs(advanceM) - movedM * MAX_WINDING_RATIO - STEP_M);
  return JUMP_COST_SCALE_M * Math.log1p(jumpM / JUMP_COST_SCALE_M) * (advanceM < 0 ? BACKWARD_JUMP_WEIGHT : 1);
}

function extendHypothesis(
  index: SegmentIndex,
  previous: Hypothesis,
  projection: RouteProjection,
  movedM: number,
): ProgressMatch {
  const advanceM = projection.distanceAlongM - previous.distanceAlongM;
  const stepM = Math.min(movedM, MAX_DIRECTION_STEP_M);
  const forwardM = clampNumber(advanceM, -stepM, stepM);
  const progressM = Math.abs(advanceM) <= Math.min(MAX_SWITCHBACK_JUMP_M, index.lengthM / 2) ? advanceM : 0;
  return {
    projection,
    distanceAlongM: projection.distanceAlongM,
    cost: previous.cost + stepM - forwardM + computeJumpCost(advanceM, movedM),
    backwardM: clampNumber(previous.backwardM - Math.max(advanceM, -stepM), 0, MAX_BACKWARD_M),
    lostProgressM: Math.min(previous.lostProgressM - progressM, MAX_LOST_PROGRESS_M),
  };
}

function isCourseOpposite(index: SegmentIndex, edgeIndex: number, { courseDeg, speedMps }: Fix): boolean {
  if (courseDeg === null || (speedMps ?? 0) < MIN_COURSE_SPEED_MPS) return false;
  const { start, end } = getEdge(index, edgeIndex);
  return Math.abs(normalizeSignedDeg(courseDeg - computeBearingDeg(toLatLon(start), toLatLon(end)))) > 90;
}

function selectLowest(matches: ProgressMatch[], getScore: (match: ProgressMatch) => number): ProgressMatch {
  return matches.reduce((lowest, match) => (getScore(match) < getScore(lowest) ? match : lowest));
}

function toHypothesis({ distanceAlongM, backwardM, lostProgressM }: ProgressMatch, cost: number): Hypothesis {
  return { distanceAlongM, cost, backwardM, lostProgressM };
}

/** Keeps `best`, and the lowest-cost match of each other pass. */
function pruneHypotheses(best: ProgressMatch, matches: ProgressMatch[]): Hypothesis[] {
  const hypotheses = [toHypothesis(best, 0)];
  for (const match of matches.sort((first, second) => first.cost - second.cost)) {
    const isSeparate = hypotheses.every(
      (hypothesis) => Math.abs(hypothesis.distanceAlongM - match.distanceAlongM) >= MIN_HYPOTHESIS_SEPARATION_M,
    );
    if (isSeparate) hypotheses.push(toHypothesis(match, match.cost - best.cost + SWITCH_COST));
  }
  return hypotheses.slice(0, MAX_HYPOTHESIS_COUNT);
}

function isOutlier(fix: Fix, previousFix: Fix | null): boolean {
  if (!previousFix) return false;
  return computeDistanceM(previousFix, fix) > (MAX_SPEED_MPS * Math.abs(fix.timeMs - previousFix.timeMs)) / 1000;
}

/** `projections` is the result of `projectOntoRoute` for `fix`. */
export function matchProgress(
  index: SegmentIndex,
  state: MatcherState,
  fix: Fix,
  projections: [RouteProjection, ...RouteProjection[]],
): { match: ProgressMatch; state: MatcherState } {
  const movedM = state.anchor ? computeDistanceM(state.anchor, fix) : 0;
  const lastMatchM = state.hypotheses[0]?.distanceAlongM ?? 0;
  const candidates = projections.filter(
    ({ distanceAlongM }, rank) =>
      rank < NEAREST_PROJECTION_COUNT || Math.abs(distanceAlongM - lastMatchM) < movedM + CONTINUATION_RANGE_M,
  );
  const matches = candidates.map((projection) => {
    const extensions = state.hypotheses.map((hypothesis) => extendHypothesis(index, hypothesis, projection, movedM));
    const match = selectLowest(extensions, ({ cost }) => cost);
    if (!state.anchor) {
      match.lostProgressM = 0;
      match.cost *= FIRST_JUMP_WEIGHT;
      if (isCourseOpposite(index, projection.edgeIndex, fix)) match.cost += OPPOSITE_COURSE_COST;
    }
    match.cost += EXCESS_OFFSET_WEIGHT * Math.max(0, projection.offsetM - projections[0].offsetM - OFFSET_TOLERANCE_M);
    return match;
  });
  const match = selectLowest(matches, ({ cost, projection }) => cost + TIE_BREAK_OFFSET_WEIGHT * projection.offsetM);
  if (isOutlier(fix, state.previousFix)) return { match, state: { ...state, previousFix: null } };
  if (state.anchor && movedM < STEP_M) return { match, state: { ...state, previousFix: fix } };
  return { match, state: { anchor: fix, previousFix: fix, hypotheses: pruneHypotheses(match, matches) } };
}
