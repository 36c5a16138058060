import { TILE_SIZE } from '@tarnway/core/map/camera';
import type { Map as MapLibreMap, RasterDEMSourceSpecification, StyleSpecification } from 'maplibre-gl';
import { CASING_WIDTH, DEFAULT_LINE_WIDTH } from '../services/map-view';
import { illustrationColors } from '../styles/illustration-colors';
import { mapChromeColors } from '../styles/map-chrome-colors';
import { mapColors } from '../styles/theme';
import { getTileUrlTemplate } from './tile-protocol';

export const LINES_SOURCE_ID = 'lines';
const MAP_TILES_ID = 'mapTiles';
const HILLSHADE_ID = 'hillshade';

export function createMapStyle({ tileSize, maxZoom }: { tileSize: number; maxZoom: number }): StyleSpecification {
  const elevationSource: RasterDEMSourceSpecification = {
    type: 'raster-dem',
    encoding: 'terrarium',
    tiles: [getTileUrlTemplate('elevation')],
    tileSize,
    maxzoom: maxZoom,
  };
  return {
    version: 8,
    sources: {
      terrain: elevationSource,
      // maplibre-gl doubles the tile size of terrain. With the same size here, both sources load the same tiles.
      [HILLSHADE_ID]: { ...elevationSource, tileSize: 2 * tileSize },
      [LINES_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    terrain: { source: 'terrain', exaggeration: 1.2 },
    sky: {
      'sky-color': illustrationColors.skyTop,
      'horizon-color': illustrationColors.skyBottom,
      'fog-color': illustrationColors.skyBottom,
      'fog-ground-blend': 0.6,
      'atmosphere-blend': 0,
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': mapChromeColors.gridFill } },
      {
        id: HILLSHADE_ID,
        type: 'hillshade',
        source: HILLSHADE_ID,
        paint: {
          'hillshade-shadow-color': mapChromeColors.reliefShadow,
          'hillshade-highlight-color': 'transparent',
          'hillshade-accent-color': 'transparent',
        },
      },
      ...[
        { id: 'casings', color: mapColors.casing, width: DEFAULT_LINE_WIDTH + CASING_WIDTH },
        { id: 'lines', color: ['get', 'color'] as ['get', string], width: DEFAULT_LINE_WIDTH },
      ].map(({ id, color, width }) => ({
        id,
        type: 'line' as const,
        source: LINES_SOURCE_ID,
        layout: { 'line-join': 'round', 'line-cap': 'round' } as const,
        paint: { 'line-color': color, 'line-width': width },
      })),
    ],
  };
}

export function replaceMapTiles(map: MapLibreMap, maxZoom: number): void {
  if (map.getLayer(MAP_TILES_ID)) map.removeLayer(MAP_TILES_ID).removeSource(MAP_TILES_ID);
  map.addSource(MAP_TILES_ID, {
    type: 'raster',
    tiles: [getTileUrlTemplate('map')],
    tileSize: TILE_SIZE,
    maxzoom: maxZoom,
  });
  map.addLayer(
    { id: MAP_TILES_ID, type: 'raster', source: MAP_TILES_ID, paint: { 'raster-fade-duration': 0 } },
    HILLSHADE_ID,
  );
}
