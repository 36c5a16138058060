import type { onRequestHookHandler } from 'fastify';

const BASE_POLICY = "default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

export const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': BASE_POLICY,
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow',
};

export const addSecurityHeaders: onRequestHookHandler = (_request, reply, done) => {
  void reply.headers(SECURITY_HEADERS);
  done();
};

/** The follower page may load its own assets, and images from `tileOrigin`. */
export function buildPagePolicy(tileOrigin: string): string {
  const ownSources = ['script', 'style', 'font', 'connect'].map((type) => `${type}-src 'self'`);
  return [BASE_POLICY, ...ownSources, `img-src 'self' data: ${tileOrigin}`].join('; ');
}
