import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import { useMemo } from 'react';
import { AppMap, type AppMapProps } from '../../components/map/AppMap';
import { createLineOverlay } from '../../components/map/lines';
import { createCursorMarker } from '../../components/map/markers';
import { mapColors } from '../../styles/theme';

interface ActivityMapProps extends AppMapProps {
  /** At least 1 coordinate. */
  segments: readonly Coordinate[][];
  cursor?: LatLon | null;
}

/** A map that frames a track and draws it over `overlays`, with the scrubber's position. */
export function ActivityMap({ segments, cursor, overlays = [], ...mapProps }: ActivityMapProps) {
  const bounds = useMemo(() => computeBoundingBox(segments.flat()), [segments]);
  const trackOverlay = useMemo(
    () => createLineOverlay('activity', segments, { color: mapColors.track, width: 4 }),
    [segments],
  );
  const cursorOverlay = { markers: cursor ? [createCursorMarker(cursor)] : [] };
  return <AppMap fitBounds={bounds} overlays={[...overlays, trackOverlay, cursorOverlay]} {...mapProps} />;
}
