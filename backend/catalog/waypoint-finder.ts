import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { METERS_PER_DEGREE } from '@tarnway/core/geo/sphere';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { WaypointFields } from '@tarnway/core/route/types';
import { locateWaypoints } from '@tarnway/core/route/waypoint-positions';
import { uniq, windowed } from 'es-toolkit';
import Flatbush from 'flatbush';
import { computeProjectionScale } from '../search/route-sections';

const EDGES_PER_QUERY = 100;

/** Returns the waypoints near `line`, in its direction. */
export type WaypointFinder = (line: Coordinate[]) => WaypointFields[];

export function createWaypointFinder(waypoints: readonly WaypointFields[], maxOffsetM: number): WaypointFinder {
  if (waypoints.length === 0) return () => [];
  const tree = new Flatbush(waypoints.length);
  for (const { lat, lon } of waypoints) tree.add(lon, lat);
  tree.finish();

  function findCandidateIndexes(section: Coordinate[]): number[] {
    const [west, south, east, north] = computeBoundingBox(section);
    const marginDeg = (maxOffsetM / METERS_PER_DEGREE) * computeProjectionScale({ lat: north, lon: west });
    return tree.search(west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg);
  }

  return (line) => {
    const sections = windowed(line, EDGES_PER_QUERY + 1, EDGES_PER_QUERY, { partialWindows: true });
    const candidates = uniq(sections.flatMap(findCandidateIndexes)).flatMap((index) => waypoints[index] ?? []);
    return locateWaypoints({ geometry: line, segmentStartIndexes: [0] }, candidates)
      .filter(({ offsetM }) => offsetM <= maxOffsetM)
      .map(({ waypoint }) => waypoint);
  };
}
