import type { FastifyInstance } from 'fastify';
import type { Repositories } from '../repositories/types';

export function registerHealthRoute(app: FastifyInstance, repositories: Repositories): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await repositories.checkConnection();
    return { status: 'ok' };
  });
}
