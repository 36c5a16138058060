// SKELETON
import type { BluetoothClient } from '../services/bluetooth-client';

export function createBlePlxBluetoothClient(): BluetoothClient {
  return {} as BluetoothClient;
}
