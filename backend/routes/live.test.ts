import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createDevBackend, createMemoryRepositories } from '../../dev/backend/dev-backend';
import { createApiSession } from '../../dev/testing/live-api-client';
import { createMigratedDatabase } from '../../dev/testing/test-database';
import { createPostgresRepositories } from '../repositories/postgres-repositories';

const START_TIME = '2027-06-12T06:00:00.000Z';
const POSITION = { lat: 46.56, lon: 8.34 };
const OTHER_POSITION = { lat: 46.57, lon: 8.35 };

let database;

beforeAll(async () => {
  database = await createMigratedDatabase();
});
afterAll(() => database?.dropDatabase());

describe.each([
  ['memory', createMemoryRepositories],
  ['PostgreSQL', () => createPostgresRepositories(database)],
])('live sessions in %s', (_name, createRepositories) => {
  let repositories, backend, session;

  async function readPosition() {
    return (await session.readLatest()).json().position;
  }

  function readStoredSession() {
    return repositories.liveSessions.readSession(session.id);
  }

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    repositories = createRepositories();
    backend = await createDevBackend({
      repositories,
      getNowMs: () => Date.parse(START_TIME),
      publicUrl: 'https://share.example',
    });
    session = await createApiSession(backend, 3600);
  });

  afterEach(async () => {
    await backend.app.close();
    vi.useRealTimers();
  });

  it('returns a link with a 128-bit id and no token', () => {
    expect(session.link).toMatch(/^https:\/\/share\.example\/s\/[0-9a-f]{32}$/);
  });

  it('reports the expiry and no position before the first write', async () => {
    const expected = { position: null, expiresAt: '2027-06-12T07:00:00.000Z', serverTime: START_TIME };
    expect((await session.readLatest()).json()).toEqual(expected);
  });

  it('returns the latest position', async () => {
    await session.sendPosition(OTHER_POSITION, { ageS: 30 });
    await session.sendPosition(POSITION);
    expect(await readPosition()).toEqual({ ...POSITION, time: START_TIME });
  });

  it('ignores a position older than the stored one', async () => {
    await session.sendPosition(POSITION);
    expect((await session.sendPosition(OTHER_POSITION, { ageS: 1 })).statusCode).toBe(200);
    expect(await readPosition()).toMatchObject(POSITION);
  });

  it('keeps the newest of concurrent writes', async () => {
    await Promise.all([5, 3, 0, 8, 1, 9, 2].map((ageS) => session.sendPosition({ lat: ageS, lon: 0 }, { ageS })));
    expect(await readPosition()).toMatchObject({ lat: 0 });
  });

  it('clamps a future time to the server time', async () => {
    await session.sendPosition(POSITION, { ageS: -600 });
    expect(await readPosition()).toMatchObject({ time: START_TIME });
  });

  it('answers a write with the token of another session with 401', async () => {
    const { token } = await createApiSession(backend);
    expect((await session.sendPosition(POSITION, { bearerToken: token })).statusCode).toBe(401);
    expect(await readPosition()).toBeNull();
  });

  it('answers a stop with a wrong token with 401', async () => {
    expect((await session.stopSharing(session.id)).statusCode).toBe(401);
    expect((await session.readLatest()).statusCode).toBe(200);
  });

  it('answers a read of an unknown id with 404', async () => {
    expect((await backend.app.inject(`/live/${'0'.repeat(32)}/latest`)).statusCode).toBe(404);
  });

  it.each([
    ['a stop', () => session.stopSharing()],
    ['the expiry', () => backend.clock.advanceSeconds(3600)],
  ])('answers reads and writes with 410 after %s', async (_cause, endSession) => {
    await endSession();
    expect((await session.readLatest()).statusCode).toBe(410);
    expect((await session.sendPosition(POSITION)).statusCode).toBe(410);
  });

  it('erases the position on a stop', async () => {
    await session.sendPosition(POSITION);
    await session.stopSharing();
    expect(await readStoredSession()).toMatchObject({ position: null });
  });

  it('accepts a repeated stop', async () => {
    await session.stopSharing();
    expect((await session.stopSharing()).statusCode).toBe(204);
  });

  it('keeps a stopped session ended for an instance whose clock is behind', async () => {
    await session.stopSharing();
    backend.clock.advanceSeconds(-60);
    expect((await session.sendPosition(POSITION)).statusCode).toBe(410);
  });

  it('purges the positions of expired sessions only', async () => {
    const activeSession = await createApiSession(backend, 7200);
    await Promise.all([session.sendPosition(POSITION), activeSession.sendPosition(POSITION)]);
    backend.clock.advanceSeconds(3600);
    vi.advanceTimersByTime(60_000);
    await expect.poll(readStoredSession, { timeout: 20_000 }).toMatchObject({ position: null });
    expect((await activeSession.readLatest()).json().position).toMatchObject(POSITION);
  });

  it('deletes a session 7 days after its end', async () => {
    backend.clock.advanceSeconds(3600 + 7 * 86_400);
    vi.advanceTimersByTime(60_000);
    await expect.poll(readStoredSession, { timeout: 20_000 }).toBeNull();
  });
});

it('stores the SHA-256 hash of the token', async () => {
  const backend = await createDevBackend({ repositories: createPostgresRepositories(database) });
  const { id, token } = await createApiSession(backend);
  await backend.app.close();
  const text = 'SELECT id FROM live_sessions WHERE token_hash = sha256($1)';
  expect(await database.runQuery({ text, values: [Buffer.from(token)] })).toEqual([{ id }]);
});
