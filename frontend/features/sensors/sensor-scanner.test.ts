import { startTestApp } from '@tarnway/dev/testing/test-app';
import { expect, it } from 'vitest';

async function startScan(adapterState = 'on') {
  const { runtime, standIns } = await startTestApp();
  standIns.bluetoothClient.store.setState({ adapterState });
  await runtime.sensors.scanner.startScan();
  return { ...standIns, scanner: runtime.sensors.scanner };
}

it('identifies the type of each nearby sensor', async () => {
  const { scanner } = await startScan();

  const types = scanner.store.getState().discoveredSensors.map((sensor) => sensor.type);

  expect(types).toEqual(['hr', 'cadenceSpeed', 'cadenceSpeed', 'power']);
});

it.each(['off', 'denied', 'unsupported'])('reports the Bluetooth state %s', async (adapterState) => {
  const { scanner } = await startScan(adapterState);

  expect(scanner.store.getState().bluetoothState).toBe(adapterState);
});

it('starts scanning when Bluetooth is turned on', async () => {
  const { bluetoothClient, clock } = await startScan('off');

  bluetoothClient.store.setState({ adapterState: 'on' });
  await clock.advanceSeconds(1);

  expect(bluetoothClient.usage.isScanning).toBe(true);
});

it('stops scanning after 30 s', async () => {
  const { bluetoothClient, clock } = await startScan();

  await clock.advanceSeconds(30);

  expect(bluetoothClient.usage.isScanning).toBe(false);
});

it('stops scanning in the background', async () => {
  const { appLifecycle, bluetoothClient } = await startScan();

  appLifecycle.store.setState({ isForeground: false });

  await expect.poll(() => bluetoothClient.usage.isScanning).toBe(false);
});
