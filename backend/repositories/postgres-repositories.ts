import type { Queryable } from '../database/database';
import { createLiveSessionRepository } from './live-session-repository';
import { createPlaceRepository } from './place-repository';
import { createRouteRepository } from './route-repository';
import type { Repositories } from './types';

export function createPostgresRepositories(database: Queryable): Repositories {
  return {
    liveSessions: createLiveSessionRepository(database),
    places: createPlaceRepository(database),
    routes: createRouteRepository(database),
    async checkConnection() {
      await database.runQuery({ text: 'SELECT 1' });
    },
  };
}
