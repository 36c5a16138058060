import type { FastifyInstance } from 'fastify';
import { buildFollowerPage } from '../follower-page/build-page';
import type { TileOptions } from '../follower-page/tile-options';
import { RATE_LIMITS } from '../http/limits';
import { buildPagePolicy } from '../http/security-headers';

/** The name of an asset contains a hash of its content. */
const ASSET_CACHE_CONTROL = 'public, max-age=31536000, immutable';

export async function registerFollowerPageRoutes(app: FastifyInstance, tiles: TileOptions): Promise<void> {
  const { html, assets } = await buildFollowerPage(tiles);
  const policy = buildPagePolicy(new URL(tiles.urlTemplate).origin);

  // The page is the same for every id, so it loads during a database outage and a link preview shows no position.
  app.get('/s/:id', { config: { rateLimit: RATE_LIMITS.followerPage } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').header('content-security-policy', policy).send(html),
  );

  for (const { urlPath, contentType, content } of assets) {
    app.get(urlPath, { config: { rateLimit: RATE_LIMITS.followerAsset } }, (_request, reply) =>
      reply.type(contentType).header('cache-control', ASSET_CACHE_CONTROL).send(content),
    );
  }
}
