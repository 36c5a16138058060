import { measureCatalogRoute } from '@tarnway/backend/catalog/catalog-route';
import type { CatalogPlace } from '@tarnway/backend/search/place-terms';
import type { RouteDetail } from '@tarnway/core/api/search';
import { computeDestination } from '@tarnway/core/geo/sphere';
import { SAMPLE_PLACES, SAMPLE_TRAILS, TRAILHEAD, type SamplePlace } from '../terrain/sample-trails';

/** It has no route within the search radius. */
const REMOTE_VILLAGE: SamplePlace = {
  name: 'Heather Moor',
  kind: 'village',
  ele: 0,
  ...computeDestination(TRAILHEAD, 90, 60_000),
};

export const SAMPLE_CATALOG_ROUTES: RouteDetail[] = SAMPLE_TRAILS.map(({ id, name, type, geometry, waypoints }) =>
  measureCatalogRoute({ id, name, type, geometry, segmentStartIndexes: [0], waypoints }),
);

export const SAMPLE_CATALOG_PLACES = [...SAMPLE_PLACES, REMOTE_VILLAGE].map(
  ({ name, kind, lat, lon, ele }, placeIndex): CatalogPlace => ({
    id: `sample-${placeIndex}`,
    name,
    kind: kind === 'peak' ? 'peak' : 'settlement',
    region: 'Alder Valley',
    country: 'Switzerland',
    lat,
    lon,
    ele: kind === 'peak' ? Math.round(ele) : null,
    alternateNames: [],
    population: 0,
  }),
);
