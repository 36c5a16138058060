import { startTestApp } from '@tarnway/dev/testing/test-app';
import { expect, it } from 'vitest';

it('keeps a changed setting after a restart', async () => {
  const app = await startTestApp();
  await app.runtime.settings.updateSettings({ offRouteM: 80 });

  const { runtime } = await app.restartProcess();

  expect(runtime.settings.store.getState().offRouteM).toBe(80);
});

it('takes the default units from the configuration', async () => {
  const { runtime } = await startTestApp({ configuration: { defaultUnits: 'imperial' } });

  expect(runtime.settings.store.getState().units).toBe('imperial');
});

it.each([{ offRouteM: 19 }, { offRouteM: 501 }, { poiRadiusM: 19 }, { poiRadiusM: 1001 }])(
  'rejects %o',
  async (changes) => {
    const { runtime } = await startTestApp();

    await expect(runtime.settings.updateSettings(changes)).rejects.toThrow(Object.keys(changes)[0]);
  },
);

it('stores both of two concurrent changes', async () => {
  const app = await startTestApp();
  const { updateSettings } = app.runtime.settings;
  await Promise.all([updateSettings({ units: 'imperial' }), updateSettings({ theme: 'dark' })]);

  const { runtime } = await app.restartProcess();

  expect(runtime.settings.store.getState()).toMatchObject({ units: 'imperial', theme: 'dark' });
});

it('does not publish a change that cannot be stored', async () => {
  const { runtime, standIns } = await startTestApp();
  standIns.disk.store.setState({ mode: 'full' });

  await expect(runtime.settings.updateSettings({ theme: 'dark' })).rejects.toThrow();

  expect(runtime.settings.store.getState().theme).toBe('system');
});
