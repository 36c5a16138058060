import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type Place } from '@tarnway/core/api/search';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import { partition, uniqWith } from 'es-toolkit';
import type { PlaceRepository } from '../repositories/types';
import { listTypoCorrections, normalizeSearchText } from './search-text';

const MAX_PLACE_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;
const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_TYPO_QUERY_LENGTH = 30;
const DUPLICATE_RADIUS_M = 3000;
const LAST_SPACE_PATTERN = / (?=\S+$)/;

/** GeoNames and OpenStreetMap both list most villages. */
function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.kind === second.kind &&
    computeDistanceM(first, second) < DUPLICATE_RADIUS_M &&
    normalizeSearchText(first.name) === normalizeSearchText(second.name)
  );
}

function isInArea({ region, country }: Place, areaPrefix: string): boolean {
  return [region, country].some((area) => normalizeSearchText(area ?? '').startsWith(areaPrefix));
}

/** Corrections of a typo follow the literal matches, unless `name` is a known name or fills the list as it is. */
async function findCandidates(repository: PlaceRepository, name: string): Promise<Place[]> {
  const matches = await repository.findPlaces([name], MAX_CANDIDATE_COUNT);
  const isSufficient = matches.length >= MAX_PLACE_COUNT || matches.some(({ isExactMatch }) => isExactMatch);
  if (isSufficient || name.length < MIN_TYPO_QUERY_LENGTH || name.length > MAX_TYPO_QUERY_LENGTH) return matches;
  return [...matches, ...(await repository.findPlaces(listTypoCorrections(name), MAX_CANDIDATE_COUNT))];
}

/** `query` is the start of a name. A region or country after a comma, or as the last word, ranks its places first. */
export async function searchPlaces(repository: PlaceRepository, query: string): Promise<Place[]> {
  const [name = '', areaPrefix = ''] = query.split(',').map(normalizeSearchText);
  if (name.length < MIN_QUERY_LENGTH || name.length > MAX_QUERY_LENGTH) return [];
  const candidates = uniqWith(await findCandidates(repository, name), isSamePlace);
  if (candidates.length === 0 && areaPrefix === '' && name.includes(' ')) {
    return searchPlaces(repository, name.replace(LAST_SPACE_PATTERN, ','));
  }
  const [placesInArea, otherPlaces] = partition(candidates, (place) => isInArea(place, areaPrefix));
  return [...placesInArea, ...otherPlaces].slice(0, MAX_PLACE_COUNT);
}
