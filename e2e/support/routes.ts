import { expect, type Locator } from '@playwright/test';
import { generateRouteGpx } from '../../core/formats/gpx-writer';
import type { Coordinate } from '../../core/geo/types';
import { buildRouteLine } from '../../core/route/route-line';
import type { WaypointFields } from '../../core/route/types';
import { getButton, openTab, tapButton } from './phone';

interface RouteFixture {
  name: string;
  segments: Coordinate[][];
  waypoints?: (Pick<WaypointFields, 'name' | 'lat' | 'lon'> & Partial<WaypointFields>)[];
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
