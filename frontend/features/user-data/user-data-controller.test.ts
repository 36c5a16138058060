import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import {
  exportArchive,
  listStoredData,
  MAP_SOURCE,
  readUserData,
  restoreArchive,
  startFilledApp,
} from '@tarnway/dev/testing/backup';
import { scaleRunCount } from '@tarnway/dev/testing/run-count';
import { startTestApp } from '@tarnway/dev/testing/test-app';
import { storeActivity } from '@tarnway/dev/testing/stored-activities';
import { generateWalk } from '@tarnway/dev/testing/track-records';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { UserError } from '../errors/user-error';
import { DATA_FILE_NAME } from './backup-format';

function cancelAtPercent({ userData }, minPercent) {
  userData.store.subscribe(
    ({ percent, isCanceling }) => percent >= minPercent && !isCanceling && userData.cancelOperation(),
  );
}

const readDataFile = (bytes) => strFromU8(unzipSync(bytes)[DATA_FILE_NAME]);
const zipDataFile = (text) => zipSync({ [DATA_FILE_NAME]: strToU8(text) }, { level: 1 });

let archive;
let expectedData;

beforeAll(async () => {
  const app = await startFilledApp();
  archive = await exportArchive(app);
  expectedData = await readUserData(app.runtime);
});

describe('export', () => {
  it('has a GPX file with a distinct, safe name for each item', () => {
    expect(Object.keys(unzipSync(archive)).map((path) => path.replace(/2027-06-1\d/, 'DATE'))).toEqual([
      DATA_FILE_NAME,
      'activities/DATE Ridge walk.gpx',
      'activities/DATE ridge walk (2).gpx',
      'routes/Loop.gpx',
      'waypoints.gpx',
    ]);
  });

  it('has every point in the GPX file of an activity', async () => {
    expect((await readTrackFile(Object.values(unzipSync(archive))[1])).lines[0].points).toHaveLength(2000);
  });

  it.each([
    'https://tiles.example/{z}/{x}/{y}.png?apikey=k3y',
    'https://tiles.example/k3y0123456789abcdef0123/{z}/{x}/{y}.png',
  ])('leaves out the map source %s, and reports it', async (urlTemplate) => {
    const app = await startTestApp();
    await app.runtime.mapSources.addCustomSource({ ...MAP_SOURCE, urlTemplate });
    expect(readDataFile(await exportArchive(app))).not.toContain('k3y');
    expect(app.runtime.toasts.store.getState().toast.message).toContain('left out');
  });

  it('leaves no file after a cancellation', async () => {
    const { runtime, fileStorage } = await startFilledApp();
    cancelAtPercent(runtime, 50);
    await runtime.userData.exportData();
    expect([fileStorage.sharedFiles, fileStorage.listAllPaths()]).toEqual([[], []]);
  });

  it('fails instead of writing part of an activity that is trimmed meanwhile', async () => {
    const { runtime, standIns } = await startFilledApp();
    const [, { id }] = await runtime.activities.listActivities();
    vi.spyOn(standIns.clock, 'yieldToEventLoop').mockImplementationOnce(() =>
      runtime.activities.trimActivity(id, { startS: 0, endS: 10 }),
    );
    await expect(runtime.userData.exportData()).rejects.toThrow('changed during the export');
  });
});

