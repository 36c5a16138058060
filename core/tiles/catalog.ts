import type { BoundingBox } from '../geo/types';
import type { CoverageRegion, MapSource, TileProvider } from './types';

export interface TileCatalog {
  /** In display order. The first is the default: it must be free and cover the world. */
  sources: readonly [MapSource, ...MapSource[]];
  /** Terrarium encoding: meters = R * 256 + G + B / 256 - 32768. */
  elevation: TileProvider;
  /** A custom source on one of these domains, or on a subdomain, never permits packs. */
  viewOnlyDomains: readonly string[];
}

export const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];

const CONTIGUOUS_USA: BoundingBox = [-125, 24.4, -66.9, 49.4];
const ALASKA: BoundingBox = [172, 51, -129.9, 71.5];
const HAWAII: BoundingBox = [-160.6, 18.8, -154.7, 22.3];
const PUERTO_RICO: BoundingBox = [-68, 17.6, -64.5, 18.6];
const FRANCE: BoundingBox[] = [
  [-5.2, 42.3, 6.2, 51.1],
  [6.2, 42.9, 7.75, 45.5],
  [6.2, 45.5, 7.2, 47.4],
  [6.2, 47.4, 8.25, 49.55],
  [8.5, 41.3, 9.6, 43.05],
];
const SPAIN: BoundingBox[] = [
  [-9.4, 41.8, -7.55, 43.85],
  [-7.55, 35.2, 4.4, 43.8],
  [-18.2, 27.6, -13.3, 29.45],
];

function createRegions(boxes: BoundingBox[], maxZoom: number): CoverageRegion[] {
  return boxes.map((bounds) => ({ bounds, maxZoom }));
}

const IGN_FRANCE_URL =
  'https://data.geopf.fr/wmts?REQUEST=GetTile&SERVICE=WMTS&VERSION=1.0.0&STYLE=normal&TILEMATRIXSET=PM&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}';
const USGS_URL = 'https://basemap.nationalmap.gov/arcgis/rest/services';

const EIBSEE = { lat: 47.457, lon: 10.975 };
const YOSEMITE_VALLEY = { lat: 37.735, lon: -119.57 };
const CHAMONIX = { lat: 45.925, lon: 6.87 };

const FREE = { kind: 'free', tileSize: 256, allowsPacks: true, coverageName: null, samplePosition: EIBSEE } as const;
const VIEW_ONLY = { ...FREE, allowsPacks: false } as const;
const FEATURED = { kind: 'featured', tileSize: 256, allowsPacks: true } as const;

