import { useQuery } from '@tanstack/react-query';
import { computeBearingDeg, computeDistanceM } from '@tarnway/core/geo/sphere';
import type { Waypoint } from '@tarnway/core/route/types';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectCurrentFix } from '../../features/location/location-state';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useDialBearingDeg } from './useCompassReading';

export interface CompassTarget {
  waypoint: Waypoint;
  /** False for the next waypoint of the followed route. */
  isUserSelected: boolean;
  /** Both are null without a current position. */
  bearingDeg: number | null;
  distanceM: number | null;
}

/** The chosen waypoint, or else the next one on the followed route. */
export function useCompassTarget(waypointId: string | null): CompassTarget | null {
  const { waypoints, guidance, location } = useRuntime();
  const revision = useStoreValue(waypoints.store, (state) => state.revision);
  const { data: selectedWaypoint } = useQuery({
    queryKey: ['compassWaypoint', waypointId, revision],
    queryFn: () => (waypointId === null ? null : waypoints.readWaypoint(waypointId)),
  });
  const nextWaypoint = useStoreValue(guidance.store, (state) => state.progress?.nextWaypoint?.waypoint);
  const fix = useStoreValue(location.store, selectCurrentFix);
  const waypoint = selectedWaypoint ?? nextWaypoint;
  const bearingDeg = useDialBearingDeg(fix && waypoint ? computeBearingDeg(fix, waypoint) : null);
  if (!waypoint) return null;
  return {
    waypoint,
    isUserSelected: waypoint === selectedWaypoint,
    bearingDeg,
    distanceM: fix && computeDistanceM(fix, waypoint),
  };
}