describe('restore', () => {
  it('restores all data on another phone', async () => {
    const app = await startTestApp();
    expect(await restoreArchive(app, archive)).toEqual({ activityCount: 2, routeCount: 1, waypointCount: 2 });
    expect(await readUserData(app.runtime)).toEqual(expectedData);
  });

  it('adds nothing the second time', async () => {
    const app = await startTestApp();
    await restoreArchive(app, archive);
    expect(await restoreArchive(app, archive)).toEqual({ activityCount: 0, routeCount: 0, waypointCount: 0 });
    expect(await readUserData(app.runtime)).toEqual(expectedData);
  });

  it('restores an activity whose deletion is pending', async () => {
    const app = await startTestApp();
    await restoreArchive(app, archive);
    await app.runtime.activities.deleteActivity(expectedData.activities[0].id);
    await restoreArchive(app, archive);
    await app.runtime.toasts.expireToast();
    expect(await readUserData(app.runtime)).toEqual(expectedData);
  });

  it('reads an archive that was zipped again, uncompressed and with a top directory', async () => {
    const rezipped = zipSync({ backup: unzipSync(archive) }, { level: 0 });
    expect(await restoreArchive(await startTestApp(), rezipped)).toMatchObject({ activityCount: 2 });
  });

  it('grants no subscription', async () => {
    const app = await startTestApp();
    await restoreArchive(
      app,
      zipDataFile(readDataFile(archive).replace('"units"', '"subscriptionActive":true,"units"')),
    );
    expect(app.runtime.settings.store.getState().subscriptionActive).toBe(false);
  });

  it('changes nothing after a cancellation', async () => {
    const app = await startTestApp();
    cancelAtPercent(app.runtime, 50);
    expect(await restoreArchive(app, archive)).toBeNull();
    expect(await listStoredData(app)).toEqual([]);
  });

  it('changes nothing if the process dies', async () => {
    const app = await startTestApp();
    const restartedApp = new Promise((resolve) =>
      app.runtime.userData.store.subscribe(({ percent }) => percent === 100 && resolve(app.restartProcess())),
    );
    void restoreArchive(app, archive);
    expect(await listStoredData(await restartedApp)).toEqual([]);
  });

  const editDataFile = (pattern, replacement) => () => zipDataFile(readDataFile(archive).replace(pattern, replacement));

  function changeStoredName() {
    const bytes = Buffer.from(zipSync(unzipSync(archive), { level: 0 }));
    bytes.write('B', bytes.indexOf('Ridge walk'));
    return bytes;
  }

  function understateSize() {
    const bytes = Buffer.from(zipDataFile(readDataFile(archive)));
    bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }

  it.each([
    ['an empty file', () => new Uint8Array(), 'isn’t a Tarnway backup'],
    ['another zip file', () => zipSync({ 'a.gpx': strToU8('<gpx/>') }), 'isn’t a Tarnway backup'],
    ['a truncated archive', () => archive.slice(0, -100), 'damaged'],
    ['a changed letter that only the checksum shows', changeStoredName, 'damaged'],
    ['a data file without its end line', editDataFile('{"kind":"end"}\n', ''), 'damaged'],
    ['a latitude above 90', editDataFile('[8.4,46.6]', '[8.4,96.6]'), 'damaged'],
    ['a segment beyond the route', editDataFile('"segmentStartIndexes":[0]', '"segmentStartIndexes":[0,2]'), 'damaged'],
    ['a waypoint of an unknown route', editDataFile('"routeId":null', '"routeId":"x"'), 'damaged'],
    ['a deeply nested line', editDataFile('{"kind":"end"}', '['.repeat(500_000) + ']'.repeat(500_000)), 'damaged'],
    ['a line of 3 million characters', editDataFile('{"kind":"end"}', `{"kind":"end"${' '.repeat(3e6)}}`), 'damaged'],
    ['a newer version', editDataFile('"version":1', '"version":2'), 'newer version'],
    ['an entry that inflates 1,000 times', () => zipDataFile(' '.repeat(40e6)), 'larger than'],
    ['an entry that is larger than it declares', understateSize, 'damaged'],
  ])('refuses %s and changes nothing', { timeout: 60_000 }, async (_, createArchive, expectedMessage) => {
    const app = await startTestApp();
    await expect(restoreArchive(app, createArchive())).rejects.toThrow(expectedMessage);
    expect(await listStoredData(app)).toEqual([]);
  });

  it('restores all or nothing after a change to any byte', async () => {
    const app = await startTestApp();
    await storeActivity(app.runtime, { name: 'Walk', type: 'hike', points: generateWalk(5) });
    const expected = await readUserData(app.runtime);
    const original = zipDataFile(readDataFile(await exportArchive(app)));
    const property = fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        await app.runtime.userData.wipeData();
        const result = await restoreArchive(app, original.with(index, original[index] ^ mask)).catch((error) => error);
        if (result instanceof UserError) expect(await listStoredData(app)).toEqual([]);
        else expect(await readUserData(app.runtime)).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: scaleRunCount(200) });
  });
});
