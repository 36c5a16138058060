import { describe, expect, it, onTestFinished } from 'vitest';
import { createDevBackend, createMemoryRepositories } from '../dev/backend/dev-backend';
import { createApiSession } from '../dev/testing/live-api-client';
import { RATE_LIMITS } from './http/limits';

async function startBackend(options = {}) {
  const logLines = [];
  const backend = await createDevBackend({
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    ...options,
  });
  onTestFinished(() => backend.app.close());
  return { ...backend, logLines };
}

describe('validation', () => {
  it.each([
    [{ durationS: 86_400 }, 201],
    [{ durationS: 86_401 }, 400],
    [{ durationS: 0 }, 400],
    [undefined, 201],
    [{ padding: 'x'.repeat(1024) }, 413],
  ])('answers POST /live with body %# with its status', async (body, expectedStatus) => {
    const { app } = await startBackend();
    expect((await app.inject({ method: 'POST', url: '/live', body })).statusCode).toBe(expectedStatus);
  });

  it('names the invalid field', async () => {
    const session = await createApiSession(await startBackend());
    expect((await session.sendPosition({ lat: 91, lon: 0 })).json().message).toContain('lat');
  });

  it.each([
    ['2027-06-12T06:00:00Z', 200],
    ['2027-06-12T08:00:00.123456+02:00', 200],
    ['2027-06-12T06:00:00', 400],
    ['2027-02-30T06:00:00Z', 400],
    ['1969-12-31T23:59:59Z', 400],
  ])('answers a position at time %s with %i', async (time, expectedStatus) => {
    const session = await createApiSession(await startBackend());
    expect((await session.sendPosition({ lat: 46, lon: 8 }, { time })).statusCode).toBe(expectedStatus);
  });

  it.each(['', '?near=', '?near=46.5', '?near=91,8', '?near=46,5,8,3', '?near=46,8&type=ski'])(
    'refuses /routes%s',
    async (query) => {
      const { app } = await startBackend();
      expect((await app.inject(`/routes${query}`)).statusCode).toBe(400);
    },
  );

  it.each(['', 'other'])('lists routes of every type for type=%s', async (type) => {
    const { app } = await startBackend();
    const routes = (await app.inject(`/routes?near=46.56,8.34&type=${type}`)).json();
    expect(new Set(routes.map((route) => route.type)).size).toBeGreaterThan(1);
  });
});

describe('rate limits', () => {
  function readRoute(app, forwardedFor) {
    return app.inject({ url: '/routes/missing', headers: { 'x-forwarded-for': forwardedFor } });
  }

  async function exhaustLimit(app, forwardedFor) {
    for (let count = 0; count < RATE_LIMITS.readRoute.max; count++) await readRoute(app, forwardedFor);
  }

  it('counts the clients of a trusted proxy separately', async () => {
    const { app } = await startBackend({ trustedProxies: ['loopback'] });
    await exhaustLimit(app, '192.0.2.1');
    expect((await readRoute(app, '192.0.2.1')).statusCode).toBe(429);
    expect((await readRoute(app, '192.0.2.2')).statusCode).toBe(404);
  });

  it('ignores X-Forwarded-For from an untrusted address', async () => {
    const { app } = await startBackend();
    await exhaustLimit(app, '192.0.2.1');
    expect((await readRoute(app, '192.0.2.2')).statusCode).toBe(429);
  });

  it('admits a minute of 500 sharers and 500 followers behind one address', async () => {
    const backend = await startBackend();
    const statusCodes = new Set();
    for (let sharerIndex = 0; sharerIndex < 500; sharerIndex++) {
      const session = await createApiSession(backend);
      const writes = Array.from({ length: 2 }, () => session.sendPosition({ lat: 1, lon: 1 }));
      const reads = Array.from({ length: 4 }, session.readLatest);
      for (const response of await Promise.all([...writes, ...reads])) statusCodes.add(response.statusCode);
    }
    expect([...statusCodes]).toEqual([200]);
  });
});

describe('logs', () => {
  it('hold no token, share id, coordinate or search text', async () => {
    const backend = await startBackend();
    const session = await createApiSession(backend);
    await session.sendPosition({ lat: 46.5612, lon: 8.3412 });
    const paths = [
      `/s/${session.id}`,
      `/x/${session.id}`,
      `/s/${session.id}%zz`,
      '/places?q=heron',
      '/routes?near=46.5612,8.3412',
    ];
    for (const path of paths) await backend.app.inject(path);
    const log = backend.logLines.join('');
    expect(log).toContain('"route":"/live/:id/position"');
    for (const value of [session.id, session.token, '46.5612', '8.3412', 'heron']) expect(log).not.toContain(value);
  });

  it('omit the message of an unexpected error, as the response does', async () => {
    const places = { findPlaces: ([prefix]) => Promise.reject(new RangeError(`invalid value ${prefix}`)) };
    const { app, logLines } = await startBackend({ repositories: { ...createMemoryRepositories(), places } });
    expect((await app.inject('/places?q=heron')).json()).toEqual({ message: 'internal server error' });
    expect(logLines.join('')).toContain('RangeError');
    expect(logLines.join('')).not.toContain('heron');
  });
});

describe('follower page', () => {
  it('is not indexed, cached or named as a referrer', async () => {
    const { headers } = await (await startBackend()).app.inject('/s/any');
    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('allows only its own scripts', async () => {
    const { headers } = await (await startBackend()).app.inject('/s/any');
    expect(headers['content-security-policy']).toContain("script-src 'self';");
  });

  it('shows the tile attribution as text', async () => {
    const tiles = { urlTemplate: 'https://tiles.example/{z}/{x}/{y}', attribution: 'A & <b>', maxZoom: 17 };
    const { body } = await (await startBackend({ tiles })).app.inject('/s/any');
    expect(body).toContain('A &amp; &lt;b&gt;');
  });
});
