import type { Queryable } from '../database/database';
import { EXACT_MATCH_BONUS } from '../search/place-terms';
import type { PlaceMatch, PlaceRepository } from './types';

/** chr(1114111) is the highest code point. A place can match with several terms, so each prefix reads extra rows. */
const FIND_PLACES_SQL = `
  WITH matches AS (
    SELECT place_id, max(score) AS score, bool_or(is_exact) AS is_exact
    FROM unnest($1::text[]) AS prefix, LATERAL (
      SELECT place_id, term = prefix AS is_exact, score + CASE WHEN term = prefix THEN $3::real ELSE 0 END AS score
      FROM place_terms
      WHERE term >= prefix AND term < prefix || chr(1114111)
      ORDER BY score DESC LIMIT 10 * $2
    ) AS matching_terms
    GROUP BY place_id
    ORDER BY score DESC, place_id LIMIT $2
  )
  SELECT id, name, kind, region, country, lat, lon, ele, is_exact AS "isExactMatch"
  FROM matches JOIN places ON id = place_id
  ORDER BY score DESC, id`;

export function createPlaceRepository(database: Queryable): PlaceRepository {
  return {
    findPlaces: (prefixes, maxCount) =>
      database.runQuery<PlaceMatch>({ text: FIND_PLACES_SQL, values: [prefixes, maxCount, EXACT_MATCH_BONUS] }),
  };
}
