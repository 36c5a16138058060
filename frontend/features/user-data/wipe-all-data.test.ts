import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportArchive, listStoredData, restoreArchive, startFilledApp } from '@tarnway/dev/testing/backup';
import { createFileSqlDriver } from '@tarnway/dev/testing/file-sql-driver';
import { startTestApp } from '@tarnway/dev/testing/test-app';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

describe('wipe', () => {
  it('leaves a fresh install, without cached exports', async () => {
    const app = await startFilledApp();
    await exportArchive(app);
    await app.runtime.userData.wipeData();
    expect(await listStoredData(await app.restartProcess())).toEqual([]);
    expect(app.fileStorage.listAllPaths()).toEqual([]);
  });

  it('ends a recording', async () => {
    const app = await startTestApp();
    await app.runtime.recording.startRecording();
    await app.standIns.clock.advanceSeconds(5);
    await app.runtime.userData.wipeData();
    await app.standIns.clock.advanceSeconds(5);
    expect(await listStoredData(app)).toEqual([]);
  });

  it('ends a running restore first', async () => {
    const app = await startTestApp();
    const isHalfway = new Promise((resolve) =>
      app.runtime.userData.store.subscribe(({ percent }) => percent > 30 && resolve(true)),
    );
    const restore = restoreArchive(app, await exportArchive(await startFilledApp()));
    await isHalfway;
    await Promise.all([app.runtime.userData.wipeData(), restore]);
    expect(await listStoredData(app)).toEqual([]);
  });

  it('deletes the rest and reports the failure if one feature fails', async () => {
    const app = await startFilledApp();
    vi.spyOn(app.runtime.sensors, 'wipeData').mockRejectedValue(new Error('disconnect failed'));
    await expect(app.runtime.userData.wipeData()).rejects.toThrow('disconnect failed');
    expect(await listStoredData(app)).toEqual([]);
  });

  it('leaves no deleted text in the database files', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'tarnway-wipe-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const hasUserText = () =>
      readdirSync(directory).some((name) =>
        /Ridge walk|Hidden spring/.test(readFileSync(join(directory, name), 'latin1')),
      );
    const app = await startFilledApp({ services: { sqlDriver: createFileSqlDriver(join(directory, 'tarnway.db')) } });
    expect(hasUserText()).toBe(true);
    await app.runtime.userData.wipeData();
    expect(hasUserText()).toBe(false);
  });
});
