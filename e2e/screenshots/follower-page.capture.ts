import type { Page } from '@playwright/test';
import { toLatLon } from '../../core/geo/coordinate';
import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import { createSharer, runNextPoll, test } from '../support/backend';
import { expect } from '../support/fixtures';
import { captureState } from './capture-state';

const VIEWPORTS = {
  desktop: { width: 1280, height: 760 },
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 760 },
};

async function captureFollower(follower: Page, name: string, title: string | RegExp) {
  await expect(follower.getByRole('heading', { name: title })).toBeVisible();
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    await follower.setViewportSize(viewport);
    await follower.clock.runFor(500);
    await expect(follower.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
    await captureState(follower.locator('body'), `follower-${name}-${sizeName}`);
  }
}

test('follower page while sharing', async ({ backend, follower }) => {
  const sharer = await createSharer(backend);
  await follower.goto(sharer.link);
  await captureFollower(follower, 'waiting', 'Waiting for a position');
  for (const coordinate of MAIN_TRAIL.geometry.slice(0, 90).filter((_coordinate, index) => index % 6 === 0)) {
    backend.clock.advanceSeconds(120);
    await sharer.sendPosition(toLatLon(coordinate));
    await runNextPoll(follower);
  }
  await captureFollower(follower, 'live', /^Updated \d+ s ago/);
  backend.clock.advanceSeconds(25 * 60);
  await runNextPoll(follower);
  await captureFollower(follower, 'stale', 'Updated 25 min ago');
});

test('follower page without updates', async ({ backend, follower }) => {
  const sharer = await createSharer(backend, 3600);
  await sharer.sendPosition(MAIN_TRAIL.start);
  await follower.goto(sharer.link);
  await expect(follower.getByRole('status')).toHaveText('Live');
  await follower.route(/latest$/, (route) => route.abort());
  await runNextPoll(follower);
  await captureFollower(follower, 'connection-lost', 'Connection lost');
  await follower.clock.fastForward(3600_000);
  backend.clock.advanceSeconds(3600);
  await follower.unrouteAll();
  await captureFollower(follower, 'expired', 'Sharing ended');
  await follower.reload();
  await captureFollower(follower, 'ended', 'Sharing ended');
  await follower.goto(`${backend.url}/s/unknown`);
  await captureFollower(follower, 'unknown', 'Link not found');
});
