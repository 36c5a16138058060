import { z } from 'zod';
import { WAYPOINT_KINDS } from '../route/types';
import { latLonSchema, latSchema, lonSchema } from './common';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const SEARCH_RADIUS_M = 30_000;

export const ROUTE_TYPES = ['hike', 'run', 'bike'] as const;
export const routeTypeSchema = z.enum(ROUTE_TYPES);
export type RouteType = z.infer<typeof routeTypeSchema>;

export const placesQuerySchema = z.object({ q: z.string().max(MAX_QUERY_LENGTH) });

const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['settlement', 'peak']),
  region: z.string().nullable(),
  country: z.string().nullable(),
  /** The height of a peak in meters. */
  ele: z.number().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const placesResponseSchema = z.array(placeSchema);

const nearSchema = z
  .string()
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, 'expected "lat,lon" in decimal degrees')
  .transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .pipe(latLonSchema);

export const routesQuerySchema = z.object({
  near: nearSchema,
  /** Absent, empty or the activity type `other` for every type. */
  type: z
    .enum([...ROUTE_TYPES, 'other', ''])
    .optional()
    .transform((type) => routeTypeSchema.safeParse(type).data ?? null),
});

const routeSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: routeTypeSchema,
  lengthM: z.number(),
  /** Null if the route has no elevation. */
  ascentM: z.number().nullable(),

  geometry: z.array(z.tuple([lonSchema, latSchema, z.number().optional()])).min(2),
});

/** `geometry` is simplified. `distanceM` is from `near` to the nearest part of the route. */
const routeResultSchema = routeSummarySchema.extend({ distanceM: z.number() });
export type RouteResult = z.infer<typeof routeResultSchema>;

export const routesResponseSchema = z.array(routeResultSchema);

export const routeDetailSchema = routeSummarySchema.extend({
  /** Where each continuous segment of `geometry` starts. The first is 0. */
  segmentStartIndexes: z.array(z.int().min(0)).min(1),
  waypoints: z.array(latLonSchema.extend({ name: z.string(), kind: z.enum(WAYPOINT_KINDS), note: z.string() })),
});
export type RouteDetail = z.infer<typeof routeDetailSchema>;
