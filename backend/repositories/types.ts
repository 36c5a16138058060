import type { Place, RouteDetail, RouteResult, RouteType } from '@tarnway/core/api/search';
import type { LatLon } from '@tarnway/core/geo/types';

export interface SessionCredentials {
  id: string;
  tokenHash: Buffer;
}

interface TimedPosition extends LatLon {
  timeMs: number;
}

export interface StoredSession {
  expiresAtMs: number;
  position: TimedPosition | null;
}

export interface LiveSessionRepository {
  createSession(credentials: SessionCredentials, expiresAtMs: number): Promise<void>;
  readSession(id: string): Promise<StoredSession | null>;
  /** An active session keeps whichever position has the later `timeMs`. An unknown id is `unauthorized`. */
  writePosition(
    credentials: SessionCredentials,
    position: TimedPosition,
    nowMs: number,
  ): Promise<'active' | 'ended' | 'unauthorized'>;
  /** Erases the position and lowers the expiry to `endedAtMs`. Resolves to whether `credentials` are valid. */
  endSession(credentials: SessionCredentials, endedAtMs: number): Promise<boolean>;
  erasePositions(maxExpiresAtMs: number): Promise<void>;
  deleteSessions(maxExpiresAtMs: number): Promise<void>;
}

export interface PlaceMatch extends Place {
  /** True if one of its terms equals one of the prefixes. */
  isExactMatch: boolean;
}

export interface PlaceRepository {
  /** Returns the places with a search term that starts with any of `prefixes`, highest score first. */
  findPlaces(prefixes: readonly string[], maxCount: number): Promise<PlaceMatch[]>;
}

export interface RouteQuery {
  near: LatLon;
  /** Null for every type. */
  type: RouteType | null;
  radiusM: number;
  maxCount: number;
}

export interface RouteRepository {
  /** Ordered by the distance to the nearest part of each route. */
  findNearestRoutes(query: RouteQuery): Promise<RouteResult[]>;
  readRoute(id: string): Promise<RouteDetail | null>;
}

/** Every method rejects with `DatabaseUnavailableError` during an outage. */
export interface Repositories {
  liveSessions: LiveSessionRepository;
  places: PlaceRepository;
  routes: RouteRepository;
  checkConnection(): Promise<void>;
}
