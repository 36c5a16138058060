// SKELETON
import type { BluetoothClient } from '@tarnway/frontend/services/bluetooth-client';
import type { StandInContext } from './stand-in-context';

export function createFakeBluetoothClient(context: StandInContext) {
  return {} as BluetoothClient;
}
