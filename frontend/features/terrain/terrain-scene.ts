import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { Coordinate } from '@tarnway/core/geo/types';
import { fitCamera, type MapCamera } from '@tarnway/core/map/camera';
import { getMaxZoom } from '@tarnway/core/tiles/map-source';
import { getTileAt } from '@tarnway/core/tiles/tile-range';
import type { TerrainPin } from '../../services/terrain-view';
import type { Runtime } from '../runtime';

/** Each pin is an element that the page repositions in every frame. */
const MAX_PIN_COUNT = 40;
/** From farther away, the relief is invisible. */
const MIN_HOME_ZOOM = 11;

/** Without a route or an activity, the scene is the area of the home map. */
export type TerrainSubject = { routeId: string } | { activityId: string } | undefined;

interface TerrainLine {
  kind: 'route' | 'track';
  name: string;
  segments: Coordinate[][];
}

export interface TerrainScene {
  camera: MapCamera;
  /** The subject's line, or the followed route. */
  line: TerrainLine | null;
  pins: TerrainPin[];
  hasElevation: boolean;
}

async function readLine(
  { routes, activities }: Runtime,
  subject: NonNullable<TerrainSubject>,
): Promise<TerrainLine | null> {
  if ('routeId' in subject) {
    const route = await routes.readRouteOverview(subject.routeId);
    return route && { kind: 'route', name: route.name, segments: route.outline.segments };
  }
  const activity = await activities.readActivityDetail(subject.activityId);
  return activity && { kind: 'track', name: activity.name, segments: activity.summary.segments };
}

/** Resolves to null if `subject` does not exist or has no coordinates. `viewWidth` is in points. */
export async function loadTerrainScene(
  runtime: Runtime,
  subject: TerrainSubject,
  viewWidth: number,
): Promise<TerrainScene | null> {
  const { guidance, mapViewport, offlinePacks, services, waypoints } = runtime;
  const followedRouteId = guidance.store.getState().routeId;
  const lineSubject = subject ?? (followedRouteId ? { routeId: followedRouteId } : null);
  const line = lineSubject && (await readLine(runtime, lineSubject));
  const coordinates = line?.segments.flat() ?? [];
  if (subject && coordinates.length === 0) return null;

  const homeCamera = mapViewport.store.getState().camera;
  const camera = subject
    ? fitCamera(computeBoundingBox(coordinates), { width: viewWidth, height: 1.2 * viewWidth }, viewWidth / 12)
    : { ...homeCamera, zoom: Math.max(MIN_HOME_ZOOM, homeCamera.zoom) };
  const candidates = await (subject && 'routeId' in subject
    ? waypoints.listRouteWaypoints(subject.routeId)
    : waypoints.listWaypoints());
  const pins = candidates
    .map(({ name, lat, lon }) => ({
      pin: { name, lat, lon },
      distanceM: computeDistanceM(camera.center, { lat, lon }),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_PIN_COUNT)
    .map(({ pin }) => pin);
  // A corridor pack covers a line, but not always the center of its bounds.
  const samplePosition = subject && coordinates[0] ? toLatLon(coordinates[0]) : camera.center;
  const { z, x, y } = getTileAt(samplePosition, getMaxZoom(services.tileCatalog.elevation));
  return { camera, line, pins, hasElevation: (await offlinePacks.elevationSource.getTile(z, x, y)) !== null };
}
