import { MEASUREMENT_ADDRESSES } from '@tarnway/core/gatt/profiles';
import type {
  Advertisement,
  BluetoothClient,
  BluetoothConnection,
  BluetoothState,
} from '@tarnway/frontend/services/bluetooth-client';
import { SIMULATED_SENSORS, type SimulatedSensor } from './simulated-sensors';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

interface FakeBluetoothState {
  adapterState: Exclude<BluetoothState, 'unknown'>;
  outOfRangeIds: string[];
}

function createAdvertisement({ id, name, type, rssiDbm }: SimulatedSensor): Advertisement {
  return { deviceId: id, name, rssiDbm, serviceUuids: [MEASUREMENT_ADDRESSES[type].serviceUuid] };
}

/** Each connected sensor notifies GATT bytes once per simulated second. */
export function createFakeBluetoothClient({ stateStorage, clock }: StandInContext) {
  const store = createStandInStore<FakeBluetoothState>(stateStorage, 'bluetooth', {
    adapterState: 'on',
    outOfRangeIds: [],
  });
  /** The app's use of the radio. */
  const usage = {
    hasPrompted: false,
    isScanning: false,
    connectedIds: new Set<string>(),
    attemptTimesMs: [] as number[],
  };

  function listReachableSensors(): SimulatedSensor[] {
    const { adapterState, outOfRangeIds } = store.getState();
    return Object.values(SIMULATED_SENSORS).filter(({ id }) => adapterState === 'on' && !outOfRangeIds.includes(id));
  }

  function createConnection(sensor: SimulatedSensor, onDisconnect: () => void): BluetoothConnection {
    let elapsedS = 0;
    const subscriptions = [
      store.subscribe(() => {
        if (!listReachableSensors().includes(sensor)) void closeConnection();
      }),
    ];
    usage.connectedIds.add(sensor.id);

    async function closeConnection(): Promise<void> {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (usage.connectedIds.delete(sensor.id)) onDisconnect();
    }

    return {
      closeConnection,
      subscribeToCharacteristic(_address, listener) {
        subscriptions.push(clock.subscribeToSteps(() => listener(Uint8Array.from(sensor.encodePacket(++elapsedS)))));
      },
      readCharacteristic: async () => (sensor.batteryPercent === null ? null : Uint8Array.of(sensor.batteryPercent)),
    };
  }

  const bluetoothClient: BluetoothClient = {
    async requestPermission() {
      usage.hasPrompted = true;
    },
    async getState() {
      usage.hasPrompted = true;
      return store.getState().adapterState;
    },
    async startScan(_serviceUuids, listener) {
      usage.isScanning = true;
      listReachableSensors().map(createAdvertisement).forEach(listener);
    },
    async stopScan() {
      usage.isScanning = false;
    },
    async connectToDevice(deviceId, { onDisconnect }) {
      usage.hasPrompted = true;
      usage.attemptTimesMs.push(clock.getNowMs());
      const sensor = listReachableSensors().find(({ id }) => id === deviceId);
      if (!sensor) throw new Error(`deviceId ${deviceId} is not reachable`);
      return createConnection(sensor, onDisconnect);
    },
  };

  return { ...bluetoothClient, store, usage };
}
