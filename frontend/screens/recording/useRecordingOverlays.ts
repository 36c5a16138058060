import { toLatLon } from '@tarnway/core/geo/coordinate';
import { useMemo } from 'react';
import { createSegmentLines } from '../../components/map/lines';
import { createStartMarker } from '../../components/map/markers';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapOverlay } from '../../services/map-view';
import { mapColors } from '../../styles/theme';

const LINE_STYLE = { color: mapColors.track };

/** A fix changes only the short tail line, so the map receives the same amount of data however long the track is. */
export function useRecordingOverlays() {
  const [history, tail] = useStoreValue(
    useRuntime().recording.store,
    ({ liveTrack }) => [liveTrack.history, liveTrack.tail] as const,
  );
  const start = history[0]?.[0] ?? tail[0];
  const markers = useMemo(() => (start ? [createStartMarker(toLatLon(start), 'recording-start')] : []), [start]);
  const historyLines = useMemo(() => createSegmentLines('recording', history, LINE_STYLE), [history]);
  const tailLines = useMemo(
    () => createSegmentLines('recording-tail', tail.length > 1 ? [tail] : [], LINE_STYLE),
    [tail],
  );
  return [{ lines: historyLines, markers }, { lines: tailLines }] as const satisfies MapOverlay[];
}
