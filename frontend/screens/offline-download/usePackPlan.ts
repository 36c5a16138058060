import { getBoxCenter } from '@tarnway/core/tiles/bounds';
import { choosePackSource } from '@tarnway/core/tiles/map-source';
import { PACK_ZOOM_LIMITS } from '@tarnway/core/tiles/pack';
import { findPlanProblem, planPack, type PackArea, type PackPlan } from '@tarnway/core/tiles/pack-plan';
import type { MapSource } from '@tarnway/core/tiles/types';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { describePlanProblem } from '../../features/offline-packs/describe-plan-problem';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { InlineNoteProps } from '../layers/InlineNote';
import { useMapSources } from '../layers/useMapSources';
import { useAvailableByteCount } from '../offline-packs/useAvailableByteCount';

/** What the user should know about a download that can start. */
function describeLimitations(plan: PackPlan, preferredSource: MapSource, isOnline: boolean): InlineNoteProps | null {
  const { source, coverage, detailLimitZoom, maxZoom } = plan;
  const keys = [
    source.id !== preferredSource.id && (preferredSource.allowsPacks ? 'unavailable' : 'viewOnly'),
    coverage === 'partial' && 'partialCoverage',
    detailLimitZoom !== null && (detailLimitZoom === maxZoom ? 'limitedDetail' : 'partlyLimitedDetail'),
    !isOnline && 'offline',
  ] as const;
  const values = { selected: preferredSource.name, source: source.name, zoom: detailLimitZoom ?? maxZoom };
  const sentences = keys.flatMap((key) => (key ? [t(`offlinePacks.download.notes.${key}`, values)] : []));
  return sentences.length > 0 ? { tone: 'premium', text: sentences.join(' ') } : null;
}

export type PackPlanState = ReturnType<typeof usePackPlan>;

/** Holds the source and the zooms of a new pack, and plans it. The initial source reaches `requiredZoom` if any does. */
export function usePackPlan(area: PackArea, requiredZoom = PACK_ZOOM_LIMITS.minZoom) {
  const { elevation } = useRuntime().services.tileCatalog;
  const { packSources, selectedSource } = useMapSources();
  const availableByteCount = useAvailableByteCount();
  const isOnline = useIsOnline();
  const [zoomRange, setZoomRange] = useState(PACK_ZOOM_LIMITS);
  const [sourceId, setSourceId] = useState<string | null>(null);

  const chosenSource = packSources.find((candidate) => candidate.id === sourceId);
  const source = chosenSource ?? choosePackSource(selectedSource, packSources, getBoxCenter(area.bbox), requiredZoom);
  const { minZoom, maxZoom } = zoomRange;
  const plan = useMemo(
    () => planPack(area, { minZoom, maxZoom }, source, elevation),
    [area, minZoom, maxZoom, source, elevation],
  );
  const problem = findPlanProblem(plan, availableByteCount);
  const note: InlineNoteProps | null = problem
    ? { tone: 'danger', text: describePlanProblem(problem, plan) }
    : describeLimitations(plan, chosenSource ?? selectedSource, isOnline);
  return { plan, problem, note, availableByteCount, packSources, zoomRange, setZoomRange, setSourceId };
}
