import { fromBase64 } from '@exodus/bytes/base64.js';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, fullUUID, type State } from 'react-native-ble-plx';
import type { BluetoothClient, BluetoothConnection, BluetoothState } from '../services/bluetooth-client';

const ANDROID_12_API_LEVEL = 31;

const STATES: Record<`${State}`, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

/** iOS has none to request: it prompts when the manager is created, and reports denial as a state. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for fine location that does not include coarse location.
  const locationPermissions = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [...locationPermissions, BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : locationPermissions;
}

/** The call rejects if the device is disconnected already, which is the intended result. */
async function cancelConnection(manager: BleManager, deviceId: string): Promise<void> {
  await manager.cancelDeviceConnection(deviceId).catch(() => undefined);
}

function createConnection(manager: BleManager, deviceId: string, onDisconnect: () => void): BluetoothConnection {
  let isOpen = true;
  const subscriptions = [manager.onDeviceDisconnected(deviceId, () => void closeConnection())];

  async function closeConnection(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    await cancelConnection(manager, deviceId);
    onDisconnect();
  }

  return {
    closeConnection,
    subscribeToCharacteristic({ serviceUuid, characteristicUuid }, listener) {
      subscriptions.push(
        manager.monitorCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid, (error, characteristic) => {
          if (error) void closeConnection();
          else if (isOpen && characteristic?.value) void listener(fromBase64(characteristic.value));
        }),
      );
    },
    readCharacteristic: ({ serviceUuid, characteristicUuid }) =>
      manager.readCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid).then(
        ({ value }) => (value ? fromBase64(value) : null),
        () => null,
      ),
  };
}

export function createBlePlxBluetoothClient(): BluetoothClient {
  let lazyManager: BleManager | undefined;

  /** The constructor triggers the iOS permission prompt, so it runs at the first use. */
  function getManager(): BleManager {
    lazyManager ??= new BleManager();
    return lazyManager;
  }

  return {
    async requestPermission() {
      const permissions = getRuntimePermissions();
      if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
    },
    async getState() {
      const state = STATES[await getManager().state()];
      const grants = await Promise.all(
        getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
      );
      return state !== 'unsupported' && grants.includes(false) ? 'denied' : state;
    },
    startScan: (serviceUuids, listener, onError) =>
      getManager().startDeviceScan(serviceUuids, null, (error, device) => {
        if (error || !device) return onError();
        listener({
          deviceId: device.id,
          name: device.localName ?? device.name,
          serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
          rssiDbm: device.rssi,
        });
      }),
    stopScan: () => getManager().stopDeviceScan(),
    async connectToDevice(deviceId, { timeoutMs, onDisconnect }) {
      const manager = getManager();
      try {
        await manager.connectToDevice(deviceId, { timeout: timeoutMs });
        await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      } catch (error) {
        await cancelConnection(manager, deviceId);
        throw error;
      }
      return createConnection(manager, deviceId, onDisconnect);
    },
  };
}
