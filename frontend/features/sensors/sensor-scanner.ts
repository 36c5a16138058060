import { findSensorType, MEASUREMENT_ADDRESSES, type Sensor } from '@tarnway/core/gatt/profiles';
import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Advertisement, BluetoothState } from '../../services/bluetooth-client';
import type { FeatureContext } from '../feature-context';

const SCAN_DURATION_MS = 30_000;
const SERVICE_UUIDS = Object.values(MEASUREMENT_ADDRESSES).map((address) => address.serviceUuid);

export interface DiscoveredSensor extends Omit<Sensor, 'lastBattery'> {
  rssiDbm: number | null;
}

interface ScanState {
  /** `scanning` includes the wait for Bluetooth to become usable. */
  phase: 'idle' | 'scanning' | 'finished' | 'failed';
  bluetoothState: BluetoothState;
  discoveredSensors: DiscoveredSensor[];
}

export function createSensorScanner({ services: { bluetoothClient, clock }, deviceStore, scheduler }: FeatureContext) {
  const store = createStore<ScanState>(() => ({ phase: 'idle', bluetoothState: 'unknown', discoveredSensors: [] }));
  const enqueueUpdate = pLimit(1);
  /** Null while the native scan is not running. */
  let scanStartMs: number | null = null;

  function addAdvertisement({ deviceId, name, serviceUuids, rssiDbm }: Advertisement): void {
    const type = findSensorType(serviceUuids);
    const { discoveredSensors } = store.getState();
    if (!type || discoveredSensors.some((sensor) => sensor.id === deviceId)) return;
    const sensor = { id: deviceId, type, name: name?.trim() || t('sensors.unnamed'), rssiDbm };
    store.setState({ discoveredSensors: [...discoveredSensors, sensor] });
  }

  function reportFailure(): void {
    store.setState({ phase: 'failed' });
  }

  async function syncNativeScan(): Promise<void> {
    if (store.getState().phase !== 'idle') store.setState({ bluetoothState: await bluetoothClient.getState() });
    const hasTimedOut = scanStartMs !== null && hasDurationElapsed(SCAN_DURATION_MS, scanStartMs, clock.getNowMs());
    if (hasTimedOut && store.getState().phase === 'scanning') store.setState({ phase: 'finished' });

    const { phase, bluetoothState } = store.getState();
    const shouldScan = phase === 'scanning' && bluetoothState === 'on' && deviceStore.getState().isForeground;
    if (shouldScan && scanStartMs === null) {
      scanStartMs = clock.getNowMs();
      await bluetoothClient.startScan(SERVICE_UUIDS, addAdvertisement, reportFailure);
    } else if (!shouldScan && scanStartMs !== null) {
      scanStartMs = null;
      await bluetoothClient.stopScan();
    }
  }

  function updateScan(): Promise<void> {
    return enqueueUpdate(syncNativeScan).catch(reportFailure);
  }

  /** Asks for the permission, then scans for 30 s from the moment that Bluetooth is usable. */
  async function startScan(): Promise<void> {
    store.setState({ phase: 'scanning', discoveredSensors: [] });
    await enqueueUpdate(bluetoothClient.requestPermission);
    await updateScan();
  }

  /** Keeps the results. */
  function stopScan(): Promise<void> {
    store.setState({ phase: 'finished' });
    return updateScan();
  }

  /** Discards the results, and stops observing the Bluetooth state. */
  function resetScan(): Promise<void> {
    store.setState(store.getInitialState());
    return updateScan();
  }

  scheduler.addTask(async function continueScan() {
    if (store.getState().phase !== 'idle') await updateScan();
  });

  return { store, startScan, stopScan, resetScan };
}
