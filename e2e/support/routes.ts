import { expect, type Locator } from '@playwright/test';
import { generateRouteGpx } from '../../core/formats/gpx-writer';
import type { Coordinate } from '../../core/geo/types';
import { buildRouteLine } from '../../core/route/route-line';
import type { WaypointFields } from '../../core/route/types';
import type { SampleTrail } from '../../dev/terrain/sample-trails';
import { getButton, openTab, tapButton } from './phone';

interface RouteFixture {
  name: string;
  segments: Coordinate[][];
  waypoints?: (Pick<WaypointFields, 'name' | 'lat' | 'lon'> & Partial<WaypointFields>)[];
}

export function toRouteFixture({ name, geometry, waypoints }: SampleTrail): RouteFixture {
  return { name, segments: [geometry], waypoints };
}

export function formatGeoJson(routes: RouteFixture[]) {
  const features = routes.flatMap(({ name, segments, waypoints = [] }) => [
    { type: 'Feature', properties: { name }, geometry: { type: 'MultiLineString', coordinates: segments } },
    ...waypoints.map(({ lat, lon, ...properties }) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  ]);
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function formatRouteGpx({ name, segments, waypoints = [] }: RouteFixture) {
  const completeWaypoints = waypoints.map((waypoint): WaypointFields => ({ kind: 'poi', note: '', ...waypoint }));
  return [...generateRouteGpx({ name, ...buildRouteLine(segments) }, completeWaypoints)].join('');
}

/** Taps a button that opens the file picker, and picks a file with the given content. */
export async function pickFile(
  scope: Locator,
  buttonName: string | RegExp,
  name: string,
  content: string | Uint8Array,
) {
  const fileChooser = scope.page().waitForEvent('filechooser');
  await tapButton(scope, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Starts on any tab, and ends on Route detail. */
export async function importRoute(phone: Locator, route: RouteFixture) {
  await openTab(phone, 'Routes');
  await pickFile(phone, 'Import', 'route.gpx', formatRouteGpx(route));
  await tapButton(phone, 'Save route');
  await expect(getButton(phone, 'Follow')).toBeVisible();
}

/** Starts guidance from Route detail, for a route that has no offline map. */
export async function followRoute(phone: Locator) {
  await tapButton(phone, 'Follow');
  await tapButton(phone, 'Follow anyway');
}
