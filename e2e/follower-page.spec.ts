import { createSharer, getCoordinates, runNextPoll, test } from './support/backend';
import { expect } from './support/fixtures';

const START = { lat: 46.56, lon: 8.34 };
const START_TEXT = '46.56000, 8.34000';

test('waits for the first position, then shows it with the planned end time', async ({ backend, follower }) => {
  const sharer = await createSharer(backend);
  await follower.goto(sharer.link);
  await expect(follower.getByRole('heading', { name: 'Waiting for a position' })).toBeVisible();
  await sharer.sendPosition(START);
  await runNextPoll(follower);
  await expect(getCoordinates(follower)).toHaveText(START_TEXT);
  await expect(follower.getByRole('status')).toHaveText('Live');
  await expect(follower.getByText(/^Link expires at 12:00, in (3 h 59 min|4 h)$/)).toBeVisible();
});

test('copies the coordinates', async ({ backend, follower }) => {
  const sharer = await createSharer(backend);
  await sharer.sendPosition(START);
  await follower.goto(sharer.link);
  await follower.getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => follower.evaluate(() => navigator.clipboard.readText())).toBe(START_TEXT);
});

test('sends no referrer, and loads nothing but tiles from other origins', async ({ backend, follower }) => {
  const requests = [];
  follower.on('request', (request) => requests.push(request));
  const sharer = await createSharer(backend);
  await sharer.sendPosition(START);
  await follower.goto(sharer.link);
  await expect(follower.locator('.leaflet-tile-loaded').first()).toBeVisible();
  const externalRequests = requests.filter((request) => !request.url().startsWith(backend.url));
  expect(externalRequests.length).toBeGreaterThan(0);
  for (const request of externalRequests) {
    expect(request.url()).toContain('/tiles/');
    expect(await request.headerValue('referer')).toBeFalsy();
  }
});

test('explains a truncated link', async ({ backend, follower }) => {
  await follower.goto((await createSharer(backend)).link.slice(0, -4));
  await expect(follower.getByRole('heading', { name: 'Link not found' })).toBeVisible();
});

test.describe('with a position on the open page', () => {
  let sharer;

  test.beforeEach(async ({ backend, follower }) => {
    sharer = await createSharer(backend, 3600);
    await sharer.sendPosition(START);
    await follower.goto(sharer.link);
    await expect(getCoordinates(follower)).toHaveText(START_TEXT);
  });

  test('draws the trail since the page opened', async ({ follower }) => {
    await sharer.sendPosition({ lat: 46.562, lon: 8.342 });
    await runNextPoll(follower);
    await expect(follower.locator('path.trail')).toHaveAttribute('d', /^M[\d ]+L[\d ]+$/);
  });

  test('keeps the marker in view when a new position and a resize coincide', async ({ follower }) => {
    await sharer.sendPosition({ lat: 46.562, lon: 8.342 });
    await follower.setViewportSize({ width: 1280, height: 760 });
    await runNextPoll(follower);
    await follower.setViewportSize({ width: 390, height: 760 });
    await follower.clock.runFor(1000);
    await expect(follower.locator('.position-marker')).toBeInViewport();
  });

  test('shows a gray marker and its age after 120 s without an update', async ({ backend, follower }) => {
    backend.clock.advanceSeconds(120);
    await runNextPoll(follower);
    await expect(follower.getByRole('heading', { name: 'Updated 2 min ago' })).toBeVisible();
    await expect(follower.locator('.position-marker')).toHaveCSS('background-color', 'rgb(138, 138, 138)');
    await expect(follower.getByRole('alert')).toContainText('no signal is normal outdoors');
  });

  test('keeps the position while the connection is lost, and recovers', async ({ follower }) => {
    await follower.context().setOffline(true);
    await runNextPoll(follower);
    await expect(follower.getByRole('heading', { name: 'Connection lost' })).toBeVisible();
    await expect(getCoordinates(follower)).toHaveText(START_TEXT);
    await follower.context().setOffline(false);
    await expect(follower.getByRole('status')).toHaveText('Live');
  });

  test('keeps the last position when the link expires', async ({ backend, follower }) => {
    backend.clock.advanceSeconds(3600);
    await follower.clock.fastForward(3600_000);
    await expect(follower.getByRole('heading', { name: 'Sharing ended' })).toBeVisible();
    await expect(getCoordinates(follower)).toHaveText(START_TEXT);
  });

  test('removes the position when the sharer stops', async ({ follower }) => {
    await sharer.stopSharing();
    await runNextPoll(follower);
    await expect(follower.getByRole('heading', { name: 'Sharing ended' })).toBeVisible();
    await expect(getCoordinates(follower)).toHaveCount(0);
  });
});
