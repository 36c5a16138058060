import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import type { TileOptions } from './follower-page/tile-options';
import { ApiError, handleError } from './http/errors';
import { createLogOptions, type LogOptions } from './http/logging';
import { MAX_BODY_BYTE_COUNT, RATE_LIMIT_OPTIONS, REQUEST_TIMEOUT_MS } from './http/limits';
import { addSecurityHeaders } from './http/security-headers';
import { setSchemaCompilers } from './http/validation';
import { scheduleSessionPurge } from './live-share/session-purge';
import type { Repositories } from './repositories/types';
import { registerFollowerPageRoutes } from './routes/follower-page';
import { registerHealthRoute } from './routes/health';
import { registerLiveRoutes } from './routes/live';
import { registerSearchRoutes } from './routes/search';

export interface AppOptions {
  repositories: Repositories;
  getNowMs(): number;
  tiles: TileOptions;
  log: LogOptions;
  /** The origin of share links. The default is the origin that the request was sent to. */
  publicUrl?: string;
  /** Only these addresses may set `X-Forwarded-*` headers. */
  trustedProxies?: string[];
}

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { repositories, getNowMs, publicUrl } = options;
  const app = Fastify({
    ...createLogOptions(options.log),
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: handleError,
  });
  setSchemaCompilers(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'no endpoint has this method and path');
  });
  app.addHook('onRequest', addSecurityHeaders);
  await app.register(rateLimit, RATE_LIMIT_OPTIONS);

  registerHealthRoute(app, repositories);
  registerLiveRoutes(app, { liveSessions: repositories.liveSessions, getNowMs, publicUrl });
  registerSearchRoutes(app, repositories);
  await registerFollowerPageRoutes(app, options.tiles);
  scheduleSessionPurge(app, repositories.liveSessions, getNowMs);
  return app;
}
