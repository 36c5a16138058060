import type { Sensor } from '@tarnway/core/gatt/profiles';
import { createReadingAggregator } from '@tarnway/core/gatt/reading-aggregator';
import { NO_SENSOR_VALUES, type SensorValues } from '@tarnway/core/track/types';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createSensorRepository } from '../../database/sensor-repository';
import type { Unsubscribe } from '../../services/subscription';
import type { FeatureContext } from '../feature-context';
import { createSensorConnection, type ConnectionStatus, type SensorConnection } from './sensor-connection';
import { createSensorScanner } from './sensor-scanner';

export interface SensorsState {
  pairedSensors: Sensor[];
  statusBySensorId: Record<string, ConnectionStatus>;
  /** The merged current values of all sensors. */
  values: SensorValues;
}

/** Receives the merged values after each packet of any sensor, with the screen off too. */
type ReadingListener = (values: SensorValues, timeMs: number) => void | Promise<void>;

export type SensorsController = Awaited<ReturnType<typeof createSensorsController>>;

export async function createSensorsController(context: FeatureContext) {
  const { database, scheduler, services } = context;
  const repository = createSensorRepository(database);
  const store = createStore<SensorsState>(() => ({
    pairedSensors: [],
    statusBySensorId: {},
    values: NO_SENSOR_VALUES,
  }));
  const scanner = createSensorScanner(context);
  const aggregator = createReadingAggregator();
  const connections = new Map<string, SensorConnection>();
  const readingListeners = new Set<ReadingListener>();
  const demands = new Set<symbol>();

  /** A value is null if no sensor supplies it, or if its sensor is lost or stale at `nowMs`. */
  function getSensorValues(nowMs: number, sensorIds = [...connections.keys()]): SensorValues {
    return aggregator.getValues(sensorIds, nowMs);
  }

  function publishValues(): void {
    const values = getSensorValues(services.clock.getNowMs());
    if (!shallow(values, store.getState().values)) store.setState({ values });
  }

  async function saveBatteryLevel(sensorId: string, percent: number): Promise<void> {
    await repository.updateBatteryLevel(sensorId, percent);
    await loadPairedSensors();
  }

  function createConnection(sensor: Sensor): SensorConnection {
    return createSensorConnection(context, sensor, {
      onStatusChange(status) {
        store.setState(({ statusBySensorId }) => ({ statusBySensorId: { ...statusBySensorId, [sensor.id]: status } }));
        if (status !== 'connected') aggregator.removeSensor(sensor.id);
        publishValues();
      },
      async onReading(reading, timeMs) {
        aggregator.addReading(sensor.id, reading, timeMs);
        publishValues();
        await Promise.all([...readingListeners].map((listener) => listener(store.getState().values, timeMs)));
        // Indoors with the screen off, packets are the only events that reach the app.
        await scheduler.runScheduledTasks();
      },
      onBatteryLevel(percent) {
        saveBatteryLevel(sensor.id, percent).catch((error) => console.warn('saveBatteryLevel failed', error));
      },
    });
  }

  function syncConnections(): void {
    const { pairedSensors } = store.getState();
    for (const sensor of pairedSensors) {
      if (!connections.has(sensor.id)) connections.set(sensor.id, createConnection(sensor));
    }
    for (const [sensorId, connection] of connections) {
      connection.setRequired(demands.size > 0 && pairedSensors.some((sensor) => sensor.id === sensorId));
    }
  }

  async function loadPairedSensors(): Promise<void> {
    store.setState({ pairedSensors: await repository.listSensors() });
    syncConnections();
  }

  /** Keeps all paired sensors connected until every caller has called the returned function. */
  function acquireConnections(): Unsubscribe {
    const demand = Symbol();
    demands.add(demand);
    syncConnections();
    return () => {
      demands.delete(demand);
      syncConnections();
    };
  }

  function subscribeToReadings(listener: ReadingListener): Unsubscribe {
    readingListeners.add(listener);
    return () => void readingListeners.delete(listener);
  }

  async function pairSensor({ id, type, name }: Omit<Sensor, 'lastBattery'>): Promise<void> {
    await repository.insertSensor({ id, type, name, lastBattery: null });
    await loadPairedSensors();
  }

  async function forgetSensor(sensorId: string): Promise<void> {
    await repository.deleteSensor(sensorId);
    await loadPairedSensors();
  }

  async function wipeData(): Promise<void> {
    await scanner.resetScan();
    await repository.deleteAllSensors();
    await loadPairedSensors();
  }

  await loadPairedSensors().catch(context.toasts.showError);
  scheduler.addTask(function updateSensors() {
    connections.forEach((connection) => connection.updateConnection());
    publishValues();
  });

  return {
    store,
    scanner,
    getSensorValues,
    subscribeToReadings,
    acquireConnections,
    pairSensor,
    forgetSensor,
    wipeData,
  };
}
