import type { WaypointFields } from '@tarnway/core/route/types';
import { createIconMarker } from '../../components/map/markers';
import { WAYPOINT_ICONS, WAYPOINT_TONES } from '../../components/waypoint-icons';
import type { MapMarker } from '../../services/map-view';
import { lightTheme } from '../../styles/theme';

export function buildWaypointMarker(
  { id, name, kind, lat, lon }: WaypointFields & { id: string },
  onPress?: () => void,
): MapMarker {
  return createIconMarker({
    id: `waypoint:${id}`,
    position: { lat, lon },
    label: name,
    icon: WAYPOINT_ICONS[kind],
    color: lightTheme.tones[WAYPOINT_TONES[kind]].main,
    onPress,
  });
}
