import { decodeBatteryLevel } from '@tarnway/core/gatt/decoders';
import { createPacketReader, type SensorReading } from '@tarnway/core/gatt/packet-reader';
import { BATTERY_ADDRESS, MEASUREMENT_ADDRESSES, type Sensor } from '@tarnway/core/gatt/profiles';
import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import type { BluetoothConnection } from '../../services/bluetooth-client';
import type { FeatureContext } from '../feature-context';

/** Also the timeout of an attempt, so that each native timeout starts the next attempt while JS timers are frozen. */
const RETRY_INTERVAL_MS = 10_000;
const BATTERY_INTERVAL_MS = 10 * 60_000;

export type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'reconnecting';

interface ConnectionListeners {
  onStatusChange(status: ConnectionStatus): void;
  onReading(reading: SensorReading, timeMs: number): Promise<void>;
  onBatteryLevel(percent: number): void;
}

export type SensorConnection = ReturnType<typeof createSensorConnection>;

/** Keeps one sensor connected for as long as it is required. */
export function createSensorConnection(
  { services, settings }: FeatureContext,
  sensor: Sensor,
  listeners: ConnectionListeners,
) {
  const { bluetoothClient, clock } = services;
  let isRequired = false;
  let isAttemptPending = false;
  let connection: BluetoothConnection | null = null;
  let lastAttemptMs = -Infinity;
  let lastBatteryReadMs = -Infinity;

  function handleDisconnect(): void {
    connection = null;
    listeners.onStatusChange(isRequired ? 'reconnecting' : 'disconnected');
    updateConnection();
  }

  function subscribeToMeasurements({ subscribeToCharacteristic }: BluetoothConnection): void {
    const readPacket = createPacketReader(sensor.type, () => settings.store.getState().wheelCircumferenceMm / 1000);
    subscribeToCharacteristic(MEASUREMENT_ADDRESSES[sensor.type], async (bytes) => {
      const timeMs = clock.getNowMs();
      const reading = readPacket(bytes, timeMs);
      if (reading) await listeners.onReading(reading, timeMs);
    });
  }

  async function attemptConnection(): Promise<void> {
    isAttemptPending = true;
    lastAttemptMs = clock.getNowMs();
    // A sensor that is asleep or out of range is normal, so the cause of a failure does not matter.
    connection = await bluetoothClient
      .connectToDevice(sensor.id, { timeoutMs: RETRY_INTERVAL_MS, onDisconnect: handleDisconnect })
      .catch(() => null);
    isAttemptPending = false;
    if (!connection) return handleDisconnect();
    subscribeToMeasurements(connection);
    listeners.onStatusChange('connected');
    lastBatteryReadMs = -Infinity;
    updateConnection();
  }

  async function readBatteryLevel({ readCharacteristic }: BluetoothConnection): Promise<void> {
    lastBatteryReadMs = clock.getNowMs();
    const bytes = await readCharacteristic(BATTERY_ADDRESS);
    const percent = bytes && decodeBatteryLevel(bytes);
    if (percent !== null) listeners.onBatteryLevel(percent);
  }

  /** Takes the next step that is due. Idempotent. */
  function updateConnection(): void {
    if (!isRequired) void connection?.closeConnection();
    else if (connection && hasDurationElapsed(BATTERY_INTERVAL_MS, lastBatteryReadMs, clock.getNowMs()))
      void readBatteryLevel(connection);
    else if (!connection && !isAttemptPending && hasDurationElapsed(RETRY_INTERVAL_MS, lastAttemptMs, clock.getNowMs()))
      void attemptConnection();
  }

  function setRequired(isNowRequired: boolean): void {
    if (isRequired === isNowRequired) return;
    isRequired = isNowRequired;
    lastAttemptMs = -Infinity;
    listeners.onStatusChange(isRequired ? 'connecting' : 'disconnected');
    updateConnection();
  }

  return { setRequired, updateConnection };
}
