import { fitCamera } from '@tarnway/core/map/camera';
import { splitAtAntimeridian } from '@tarnway/core/tiles/bounds';
import { isPackLocked, type OfflinePack } from '@tarnway/core/tiles/pack';
import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapOverlay, MapPolygon } from '../../services/map-view';
import { packColors } from '../../styles/pack-colors';

function buildOutlines(pack: OfflinePack): MapPolygon[] {
  return splitAtAntimeridian(pack.bbox).map(([west, south, east, north], index) => ({
    id: `pack:${pack.id}:${index}`,
    coordinates: [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ],
    strokeColor: packColors.outline,
    fillColor: packColors.fill,
  }));
}

/** Outlines each pack once the home map is zoomed out to show all of it, or too far to show its tiles. */
export function usePackOutlineOverlay(): MapOverlay {
  const { offlinePacks, mapViewport } = useRuntime();
  const frame = useSafeAreaFrame();
  const [subscriptionActive] = useSetting('subscriptionActive');
  const packs = useStoreValue(offlinePacks.store, (state) =>
    state.packs.filter((pack) => !isPackLocked(pack, subscriptionActive) && pack.storedTileCount > 0),
  );
  const outlinedPacks = useStoreValue(mapViewport.store, ({ camera }) =>
    packs.filter((pack) => camera.zoom < Math.max(pack.minZoom, fitCamera(pack.bbox, frame, 0).zoom)),
  );
  return useMemo(() => ({ polygons: outlinedPacks.flatMap(buildOutlines) }), [outlinedPacks]);
}
