import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import type { Coordinate } from '@tarnway/core/geo/types';
import {
  CASING_WIDTH,
  DASH_PATTERN,
  DEFAULT_LINE_WIDTH,
  POLYGON_STROKE_WIDTH,
  type MapLine,
  type MapMarker,
  type MapPolygon,
} from '@tarnway/frontend/services/map-view';
import type { TileLayer } from '@tarnway/frontend/services/tile-source';
import { mapColors } from '@tarnway/frontend/styles/theme';
import * as Leaflet from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { SourceGridLayer } from './source-grid-layer';

interface LayerProps {
  map: Leaflet.Map;
  zIndex: number;
}

/** Leaflet draws shapes in one copy of the world, so longitudes are unwrapped around the map's center. */
function toLatLng(map: Leaflet.Map, [lon, lat]: Coordinate): Leaflet.LatLngTuple {
  const centerLon = map.getCenter().lng;
  return [lat, centerLon + normalizeSignedDeg(lon - centerLon)];
}

/** Paths in one pane stack in the order of their creation, so each `zIndex` has its own pane. */
function ensureLinePane(map: Leaflet.Map, zIndex: number): string {
  const paneName = `line${zIndex}`;
  if (!map.getPane(paneName)) map.createPane(paneName, map.getPane('shadowPane')).style.zIndex = String(zIndex);
  return paneName;
}

/** Returns the function that removes the layer again. */
function addLayer(map: Leaflet.Map, layer: Leaflet.Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

export function LeafletTiles({ map, zIndex, tileLayer }: LayerProps & { tileLayer: TileLayer }) {
  const [gridLayer] = useState(() =>
    new SourceGridLayer(tileLayer).on('loading load remove', () => map.fire('tileprogress')),
  );
  useEffect(() => addLayer(map, gridLayer), [map, gridLayer]);
  useEffect(() => void gridLayer.setZIndex(zIndex), [gridLayer, zIndex]);
  return null;
}

export function LeafletPolygon({ map, polygon }: Pick<LayerProps, 'map'> & { polygon: MapPolygon }) {
  useEffect(() => {
    const latLngs = polygon.coordinates.map((coordinate) => toLatLng(map, coordinate));
    const { strokeColor: color, fillColor } = polygon;
    const path = Leaflet.polygon(latLngs, {
      color,
      fillColor,
      fillOpacity: 1,
      weight: POLYGON_STROKE_WIDTH,
      interactive: false,
    });
    const removeLayer = addLayer(map, path);
    path.getElement()?.setAttribute('data-polygon', polygon.id);
    return removeLayer;
  }, [map, polygon]);
  return null;
}

export function LeafletLine({ map, zIndex, line }: LayerProps & { line: MapLine }) {
  useEffect(() => {
    const { color, width = DEFAULT_LINE_WIDTH, style = 'cased' } = line;
    const latLngs = line.coordinates.map((coordinate) => toLatLng(map, coordinate));
    const createPath = (options: Leaflet.PolylineOptions) =>
      Leaflet.polyline(latLngs, {
        pane: ensureLinePane(map, zIndex),
        interactive: false,
        smoothFactor: 0.5,
        ...options,
      });
    const path = createPath({
      color,
      weight: width,
      ...(style === 'dashed' && { dashArray: DASH_PATTERN, lineCap: 'butt' }),
    });
    const casings =
      style === 'cased' ? [createPath({ color: mapColors.casing, weight: width + CASING_WIDTH, lineCap: 'butt' })] : [];
    const removeLayer = addLayer(map, Leaflet.layerGroup([...casings, path]));
    path.bringToFront().getElement()?.setAttribute('data-line', line.id);
    return removeLayer;
  }, [map, zIndex, line]);
  return null;
}

export function LeafletMarker({ map, zIndex, marker }: LayerProps & { marker: MapMarker }) {
  const { id, position, size, rotationDeg, label, content, onPress } = marker;
  const [element] = useState(() => Object.assign(document.createElement('div'), { className: 'map-marker' }));
  const [leafletMarker] = useState(() => {
    const icon = Leaflet.divIcon({ html: element, iconSize: [size, size], className: '' });
    return Leaflet.marker([position.lat, position.lon], { icon, interactive: false, keyboard: false });
  });
  useEffect(() => addLayer(map, leafletMarker), [map, leafletMarker]);
  useEffect(() => {
    // Leaflet adds the marker's y coordinate in pixels to this offset.
    leafletMarker.setLatLng(toLatLng(map, [position.lon, position.lat])).setZIndexOffset(zIndex * 1000);
  }, [map, leafletMarker, position.lat, position.lon, zIndex]);

  const attributes = {
    className: 'map-marker',
    style: { rotate: rotationDeg === undefined ? 'var(--heading)' : `${rotationDeg}deg` },
    'aria-label': label,
    'data-marker': id,
    children: content,
  };
  return createPortal(
    onPress ? <button {...attributes} onClick={() => onPress()} /> : <div {...attributes} role={label && 'img'} />,
    element,
  );
}
