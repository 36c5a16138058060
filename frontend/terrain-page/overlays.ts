import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import type { LatLon } from '@tarnway/core/geo/types';
import { Marker, type GeoJSONSource, type Map as MapLibreMap } from 'maplibre-gl';
import type { MapLine } from '../services/map-view';
import type { TerrainPin } from '../services/terrain-view';
import { mapColors } from '../styles/theme';
import { LINES_SOURCE_ID } from './map-style';

/** A dot, with an optional label above it. */
export function createDotMarker(color: string, label = ''): Marker {
  const element = Object.assign(document.createElement('div'), {
    className: 'dot',
    role: 'img',
    ariaHidden: String(!label),
    ariaLabel: label,
  });
  element.style.background = color;
  if (label) element.append(Object.assign(document.createElement('span'), { textContent: label }));
  return new Marker({ element, opacityWhenCovered: '0.45', subpixelPositioning: true });
}

/** Longitudes are unwrapped around `centerLon`, so that a line can cross the antimeridian. */
function toFeature({ coordinates, color }: MapLine, centerLon: number): GeoJSON.Feature {
  const geometry: GeoJSON.LineString = {
    type: 'LineString',
    coordinates: coordinates.map(([lon, lat]) => [centerLon + normalizeSignedDeg(lon - centerLon), lat]),
  };
  return { type: 'Feature', geometry, properties: { color } };
}

export function createOverlays(map: MapLibreMap) {
  const positionMarker = createDotMarker(mapColors.position).setLngLat(map.getCenter());
  let lines: MapLine[] = [];
  let pinMarkers: Marker[] = [];

  // A marker moves with the camera, but not when the elevation under it arrives.
  map.on('idle', () => [positionMarker, ...pinMarkers].forEach((marker) => marker.setLngLat(marker.getLngLat())));

  return {
    setLines(lineIds: readonly string[], changedLines: readonly MapLine[]): void {
      const linesById = new Map([...lines, ...changedLines].map((line) => [line.id, line]));
      lines = lineIds.flatMap((lineId) => linesById.get(lineId) ?? []);
      map
        .getSource<GeoJSONSource>(LINES_SOURCE_ID)
        ?.setData({ type: 'FeatureCollection', features: lines.map((line) => toFeature(line, map.getCenter().lng)) });
    },
    setPins(pins: readonly TerrainPin[]): void {
      pinMarkers.forEach((marker) => marker.remove());
      pinMarkers = pins.map((pin) => createDotMarker(mapColors.route, pin.name).setLngLat(pin).addTo(map));
    },
    setPosition(position: LatLon | null): void {
      if (position) positionMarker.setLngLat(position).addTo(map);
      else positionMarker.remove();
    },
  };
}
