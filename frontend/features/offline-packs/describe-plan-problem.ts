import { MAX_PACK_TILE_COUNT } from '@tarnway/core/tiles/pack';
import { RESERVED_BYTE_COUNT, type PackPlan, type PlanProblem } from '@tarnway/core/tiles/pack-plan';
import { t } from 'i18next';
import { formatByteCount, formatNumber } from '../../i18n/formatter';

/** Tells the user why the download cannot start, and what to change. */
export function describePlanProblem(problem: PlanProblem, plan: PackPlan): string {
  return t(`offlinePacks.planProblems.${problem}`, {
    source: plan.source.name,
    zoom: plan.detailLimitZoom ?? plan.maxZoom,
    reserve: formatByteCount(RESERVED_BYTE_COUNT).text,
    limit: formatNumber(MAX_PACK_TILE_COUNT),
  });
}
