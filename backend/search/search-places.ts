import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type Place } from '@tarnway/core/api/search';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import { uniqWith } from 'es-toolkit';
import type { PlaceRepository } from '../repositories/types';
import { listTypoCorrections, normalizeSearchText } from './search-text';

const MAX_PLACE_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;
/** A village can be far down the list of the places that share its name. */
const MAX_AREA_CANDIDATE_COUNT = 1000;
const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_TYPO_QUERY_LENGTH = 30;
const DUPLICATE_RADIUS_M = 3000;
const MAX_AREA_WORD_COUNT = 3;
const MAX_ABBREVIATION_LENGTH = 3;

/** GeoNames and OpenStreetMap both list most villages. */
function isSamePlace(first: Place, second: Place): boolean {
  return (
    first.kind === second.kind &&
    computeDistanceM(first, second) < DUPLICATE_RADIUS_M &&
    normalizeSearchText(first.name) === normalizeSearchText(second.name)
  );
}

/** "vt" abbreviates "vermont", and "nz" abbreviates "new zealand". Normalized text has no pattern syntax. */
function isAbbreviation(text: string, areaName: string): boolean {
  return text.length <= MAX_ABBREVIATION_LENGTH && new RegExp(`^${[...text].join('.*')}`).test(areaName);
}

/** `area` is the start or an abbreviation of a region or country. */
function isInArea({ region, country }: Place, area: string): boolean {
  const areaNames = [region, country].map((areaName) => normalizeSearchText(areaName ?? ''));
  return areaNames.some((areaName) => areaName.startsWith(area) || isAbbreviation(area, areaName));
}

async function findPlacesInArea(repository: PlaceRepository, name: string, area: string): Promise<Place[]> {
  if (name.length < MIN_QUERY_LENGTH || area === '') return [];
  const matches = await repository.findPlaces([name], MAX_AREA_CANDIDATE_COUNT);
  return matches.filter((place) => isInArea(place, area)).slice(0, MAX_CANDIDATE_COUNT);
}

/** Reads the last words of `text` as an area, as in "queenstown new zealand". */
async function findPlacesInTrailingArea(repository: PlaceRepository, text: string): Promise<Place[]> {
  const words = text.split(' ');
  for (let wordCount = 1; wordCount <= MAX_AREA_WORD_COUNT; wordCount++) {
    const name = words.slice(0, -wordCount).join(' ');
    const places = await findPlacesInArea(repository, name, words.slice(-wordCount).join(' '));
    if (places.length > 0) return places;
  }
  return [];
}

async function findCorrectedPlaces(repository: PlaceRepository, name: string): Promise<Place[]> {
  if (name.length < MIN_TYPO_QUERY_LENGTH || name.length > MAX_TYPO_QUERY_LENGTH) return [];
  return repository.findPlaces(listTypoCorrections(name), MAX_CANDIDATE_COUNT);
}

/** Other readings of `name` follow the literal matches, unless it is a known name or fills the list as it is. */
async function findCandidates(repository: PlaceRepository, name: string): Promise<Place[]> {
  const matches = await repository.findPlaces([name], MAX_CANDIDATE_COUNT);
  if (matches.length >= MAX_PLACE_COUNT || matches.some(({ isExactMatch }) => isExactMatch)) return matches;
  const placesInArea = await findPlacesInTrailingArea(repository, name);
  return [...matches, ...placesInArea, ...(await findCorrectedPlaces(repository, name))];
}

/** `query` is the start of a name. A region or country after it, with or without a comma, ranks its places first. */
export async function searchPlaces(repository: PlaceRepository, query: string): Promise<Place[]> {
  const [name = '', area = ''] = query.split(',').map(normalizeSearchText);
  if (name.length < MIN_QUERY_LENGTH || name.length > MAX_QUERY_LENGTH) return [];
  const candidates = await findCandidates(repository, name);
  const places = [
    ...(await findPlacesInArea(repository, name, area)),
    ...candidates.filter((place) => isInArea(place, area)),
    ...candidates,
  ];
  return uniqWith(places, isSamePlace).slice(0, MAX_PLACE_COUNT);
}
