import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMemoryStateStorage } from '../../../dev/stand-ins/stand-in-store';
import { createStandIns } from '../../../dev/stand-ins/stand-ins';
import { startStravaServer, STRAVA_CREDENTIALS } from '../../../dev/testing/strava-server';
import { createStravaUploader } from './strava-uploader';

const GPX = '<gpx>é</gpx>';
const UPLOAD = { externalId: 'activity-1', name: 'Grünsee "loop"\r\n& back', type: 'bike', gzippedGpx: gzipSync(GPX) };
const FIRST_ACTIVITY_ID = '9007199254740993';

async function createClient(changeRedirect = (url) => url) {
  const standIns = createStandIns(createMemoryStateStorage(), fetch);
  const { url, state, closeServer } = await startStravaServer(standIns.clock.getNowMs);
  onTestFinished(closeServer);
  const uploader = createStravaUploader({
    ...standIns,
    apiUrl: `${url}/api/v3`,
    oauthUrl: `${url}/oauth`,
    generateId: randomUUID,
    openAuthSession: async (pageUrl) =>
      changeRedirect((await fetch(pageUrl, { redirect: 'manual' })).headers.get('location')),
  });

  /** Advances the clock until the upload settles. */
  async function runUpload(upload = UPLOAD, signal = new AbortController().signal) {
    const result = uploader.uploadActivity(upload, signal);
    while ((await Promise.race([result, setTimeout(2, null)])) === null) await standIns.clock.advanceSeconds(1);
    return result;
  }

  const expireToken = () => standIns.clock.store.setState(({ nowMs }) => ({ nowMs: nowMs + 7 * 3_600_000 }));
  const listSecrets = () => Object.values(standIns.secretStorage.store.getState()).filter(Boolean);
  return { uploader, standIns, server: state, runUpload, expireToken, listSecrets };
}

async function createLinkedClient() {
  const client = await createClient();
  await client.uploader.linkAccount(STRAVA_CREDENTIALS);
  return client;
}

describe('linking', () => {
  it('keeps the credentials and tokens in secure storage', async () => {
    const { uploader, listSecrets } = await createLinkedClient();
    expect(await uploader.readAccount()).toEqual({ name: 'Test Athlete' });
    expect(JSON.parse(listSecrets()[0])).toMatchObject({ ...STRAVA_CREDENTIALS, refreshToken: 'refresh-1' });
  });

  it.each([
    ['denied', 'accessDenied'],
    ['readOnly', 'missingScope'],
  ])('stores nothing if consent is %s', async (consent, reason) => {
    const { uploader, server, listSecrets } = await createClient();
    server.consent = consent;
    await expect(uploader.linkAccount(STRAVA_CREDENTIALS)).rejects.toMatchObject({ reason });
    expect(listSecrets()).toEqual([]);
  });

  it('reports a wrong client secret', async () => {
    const { uploader } = await createClient();
    await expect(uploader.linkAccount({ ...STRAVA_CREDENTIALS, clientSecret: 'wrong' })).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });
  });

  it('resolves to null if the user closes the browser', async () => {
    const { uploader } = await createClient(() => null);
    expect(await uploader.linkAccount(STRAVA_CREDENTIALS)).toBeNull();
  });

  it('does not exchange the code of a redirect with another state', async () => {
    const { uploader, server } = await createClient((url) => url.replace('state=', 'state=other'));
    await expect(uploader.linkAccount(STRAVA_CREDENTIALS)).rejects.toMatchObject({ reason: 'siteFailure' });
    expect(server.grantCount).toBe(0);
  });
});

describe('unlinking', () => {
  it('revokes the tokens and deletes the secrets', async () => {
    const { uploader, server, listSecrets } = await createLinkedClient();
    expect(await uploader.unlinkAccount()).toEqual({ isRevoked: true });
    expect([server.tokens, listSecrets()]).toEqual([null, []]);
  });

  it('deletes the secrets while offline', async () => {
    const { uploader, standIns, listSecrets } = await createLinkedClient();
    standIns.connectivityMonitor.store.setState({ mode: 'offline' });
    expect(await uploader.unlinkAccount()).toEqual({ isRevoked: false });
    expect(listSecrets()).toEqual([]);
  });
});