export const TILE_CATALOG: TileCatalog = {
  sources: [
    {
      ...FREE,
      id: 'topplus-open',
      name: 'TopPlusOpen',
      urlTemplate:
        'https://sgx.geodatenzentrum.de/wmts_topplus_open/tile/1.0.0/web/default/WEBMERCATOR/{z}/{y}/{x}.png',
      attribution: `© BKG ${new Date().getFullYear()} (dl-de/by-2-0)`,
      regions: [
        { bounds: WORLD_BOUNDS, maxZoom: 13 },
        { bounds: [-25, 34.5, 35, 71.5], maxZoom: 16 },
        { bounds: [5.5, 47, 15.5, 55.2], maxZoom: 18 },
      ],
      averageTileByteCount: 30_000,
    },
    {
      ...FREE,
      id: 'usgs-topo',
      name: 'USGS Topo',
      urlTemplate: `${USGS_URL}/USGSTopo/MapServer/tile/{z}/{y}/{x}`,
      attribution: 'USGS The National Map',
      regions: createRegions([CONTIGUOUS_USA, ALASKA, HAWAII, PUERTO_RICO], 16),
      coverageName: 'USA',
      samplePosition: YOSEMITE_VALLEY,
      averageTileByteCount: 22_000,
    },
    {
      ...VIEW_ONLY,
      id: 'openstreetmap',
      name: 'OpenStreetMap',
      urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
      attribution: '© OpenStreetMap contributors',
      regions: createRegions([WORLD_BOUNDS], 19),
      averageTileByteCount: 15_000,
    },
    {
      ...VIEW_ONLY,
      id: 'opentopomap',
      name: 'OpenTopoMap',
      urlTemplate: 'https://a.tile.opentopomap.org/{z}/{x}/{y}.png',
      attribution: '© OpenStreetMap contributors, SRTM, OpenTopoMap (CC BY-SA)',
      regions: createRegions([WORLD_BOUNDS], 17),
      averageTileByteCount: 35_000,
    },
    {
      ...VIEW_ONLY,
      id: 'cyclosm',
      name: 'CyclOSM',
      urlTemplate: 'https://a.tile-cyclosm.openstreetmap.fr/cyclosm/{z}/{x}/{y}.png',
      attribution: 'CyclOSM, © OpenStreetMap contributors',
      regions: createRegions([WORLD_BOUNDS], 20),
      averageTileByteCount: 30_000,
    },
    {
      ...FEATURED,
      id: 'ign-france',
      name: 'IGN France',
      urlTemplate: `${IGN_FRANCE_URL}&FORMAT=image/png&LAYER=GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2`,
      attribution: '© IGN (Licence Ouverte 2.0)',
      regions: createRegions(FRANCE, 18),
      coverageName: 'France',
      samplePosition: CHAMONIX,
      averageTileByteCount: 50_000,
    },
    {
      ...FEATURED,
      id: 'ign-france-aerial',
      name: 'IGN Aerial',
      urlTemplate: `${IGN_FRANCE_URL}&FORMAT=image/jpeg&LAYER=ORTHOIMAGERY.ORTHOPHOTOS`,
      attribution: '© IGN (Licence Ouverte 2.0)',
      regions: createRegions(FRANCE, 18),
      coverageName: 'France',
      samplePosition: CHAMONIX,
      averageTileByteCount: 18_000,
    },
    {
      ...FEATURED,
      id: 'ign-spain',
      name: 'IGN Spain',
      urlTemplate:
        'https://www.ign.es/wmts/mapa-raster?layer=MTN&style=default&tilematrixset=GoogleMapsCompatible&Service=WMTS&Request=GetTile&Version=1.0.0&Format=image/jpeg&TileMatrix={z}&TileCol={x}&TileRow={y}',
      attribution: '© Instituto Geográfico Nacional',
      regions: createRegions(SPAIN, 20),
      coverageName: 'Spain',
      samplePosition: { lat: 43.272, lon: -4.985 },
      averageTileByteCount: 20_000,
    },
    {
      ...FEATURED,
      id: 'basemap-at',
      name: 'basemap.at',
      urlTemplate: 'https://mapsneu.wien.gv.at/basemap/geolandbasemap/normal/google3857/{z}/{y}/{x}.png',
      attribution: 'Datenquelle: basemap.at (CC BY 4.0)',
      regions: createRegions([[8.78, 46.36, 17.19, 49.04]], 19),
      coverageName: 'Austria',
      samplePosition: { lat: 47.56, lon: 13.65 },
      averageTileByteCount: 35_000,
    },
    {
      ...FEATURED,
      id: 'usgs-imagery',
      name: 'USGS Imagery',
      urlTemplate: `${USGS_URL}/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}`,
      attribution: 'USGS The National Map',
      // The license of the Alaska imagery does not permit copies.
      regions: createRegions([CONTIGUOUS_USA, HAWAII, PUERTO_RICO], 16),
      coverageName: 'USA',
      samplePosition: YOSEMITE_VALLEY,
      averageTileByteCount: 28_000,
    },
  ],
  elevation: {
    id: 'elevation',
    name: 'Mapterhorn',
    urlTemplate: 'https://tiles.mapterhorn.com/{z}/{x}/{y}.webp',
    attribution: '© Mapterhorn (mapterhorn.com/attribution)',
    regions: createRegions([WORLD_BOUNDS], 12),
    tileSize: 512,
    averageTileByteCount: 200_000,
  },
  viewOnlyDomains: ['openstreetmap.org', 'osm.org', 'openstreetmap.fr', 'openstreetmap.de', 'opentopomap.org'],
};
