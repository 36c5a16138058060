import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { runScript, startServerProcess } from '../dev/testing/server-process';
import { createEmptyDatabase } from '../dev/testing/test-database';

const POSITION = { lat: 46.56, lon: 8.34 };

let database, server;

function startServer() {
  return startServerProcess('backend/server.ts', { DATABASE_URL: database.url });
}

async function createSession({ url }) {
  return (await fetch(`${url}/live`, { method: 'POST' })).json();
}

function sendPosition({ url }, { id, token }) {
  return fetch(`${url}/live/${id}/position`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ...POSITION, time: new Date() }),
  });
}

async function readPosition({ url }, { id }) {
  return (await (await fetch(`${url}/live/${id}/latest`)).json()).position;
}

beforeAll(async () => {
  database = await createEmptyDatabase();
  await runScript(['backend/scripts/migrate-database.ts', '--skip-places'], { DATABASE_URL: database.url });
  server = await startServer();
});

afterAll(async () => {
  await server?.stopServer();
  await database?.dropDatabase();
});

it('serves one session from two instances', async () => {
  const secondServer = await startServer();
  onTestFinished(secondServer.stopServer);
  const session = await createSession(server);
  await sendPosition(secondServer, session);
  expect(await readPosition(server, session)).toMatchObject(POSITION);
});

it('keeps a session across a graceful restart', async () => {
  const session = await createSession(server);
  await sendPosition(server, session);
  expect(await server.stopServer()).toBe(0);
  server = await startServer();
  expect(await readPosition(server, session)).toMatchObject(POSITION);
});

it('answers 503 during a database outage, and recovers', async () => {
  const session = await createSession(server);
  const readStatuses = async () => [
    (await sendPosition(server, session)).status,
    (await fetch(`${server.url}/health`)).status,
  ];
  await database.setOutage(true);
  expect(await readStatuses()).toEqual([503, 503]);
  await database.setOutage(false);
  expect(await readStatuses()).toEqual([200, 200]);
});

it('refuses to start on a database that is not migrated', async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.dropDatabase);
  const start = runScript(['backend/server.ts'], { DATABASE_URL: emptyDatabase.url, PORT: '0' });
  await expect(start).rejects.toThrow('npm run migrate-database');
});
