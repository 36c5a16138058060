import type { CharacteristicAddress } from '@tarnway/core/gatt/profiles';

/** `unknown` lasts while the adapter starts or the iOS permission prompt is open. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  serviceUuids: string[];
  rssiDbm: number | null;
}

export interface BluetoothConnection {
  /** A failed subscription ends the connection. */
  subscribeToCharacteristic(
    address: CharacteristicAddress,
    listener: (bytes: Uint8Array) => void | Promise<void>,
  ): void;
  /** Resolves to null if the device lacks the characteristic or the read fails. */
  readCharacteristic(address: CharacteristicAddress): Promise<Uint8Array | null>;
  /** Calls `onDisconnect`. Never rejects. */
  closeConnection(): Promise<void>;
}

/** No method may be called before the user needs Bluetooth: the first call can show the system's prompt. */
export interface BluetoothClient {
  requestPermission(): Promise<void>;
  getState(): Promise<BluetoothState>;
  /** `onError` reports a scan that the system has ended. */
  startScan(
    serviceUuids: string[],
    listener: (advertisement: Advertisement) => void,
    onError: () => void,
  ): Promise<void>;
  stopScan(): Promise<void>;
  /**
   * `timeoutMs` is enforced natively, so it also holds while JS timers are frozen.
   * `onDisconnect` is called once, and only for an established connection. Keep one attempt in flight per device.
   */
  connectToDevice(deviceId: string, options: { timeoutMs: number; onDisconnect(): void }): Promise<BluetoothConnection>;
}
