/** A local server that follows Strava's published contract for OAuth and uploads. */
import { gunzipSync } from 'node:zlib';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

export const STRAVA_CREDENTIALS = { clientId: '12345', clientSecret: '0123456789abcdef0123456789abcdef01234567' };

const TOKEN_LIFETIME_S = 6 * 3600;
/** Above 2^53, where a JSON number loses digits. */
const FIRST_ID = 9_007_199_254_740_993n;
const AUTHORIZATION_CODE = 'authorization-code';

interface ServerState {
  consent: 'granted' | 'denied' | 'readOnly';
  processing: 'succeed' | 'malformed' | 'never';
  duplicateFormat: 'text' | 'html';
  /** Answers every request while it is set. */
  fault: { status: number; body: string } | null;
  /** Null once revoked. Each grant replaces both tokens. */
  tokens: { accessToken: string; refreshToken: string; expiresAtS: number } | null;
  grantCount: number;
  uploads: Record<string, string>[];
  pollTimesMs: number[];
}

/** Parses a URL-encoded or multipart body, and decompresses its file. */
async function readFormFields({ body, headers }: FastifyRequest): Promise<Record<string, string>> {
  const response = new Response(body as Buffer<ArrayBuffer>, {
    headers: { 'content-type': headers['content-type'] ?? '' },
  });
  const fields: Record<string, string> = {};
  // The global `FormData` type is React Native's, which cannot be read. This object is Node's.
  const entries = (await response.formData()) as unknown as Iterable<[string, string | Blob]>;
  for (const [name, value] of entries) {
    fields[name] = typeof value === 'string' ? value : gunzipSync(await value.arrayBuffer()).toString();
  }
  return fields;
}

function addOauthRoutes(server: FastifyInstance, state: ServerState, getNowMs: () => number): void {
  const { clientId, clientSecret } = STRAVA_CREDENTIALS;

  server.get<{ Querystring: Record<string, string> }>('/oauth/mobile/authorize', ({ query }, reply) => {
    const redirectUrl = new URL(query.redirect_uri ?? '');
    if (query.client_id !== clientId || query.response_type !== 'code' || redirectUrl.host !== 'localhost') {
      return reply.code(400).send({ message: 'Bad Request' });
    }
    const scope = state.consent === 'granted' ? `read,${query.scope}` : 'read';
    const result = state.consent === 'denied' ? 'error=access_denied' : `code=${AUTHORIZATION_CODE}&scope=${scope}`;
    return reply.redirect(`${redirectUrl}?state=${query.state}&${result}`);
  });

  server.post('/oauth/token', async (request, reply) => {
    const fields = await readFormFields(request);
    if (fields.client_id !== clientId || fields.client_secret !== clientSecret) {
      return reply.code(401).send({ message: 'Authorization Error' });
    }
    const isCodeGrant = fields.grant_type === 'authorization_code' && fields.code === AUTHORIZATION_CODE;
    const isRefreshGrant = fields.grant_type === 'refresh_token' && fields.refresh_token === state.tokens?.refreshToken;
    if (!isCodeGrant && !isRefreshGrant) return reply.code(400).send({ message: 'Bad Request' });
    const grantNumber = ++state.grantCount;
    const expiresAtS = Math.floor(getNowMs() / 1000) + TOKEN_LIFETIME_S;
    state.tokens = { accessToken: `access-${grantNumber}`, refreshToken: `refresh-${grantNumber}`, expiresAtS };
    return {
      access_token: state.tokens.accessToken,
      refresh_token: state.tokens.refreshToken,
      expires_at: expiresAtS,
      athlete: isCodeGrant ? { firstname: 'Test', lastname: 'Athlete' } : undefined,
    };
  });

  server.post('/oauth/revoke', async (request, reply) => {
    if (request.headers.authorization !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) return reply.code(401).send();
    const { token } = await readFormFields(request);
    if (token === state.tokens?.accessToken || token === state.tokens?.refreshToken) state.tokens = null;
    return reply.send();
  });
}

function formatUpload(uploadIndex: number, error: string | null, activityId: bigint | null): string {
  const id = FIRST_ID + BigInt(uploadIndex);
  return `{"id":${id},"id_str":"${id}","error":${JSON.stringify(error)},"activity_id":${activityId}}`;
}

function formatProcessedUpload({ uploads, processing, duplicateFormat }: ServerState, uploadIndex: number): string {
  if (processing === 'never') return formatUpload(uploadIndex, null, null);
  if (processing === 'malformed') {
    return formatUpload(uploadIndex, 'The file is &quot;malformed&quot;. <a href="/help">Learn more</a>', null);
  }
  const originalIndex = uploads.findIndex(({ file }) => file === uploads[uploadIndex]?.file);
  const activityId = FIRST_ID + BigInt(originalIndex);
  if (originalIndex === uploadIndex) return formatUpload(uploadIndex, null, activityId);
  const reference =
    duplicateFormat === 'text'
      ? `activity ${activityId}`
      : `<a href='/activities/${activityId}' target='_blank'>Hike</a>`;
  return formatUpload(uploadIndex, `activity.gpx duplicate of ${reference}`, null);
}

function addUploadRoutes(server: FastifyInstance, state: ServerState, getNowMs: () => number): void {
  server.addHook('preHandler', async ({ url, headers }, reply) => {
    const { tokens } = state;
    const isAuthorized =
      tokens && headers.authorization === `Bearer ${tokens.accessToken}` && getNowMs() < tokens.expiresAtS * 1000;
    if (url.startsWith('/api/') && !isAuthorized) await reply.code(401).send({ message: 'Authorization Error' });
  });

  server.post('/api/v3/uploads', async (request, reply) => {
    const uploadIndex = state.uploads.push(await readFormFields(request)) - 1;
    return reply.code(201).send(formatUpload(uploadIndex, null, null));
  });

  server.get<{ Params: { id: string } }>('/api/v3/uploads/:id', ({ params }, reply) => {
    state.pollTimesMs.push(getNowMs());
    const uploadIndex = Number(BigInt(params.id) - FIRST_ID);
    if (!state.uploads[uploadIndex]) return reply.code(404).send({ message: 'Record Not Found' });
    return formatProcessedUpload(state, uploadIndex);
  });
}

export async function startStravaServer(getNowMs: () => number) {
  const state: ServerState = {
    consent: 'granted',
    processing: 'succeed',
    duplicateFormat: 'text',
    fault: null,
    tokens: null,
    grantCount: 0,
    uploads: [],
    pollTimesMs: [],
  };
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  server.addHook('preHandler', async (_request, reply) => {
    if (state.fault) await reply.code(state.fault.status).send(state.fault.body);
  });
  addOauthRoutes(server, state, getNowMs);
  addUploadRoutes(server, state, getNowMs);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, state, closeServer: () => server.close() };
}
