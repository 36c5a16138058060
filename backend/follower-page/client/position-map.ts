import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import type { LatLon } from '@tarnway/core/geo/types';
import * as leaflet from 'leaflet';
import { getElement } from './dom';

const INITIAL_ZOOM = 14;
const MARKER_SIZE = 26;

export type PositionMap = ReturnType<typeof createPositionMap>;

/** The map follows the position until the follower drags it, and again after the recenter button. */
export function createPositionMap(start: LatLon) {
  const container = getElement('map');
  const { urlTemplate = '', maxZoom } = container.dataset;
  const startPoint = leaflet.latLng(start.lat, start.lon);
  const map = leaflet.map(container, { zoomControl: false, attributionControl: false });
  leaflet.tileLayer(urlTemplate, { maxZoom: Number(maxZoom), referrerPolicy: 'no-referrer' }).addTo(map);
  leaflet.control.scale({ position: 'topleft' }).addTo(map);
  map.setView(startPoint, INITIAL_ZOOM);
  // The height of the panel changes with its text.
  new ResizeObserver(() => map.invalidateSize()).observe(container);

  const trailLines = [
    leaflet.polyline([startPoint], { className: 'trail-casing', weight: 8, interactive: false }).addTo(map),
    leaflet.polyline([startPoint], { className: 'trail', weight: 4.5, interactive: false }).addTo(map),
  ];
  const icon = leaflet.divIcon({ className: 'position-marker', iconSize: [MARKER_SIZE, MARKER_SIZE] });
  const marker = leaflet.marker(startPoint, { icon, interactive: false, keyboard: false }).addTo(map);

  let isFollowing = true;
  map.on('dragstart', () => (isFollowing = false));
  getElement('zoom-in').addEventListener('click', () => map.zoomIn());
  getElement('zoom-out').addEventListener('click', () => map.zoomOut());
  getElement('recenter').addEventListener('click', () => {
    isFollowing = true;
    map.panTo(marker.getLatLng());
  });

  function moveMarker({ lat, lon }: LatLon): void {
    const previousPoint = marker.getLatLng();
    // The longitude is unwrapped, so that the trail stays continuous across the antimeridian.
    const point = leaflet.latLng(lat, previousPoint.lng + normalizeSignedDeg(lon - previousPoint.lng));
    if (point.equals(previousPoint)) return;
    marker.setLatLng(point);
    for (const line of trailLines) line.addLatLng(point);
    // A resize during an animated pan would leave the marker off center.
    if (isFollowing) map.panTo(point, { animate: false });
  }

  return { moveMarker };
}
