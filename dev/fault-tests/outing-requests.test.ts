import { expect, it, onTestFinished, vi } from 'vitest';
import { exportArchive } from '../testing/backup';
import { downloadTestPack } from '../testing/pack-test-app';
import { saveActivity, setScreenOn } from '../testing/recording-test-app';
import { toPosition } from '../testing/route-fixtures';
import { startTestApp } from '../testing/test-app';
import { fetchTile } from './fetch-tile';
import { DEVICE_EVENTS, USER_ACTIONS } from './random-sequences/actions';

const TILE_REQUEST_PATTERN = /^GET http:\/\/tiles\.invalid\/tiles\/[\w-]+\/\d+\/\d+\/\d+$/;

it('requests only map tiles during a whole outing with nothing linked or shared', async () => {
  const requests = [];
  function fetchUrl(url, init) {
    requests.push(`${init?.method ?? 'GET'} ${url}`);
    return fetchTile(url);
  }
  vi.stubGlobal('fetch', fetchUrl);
  onTestFinished(() => vi.unstubAllGlobals());
  let app = await startTestApp({ configuration: { backendUrl: 'http://backend.invalid' }, fetchUrl });

  await downloadTestPack(app, { sideTileCount: 3 });
  for (const name of ['importRoute', 'pairSensor', 'startRecording', 'startGuidance']) await USER_ACTIONS[name](app);
  app.standIns.locationProvider.teleportTo(toPosition([0, 0]));
  app.standIns.locationProvider.walkBearing(0);
  setScreenOn(app, false);
  await app.standIns.clock.advanceSeconds(300);
  DEVICE_EVENTS.loseNetwork(app);
  app = await app.restartProcess();
  DEVICE_EVENTS.regainNetwork(app);
  await app.runtime.recording.resumeRecording();
  await app.runtime.guidance.startBacktrack();
  await app.standIns.clock.advanceSeconds(300);
  await app.runtime.activities.exportActivity((await saveActivity(app)).id);
  await exportArchive(app);
  await app.runtime.userData.wipeData();

  expect(requests).toEqual(Array(9).fill(expect.stringMatching(TILE_REQUEST_PATTERN)));
});
