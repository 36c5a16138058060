import type { LatLon } from '@tarnway/core/geo/types';
import type { DevBackend } from '../backend/dev-backend';

interface PositionOptions {
  ageS?: number;
  time?: string;
  bearerToken?: string;
}

/** Creates a session, and returns the requests of its sharer and its follower. */
export async function createApiSession({ app, clock }: DevBackend, durationS = 3600) {
  const response = await app.inject({ method: 'POST', url: '/live', body: { durationS } });
  const { id, token, link } = response.json<{ id: string; token: string; link: string }>();
  const formatPastTime = (ageS: number) => new Date(clock.getNowMs() - ageS * 1000).toISOString();
  return {
    id,
    token,
    link,
    readLatest: () => app.inject(`/live/${id}/latest`),
    stopSharing: (bearerToken = token) =>
      app.inject({ method: 'DELETE', url: `/live/${id}`, headers: { authorization: `Bearer ${bearerToken}` } }),
    sendPosition: (
      { lat, lon }: LatLon,
      { ageS = 0, time = formatPastTime(ageS), bearerToken = token }: PositionOptions = {},
    ) =>
      app.inject({
        method: 'POST',
        url: `/live/${id}/position`,
        headers: { authorization: `Bearer ${bearerToken}` },
        body: { lat, lon, time },
      }),
  };
}
