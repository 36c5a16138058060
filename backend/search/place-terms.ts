/** Scores are in orders of magnitude of population: a bonus of 1 outweighs a place up to 10 times larger. */
import type { Place } from '@tarnway/core/api/search';
import { uniqBy } from 'es-toolkit';
import { normalizeSearchText } from './search-text';

export const EXACT_MATCH_BONUS = 2;
const ALTERNATE_NAME_PENALTY = 1.5;
const INNER_WORD_PENALTY = 2;
const MIN_POPULATION = 100;

/** A peak ranks with a village of 1,000 people, and with a town of 10,000 at this height. */
const PEAK_BASE_SCORE = 3;
const PEAK_METERS_PER_SCORE = 4000;

export interface CatalogPlace extends Place {
  alternateNames: readonly string[];
  population: number;
}

function computeBaseScore({ kind, ele, population }: CatalogPlace): number {
  if (kind === 'peak') return PEAK_BASE_SCORE + (ele ?? 0) / PEAK_METERS_PER_SCORE;
  return Math.log10(Math.max(population, MIN_POPULATION));
}

/** Returns the texts whose prefixes find `place`: its name, its other names, and its name from each later word on. */
export function buildPlaceTerms(place: CatalogPlace): { term: string; score: number }[] {
  const score = computeBaseScore(place);
  const name = normalizeSearchText(place.name);
  const words = name.split(' ');
  const terms = [
    { term: name, score },
    ...place.alternateNames.map((text) => ({ term: normalizeSearchText(text), score: score - ALTERNATE_NAME_PENALTY })),
    ...words.map((_word, index) => ({ term: words.slice(index).join(' '), score: score - INNER_WORD_PENALTY })),
  ];
  return uniqBy(terms, ({ term }) => term).filter(({ term }) => term !== '');
}
