import { useEffect, useMemo, useRef } from 'react';
import { createSegmentLines } from '../../components/map/lines';
import type { TerrainScene } from '../../features/terrain/terrain-scene';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import type { MapLine } from '../../services/map-view';
import type { TerrainViewHandle } from '../../services/terrain-view';
import type { TileLayer } from '../../services/tile-source';
import { mapColors } from '../../styles/theme';
import { useRecordingOverlays } from '../recording/useRecordingOverlays';

/** Sends the tile layers, lines, pins and position to `page`, and afterwards only what changes. */
export function useSceneSync(
  page: TerrainViewHandle | null,
  { line, pins }: TerrainScene,
  tileLayers: readonly TileLayer[],
): void {
  const { lat, lon } = useCurrentFix() ?? {};
  const [{ lines: historyLines }, { lines: tailLines }] = useRecordingOverlays();
  const sceneLines = useMemo(
    () => (line ? createSegmentLines('scene', line.segments, { color: mapColors[line.kind] }) : []),
    [line],
  );
  const sentCoordinatesRef = useRef(new WeakSet<MapLine['coordinates']>());

  useEffect(() => {
    page?.sendCommand({ type: 'setMapTiles', maxZoom: Math.max(0, ...tileLayers.map((layer) => layer.maxNativeZoom)) });
  }, [page, tileLayers]);

  useEffect(() => page?.sendCommand({ type: 'setPins', pins }), [page, pins]);

  useEffect(() => {
    page?.sendCommand({ type: 'setPosition', position: lat === undefined || lon === undefined ? null : { lat, lon } });
  }, [page, lat, lon]);

  useEffect(() => {
    if (!page) return;
    const lines = [...sceneLines, ...historyLines, ...tailLines];
    const changedLines = lines.filter((mapLine) => !sentCoordinatesRef.current.has(mapLine.coordinates));
    page.sendCommand({ type: 'setLines', lineIds: lines.map((mapLine) => mapLine.id), changedLines });
    sentCoordinatesRef.current = new WeakSet(lines.map((mapLine) => mapLine.coordinates));
  }, [page, sceneLines, historyLines, tailLines]);
}
