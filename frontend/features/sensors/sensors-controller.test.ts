import { SIMULATED_SENSORS } from '@tarnway/dev/stand-ins/simulated-sensors';
import { startTestApp } from '@tarnway/dev/testing/test-app';
import { expect, it } from 'vitest';

const { strap, hub, pedals } = SIMULATED_SENSORS;

async function connectSensors(...simulatedSensors) {
  const app = await startTestApp();
  const { sensors } = app.runtime;
  for (const sensor of simulatedSensors) await sensors.pairSensor(sensor);
  const releaseConnections = sensors.acquireConnections();
  await app.standIns.clock.advanceSeconds(5);
  return { ...app, ...app.standIns, sensors, releaseConnections, getValues: () => sensors.store.getState().values };
}

it('shows no Bluetooth prompt while no sensor is paired', async () => {
  const { bluetoothClient } = await connectSensors();

  expect(bluetoothClient.usage.hasPrompted).toBe(false);
});

it('does not connect a paired sensor at start-up', async () => {
  const { standIns } = await (await connectSensors(strap)).restartProcess();

  await standIns.clock.advanceSeconds(15);

  expect(standIns.bluetoothClient.usage.attemptTimesMs).toEqual([]);
});

it('merges the values of three sensors', async () => {
  const { getValues } = await connectSensors(strap, hub, pedals);

  expect(Object.values(getValues()).map((value) => value > 0)).toEqual([true, true, true, true]);
});

it('scales the speed with wheelCircumferenceMm', async () => {
  const { runtime, clock, getValues } = await connectSensors(hub);
  const initialSpeedMps = getValues().speedSensor;

  await runtime.settings.updateSettings({ wheelCircumferenceMm: 1052 });
  await clock.advanceSeconds(1);

  expect(getValues().speedSensor / initialSpeedMps).toBeCloseTo(0.5, 2);
});

it('keeps the battery level after a restart', async () => {
  const { runtime } = await (await connectSensors(strap)).restartProcess();

  expect(runtime.sensors.store.getState().pairedSensors).toMatchObject([{ id: strap.id, lastBattery: 86 }]);
});

it('reports null for a lost sensor only', async () => {
  const { bluetoothClient, getValues } = await connectSensors(strap, hub);

  bluetoothClient.store.setState({ outOfRangeIds: [hub.id] });

  expect(getValues()).toMatchObject({ speedSensor: null, hr: expect.any(Number) });
});

it('retries a lost sensor every 10 s', async () => {
  const { bluetoothClient, clock } = await connectSensors(hub);

  bluetoothClient.store.setState({ outOfRangeIds: [hub.id] });
  await clock.advanceSeconds(30);

  const [firstAttemptMs, ...retryTimesMs] = bluetoothClient.usage.attemptTimesMs;
  expect(retryTimesMs.map((timeMs) => timeMs - firstAttemptMs)).toEqual([10_000, 20_000, 30_000]);
});

it('reconnects with frozen timers, driven by the packets of another sensor', async () => {
  const { appLifecycle, bluetoothClient, clock, getValues } = await connectSensors(strap, hub);
  appLifecycle.store.setState({ isForeground: false });

  bluetoothClient.store.setState({ outOfRangeIds: [hub.id] });
  bluetoothClient.store.setState({ outOfRangeIds: [] });
  await clock.advanceSeconds(13);

  expect(getValues().speedSensor).toBeGreaterThan(0);
});

it('stays connected until the last demand is released', async () => {
  const { bluetoothClient, sensors } = await connectSensors(strap);

  sensors.acquireConnections()();

  expect([...bluetoothClient.usage.connectedIds]).toEqual([strap.id]);
});

it('disconnects when the last demand is released', async () => {
  const { bluetoothClient, releaseConnections } = await connectSensors(strap);

  releaseConnections();

  expect(bluetoothClient.usage.connectedIds.size).toBe(0);
});

it('closes a connection that completes after its demand was released', async () => {
  const { runtime, standIns } = await startTestApp();
  await runtime.sensors.pairSensor(strap);

  runtime.sensors.acquireConnections()();
  await standIns.clock.advanceSeconds(1);

  expect(standIns.bluetoothClient.usage.connectedIds.size).toBe(0);
});

it('disconnects a forgotten sensor', async () => {
  const { bluetoothClient, sensors } = await connectSensors(strap, hub);

  await sensors.forgetSensor(strap.id);

  expect([...bluetoothClient.usage.connectedIds]).toEqual([hub.id]);
});
