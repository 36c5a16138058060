import {
  placesQuerySchema,
  placesResponseSchema,
  routeDetailSchema,
  routesQuerySchema,
  routesResponseSchema,
  SEARCH_RADIUS_M,
} from '@tarnway/core/api/search';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { ApiError } from '../http/errors';
import { RATE_LIMITS } from '../http/limits';
import type { SchemaTypeProvider } from '../http/validation';
import type { Repositories } from '../repositories/types';
import { searchPlaces } from '../search/search-places';

const MAX_ROUTE_COUNT = 20;

const paramsSchema = v.object({ id: v.pipe(v.string(), v.regex(/^[\w-]+$/)) });

export function registerSearchRoutes(app: FastifyInstance, { places, routes }: Repositories): void {
  const api = app.withTypeProvider<SchemaTypeProvider>();

  api.get('/places', {
    config: { rateLimit: RATE_LIMITS.searchPlaces },
    schema: { querystring: placesQuerySchema, response: { 200: placesResponseSchema } },
    handler: ({ query }) => searchPlaces(places, query.q),
  });

  api.get('/routes', {
    config: { rateLimit: RATE_LIMITS.searchRoutes },
    schema: { querystring: routesQuerySchema, response: { 200: routesResponseSchema } },
    handler: ({ query: { near, type } }) =>
      routes.findNearestRoutes({ near, type, radiusM: SEARCH_RADIUS_M, maxCount: MAX_ROUTE_COUNT }),
  });

  api.get('/routes/:id', {
    config: { rateLimit: RATE_LIMITS.readRoute },
    schema: { params: paramsSchema, response: { 200: routeDetailSchema } },
    async handler({ params }) {
      const route = await routes.readRoute(params.id);
      if (!route) throw new ApiError(404, 'no route has this id');
      return route;
    },
  });
}