describe('uploading', () => {
  it('sends the GPX file with its fields', async () => {
    const { runUpload, server } = await createLinkedClient();
    await runUpload();
    expect(server.uploads).toEqual([
      { file: GPX, data_type: 'gpx.gz', name: UPLOAD.name, external_id: 'activity-1', sport_type: 'Ride' },
    ]);
  });

  it('keeps every digit of an id above 2^53', async () => {
    expect(await (await createLinkedClient()).runUpload()).toBe(FIRST_ACTIVITY_ID);
  });

  it.each(['text', 'html'])('resolves a duplicate reported as %s to the original', async (duplicateFormat) => {
    const { runUpload, server } = await createLinkedClient();
    server.duplicateFormat = duplicateFormat;
    await runUpload();
    expect(await runUpload()).toBe(FIRST_ACTIVITY_ID);
  });

  it('reports a processing error as plain text', async () => {
    const { runUpload, server } = await createLinkedClient();
    server.processing = 'malformed';
    await expect(runUpload()).rejects.toMatchObject({
      reason: 'refused',
      detail: 'The file is "malformed". Learn more',
    });
  });

  it.each([
    [429, '{"message":"Rate Limit Exceeded"}', { reason: 'rateLimited' }],
    [403, '{"message":"Forbidden"}', { reason: 'refused', detail: 'Forbidden' }],
    [503, '<html>Maintenance</html>', { reason: 'siteFailure', detail: 'HTTP 503' }],
    [200, '<html>Wi-Fi login</html>', { reason: 'siteFailure' }],
  ])('rejects status %i with body %s', async (status, body, expectedError) => {
    const { runUpload, server } = await createLinkedClient();
    server.fault = { status, body };
    await expect(runUpload()).rejects.toMatchObject(expectedError);
  });

  it('polls an unfinished upload at most once a second, until it is aborted', async () => {
    const { runUpload, server, standIns } = await createLinkedClient();
    const abortController = new AbortController();
    server.processing = 'never';
    standIns.clock.subscribeToTicks(() => void (server.pollTimesMs.length >= 2 && abortController.abort()));
    await expect(runUpload(UPLOAD, abortController.signal)).rejects.toMatchObject({ reason: 'aborted' });
    expect(server.pollTimesMs[1] - server.pollTimesMs[0]).toBeGreaterThanOrEqual(1000);
  });
});

describe('token refresh', () => {
  it('happens once for two simultaneous uploads', async () => {
    const { runUpload, server, expireToken } = await createLinkedClient();
    expireToken();
    await Promise.all([runUpload(), runUpload({ ...UPLOAD, gzippedGpx: gzipSync('<gpx/>') })]);
    expect(server.grantCount).toBe(2);
  });

  it('uses the rotated refresh token the next time', async () => {
    const { runUpload, server, expireToken } = await createLinkedClient();
    expireToken();
    await runUpload();
    expireToken();
    await runUpload();
    expect(server.grantCount).toBe(3);
  });

  it('follows a 401 for a token that has not expired by the clock of the phone', async () => {
    const { runUpload, server } = await createLinkedClient();
    server.tokens.expiresAtS = 0;
    expect(await runUpload()).toBe(FIRST_ACTIVITY_ID);
  });

  it('ends the link if access was revoked on Strava', async () => {
    const { runUpload, server, uploader } = await createLinkedClient();
    server.tokens = null;
    await expect(runUpload()).rejects.toMatchObject({ reason: 'notLinked' });
    expect(await uploader.readAccount()).toBeNull();
  });

  it('keeps the link through an outage', async () => {
    const { runUpload, server, uploader, expireToken } = await createLinkedClient();
    expireToken();
    server.fault = { status: 500, body: '' };
    await expect(runUpload()).rejects.toMatchObject({ reason: 'siteFailure' });
    expect(await uploader.readAccount()).not.toBeNull();
  });
});
