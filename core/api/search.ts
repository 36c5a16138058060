import * as v from 'valibot';
import { WAYPOINT_KINDS } from '../route/types';
import { coordinatesSchema, createIntegerSchema, finiteNumberSchema, latLonSchema } from '../validation/schemas';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const SEARCH_RADIUS_M = 30_000;

export const ROUTE_TYPES = ['hike', 'run', 'bike'] as const;
export type RouteType = (typeof ROUTE_TYPES)[number];

export function parseRouteType(value: unknown): RouteType | null {
  return ROUTE_TYPES.find((type) => type === value) ?? null;
}

export const placesQuerySchema = v.object({ q: v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH)) });

const placeSchema = v.object({
  ...latLonSchema.entries,
  id: v.string(),
  name: v.string(),
  kind: v.picklist(['settlement', 'peak']),
  region: v.nullable(v.string()),
  country: v.nullable(v.string()),
  /** The height of a peak in meters. */
  ele: v.nullable(finiteNumberSchema),
});
export type Place = v.InferOutput<typeof placeSchema>;

export const placesResponseSchema = v.array(placeSchema);

const nearSchema = v.pipe(
  v.string(),
  v.regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, 'expected "lat,lon" in decimal degrees'),
  v.transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  }),
  latLonSchema,
);

export const routesQuerySchema = v.object({
  near: nearSchema,
  /** Absent, empty or the activity type `other` for every type. */
  type: v.pipe(
    v.optional(v.picklist([...ROUTE_TYPES, 'other', '']), ''),
    v.transform((type) => parseRouteType(type)),
  ),
});

const routeSummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  type: v.picklist(ROUTE_TYPES),
  lengthM: finiteNumberSchema,
  /** Null if the route has no elevation. */
  ascentM: v.nullable(finiteNumberSchema),
  geometry: v.pipe(coordinatesSchema, v.minLength(2)),
});

/** `geometry` is simplified. `distanceM` is from `near` to the nearest part of the route. */
const routeResultSchema = v.object({ ...routeSummarySchema.entries, distanceM: finiteNumberSchema });
export type RouteResult = v.InferOutput<typeof routeResultSchema>;

export const routesResponseSchema = v.array(routeResultSchema);

export const routeDetailSchema = v.object({
  ...routeSummarySchema.entries,
  /** Where each continuous segment of `geometry` starts. The first is 0. */
  segmentStartIndexes: v.pipe(v.array(createIntegerSchema(0)), v.nonEmpty()),
  waypoints: v.array(
    v.object({ ...latLonSchema.entries, name: v.string(), kind: v.picklist(WAYPOINT_KINDS), note: v.string() }),
  ),
});
export type RouteDetail = v.InferOutput<typeof routeDetailSchema>;
