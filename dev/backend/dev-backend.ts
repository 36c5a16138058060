import { createIntegerSchema } from '@tarnway/core/validation/schemas';
import cors from '@fastify/cors';
import { createApp, type AppOptions } from '@tarnway/backend/app';
import type { Repositories } from '@tarnway/backend/repositories/types';
import * as v from 'valibot';
import { TILE_SERVER_PORT } from '../ports';
import { createMemoryPlaces, createMemoryRoutes } from './memory-catalog';
import { createMemoryLiveSessions } from './memory-live-sessions';
import { SAMPLE_CATALOG_PLACES, SAMPLE_CATALOG_ROUTES } from './sample-catalog';

const clockRequestSchema = v.object({ durationS: createIntegerSchema(0, 1e8) });

export type DevBackend = Awaited<ReturnType<typeof createDevBackend>>;

export function createMemoryRepositories(): Repositories {
  return {
    liveSessions: createMemoryLiveSessions(),
    places: createMemoryPlaces(SAMPLE_CATALOG_PLACES),
    routes: createMemoryRoutes(SAMPLE_CATALOG_ROUTES),
    async checkConnection() {},
  };
}

/** The production app over in-memory repositories, with a clock that `POST /dev/clock` moves forward. */
export async function createDevBackend({ getNowMs = Date.now, ...options }: Partial<AppOptions> = {}) {
  let clockOffsetMs = 0;
  const clock = {
    getNowMs: () => getNowMs() + clockOffsetMs,
    advanceSeconds(durationS: number): void {
      clockOffsetMs += durationS * 1000;
    },
  };

  const app = await createApp({
    repositories: createMemoryRepositories(),
    getNowMs: clock.getNowMs,
    log: { level: 'warn' },
    tiles: {
      urlTemplate: `http://localhost:${TILE_SERVER_PORT}/tiles/topplus-open/{z}/{x}/{y}`,
      attribution: 'Generated terrain',
      maxZoom: 17,
    },
    ...options,
  });
  // The preview is a web page on another port. The phone app needs no CORS.
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 3600 });
  app.post<{ Body: v.InferOutput<typeof clockRequestSchema> }>('/dev/clock', {
    schema: { body: clockRequestSchema },
    async handler({ body }) {
      clock.advanceSeconds(body.durationS);
      return { serverTime: new Date(clock.getNowMs()).toISOString() };
    },
  });
  return { app, clock };
}
