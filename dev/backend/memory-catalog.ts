import type { PlaceRepository, RouteRepository } from '@tarnway/backend/repositories/types';
import { buildPlaceTerms, EXACT_MATCH_BONUS, type CatalogPlace } from '@tarnway/backend/search/place-terms';
import { buildPreviewGeometry } from '@tarnway/backend/search/route-sections';
import type { RouteDetail } from '@tarnway/core/api/search';
import type { LatLon } from '@tarnway/core/geo/types';
import { buildSegmentIndex, projectOntoRoute } from '@tarnway/core/route/segment-index';

function matchPlace(place: CatalogPlace, prefixes: readonly string[]) {
  const terms = buildPlaceTerms(place).filter(({ term }) => prefixes.some((prefix) => term.startsWith(prefix)));
  const scores = terms.map(({ term, score }) => (prefixes.includes(term) ? score + EXACT_MATCH_BONUS : score));
  const isExactMatch = terms.some(({ term }) => prefixes.includes(term));
  return terms.length > 0 ? [{ ...place, isExactMatch, score: Math.max(...scores) }] : [];
}

export function createMemoryPlaces(places: readonly CatalogPlace[]): PlaceRepository {
  return {
    findPlaces: async (prefixes, maxCount) =>
      places
        .flatMap((place) => matchPlace(place, prefixes))
        .sort((first, second) => second.score - first.score)
        .slice(0, maxCount),
  };
}

function measureDistanceM(route: RouteDetail, position: LatLon): number {
  const [nearest] = projectOntoRoute(buildSegmentIndex(route), position);
  return Math.round(nearest.offsetM);
}

export function createMemoryRoutes(routes: readonly RouteDetail[]): RouteRepository {
  return {
    findNearestRoutes: async ({ near, type, radiusM, maxCount }) =>
      routes
        .map((route) => ({ ...route, distanceM: measureDistanceM(route, near) }))
        .filter((route) => route.distanceM <= radiusM && (type === null || route.type === type))
        .sort((first, second) => first.distanceM - second.distanceM)
        .slice(0, maxCount)
        .map((route) => ({ ...route, geometry: buildPreviewGeometry(route.geometry) })),
    readRoute: async (id) => routes.find((route) => route.id === id) ?? null,
  };
}
