import type { BoundingBox } from '@tarnway/core/geo/types';
import { TILE_CATALOG, type TileCatalog } from '@tarnway/core/tiles/catalog';
import { getMaxZoom } from '@tarnway/core/tiles/map-source';
import type { MapSource } from '@tarnway/core/tiles/types';

const SAMPLE_AREA_BOUNDS: BoundingBox = [7.3, 45.9, 9.4, 47.2];
const SAMPLE_POSITION = { lat: 46.5687, lon: 8.3358 };

/** The other regional sources keep their real coverage, so that the preview also has the out-of-coverage states. */
const SAMPLE_AREA_SOURCE_IDS = ['ign-france', 'ign-france-aerial', 'basemap-at'];

/** The production catalog, with every tile served by the dev tile server. */
export function createGeneratedTileCatalog(tileServerUrl: string): TileCatalog {
  const getUrlTemplate = (id: string) => `${tileServerUrl}/tiles/${id}/{z}/{x}/{y}`;

  function convertSource(source: MapSource): MapSource {
    const sampleRegion = { bounds: SAMPLE_AREA_BOUNDS, maxZoom: getMaxZoom(source) };
    return {
      ...source,
      urlTemplate: getUrlTemplate(source.id),
      regions: SAMPLE_AREA_SOURCE_IDS.includes(source.id) ? [...source.regions, sampleRegion] : source.regions,
      samplePosition: SAMPLE_POSITION,
    };
  }

  const [defaultSource, ...otherSources] = TILE_CATALOG.sources;
  return {
    ...TILE_CATALOG,
    sources: [convertSource(defaultSource), ...otherSources.map(convertSource)],
    elevation: { ...TILE_CATALOG.elevation, urlTemplate: getUrlTemplate(TILE_CATALOG.elevation.id) },
  };
}
