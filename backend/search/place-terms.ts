/** Scores are in orders of magnitude of population: a bonus of 1 outweighs a place up to 10 times larger. */
import type { Place } from '@tarnway/core/api/search';
import { uniqBy } from 'es-toolkit';
import { normalizeSearchText } from './search-text';

export const EXACT_MATCH_BONUS = 2;
const ALTERNATE_NAME_PENALTY = 1.5;
/** An alternate name that starts like the name, as Geneva for Genève, is usually in common use. */
const SPELLING_VARIANT_PENALTY = 0.5;
const VARIANT_PREFIX_LENGTH = 4;
const INNER_WORD_PENALTY = 2;
const MIN_POPULATION = 100;
const ABBREVIATIONS_BY_WORD = new Map([
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['mont', 'mt'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
]);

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

function computePenalty(alternateName: string, name: string): number {
  const isVariant = alternateName.startsWith(name.slice(0, VARIANT_PREFIX_LENGTH));
  return isVariant ? SPELLING_VARIANT_PENALTY : ALTERNATE_NAME_PENALTY;
}

/** Returns the texts whose prefixes find `place`: its name, also abbreviated or from a later word on, and its other names. */
export function buildPlaceTerms(place: CatalogPlace): { term: string; score: number }[] {
  const score = computeBaseScore(place);
  const name = normalizeSearchText(place.name);
  const words = name.split(' ');
  const terms = [
    { term: name, score },
    { term: words.map((word) => ABBREVIATIONS_BY_WORD.get(word) ?? word).join(' '), score },
    ...place.alternateNames
      .map(normalizeSearchText)
      .map((term) => ({ term, score: score - computePenalty(term, name) })),
    ...words.map((_word, index) => ({ term: words.slice(index).join(' '), score: score - INNER_WORD_PENALTY })),
  ];
  return uniqBy(terms, ({ term }) => term).filter(({ term }) => term !== '');
}
