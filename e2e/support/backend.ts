import type { Page } from '@playwright/test';
import { createDevBackend, type DevBackend } from '../../dev/backend/dev-backend';
import { BACKEND_PORT } from '../../dev/ports';
import { createApiSession } from '../../dev/testing/live-api-client';
import { TEST_START_TIME_MS } from '../../dev/testing/test-time';
import { test as baseTest } from './fixtures';

const FOLLOWER_POLL_INTERVAL_MS = 15_000;

export const test = baseTest.extend<{ backend: DevBackend & { url: string }; follower: Page }>({
  /** Replaces the shared dev backend, so that a test can move its clock, which is otherwise stopped. */
  backend: async ({ context }, use) => {
    const backend = await createDevBackend({ getNowMs: () => TEST_START_TIME_MS });
    const url = await backend.app.listen({ host: '127.0.0.1', port: 0 });
    const sharedUrl = `http://localhost:${BACKEND_PORT}`;
    await context.route(`${sharedUrl}/**`, (route) =>
      route.continue({ url: route.request().url().replace(sharedUrl, url) }),
    );
    await use({ ...backend, url });
    backend.app.server.closeAllConnections();
    await backend.app.close();
  },
  /** A second page, whose clock shows a different date than the phone's and can be moved. */
  follower: async ({ browser }, use) => {
    const follower = await browser.newPage({
      viewport: { width: 390, height: 760 },
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await follower.clock.install();
    await use(follower);
    await follower.close();
  },
});

/** Plays the sharer through the HTTP API. */
export async function createSharer(backend: DevBackend, durationS = 4 * 3600) {
  const session = await createApiSession(backend, durationS);
  return { ...session, link: `${backend.app.listeningOrigin}/s/${session.id}` };
}

export async function runNextPoll(follower: Page) {
  const request = follower.waitForRequest(/\/latest$/);
  await follower.clock.fastForward(FOLLOWER_POLL_INTERVAL_MS);
  await (await (await request).response())?.finished();
}

export function getCoordinates(follower: Page) {
  return follower.getByText(/^-?\d+\.\d{5}, -?\d+\.\d{5}$/);
}
