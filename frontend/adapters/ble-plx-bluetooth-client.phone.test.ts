import { BATTERY_ADDRESS, MEASUREMENT_ADDRESSES } from '@tarnway/core/gatt/profiles';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBlePlxBluetoothClient } from './ble-plx-bluetooth-client';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  fullUUID: jest.requireActual('react-native-ble-plx/src/Utils').fullUUID,
}));

const flushPromises = () => new Promise(setImmediate);
let manager;

beforeEach(() => {
  jest.restoreAllMocks();
  manager = {
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async () => {}),
    cancelDeviceConnection: jest.fn(async () => {}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {}),
    onDeviceDisconnected: jest.fn(() => ({ remove() {} })),
    // The library calls a removed monitor once more, with a cancellation error.
    monitorCharacteristicForDevice: jest.fn((_id, _service, _characteristic, listener) => ({
      remove: () => listener(new Error('Operation was cancelled'), null),
    })),
    readCharacteristicForDevice: jest.fn(),
  };
  BleManager.mockReset().mockImplementation(() => manager);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

async function connectToStrap() {
  const onDisconnect = jest.fn();
  const listener = jest.fn();
  const connection = await createBlePlxBluetoothClient().connectToDevice('strap', { timeoutMs: 10_000, onDisconnect });
  connection.subscribeToCharacteristic(MEASUREMENT_ADDRESSES.hr, listener);
  return { connection, onDisconnect, listener, notifyMonitor: manager.monitorCharacteristicForDevice.mock.calls[0][3] };
}

it('creates no manager before the first use', () => {
  createBlePlxBluetoothClient();

  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  [30, ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']],
  [31, ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('requests the permissions of API level %i on Android only', async (apiLevel, androidNames) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await createBlePlxBluetoothClient().requestPermission();

  expect(PermissionsAndroid.requestMultiple.mock.calls.flat(2)).toEqual(
    Platform.select({ android: androidNames.map((name) => `android.permission.${name}`), ios: [] }),
  );
});

it('reports a denied permission', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);
  manager.state.mockResolvedValue(Platform.select({ android: 'PoweredOn', ios: 'Unauthorized' }));

  expect(await createBlePlxBluetoothClient().getState()).toBe('denied');
});

it('expands an advertised 16-bit service UUID', async () => {
  const listener = jest.fn();
  await createBlePlxBluetoothClient().startScan([], listener, jest.fn());

  manager.startDeviceScan.mock.calls[0][2](null, { id: 'strap', name: 'H10', serviceUUIDs: ['180D'], rssi: -60 });

  expect(listener.mock.calls[0][0].serviceUuids).toEqual([MEASUREMENT_ADDRESSES.hr.serviceUuid]);
});

it('passes timeoutMs to the native connection attempt', async () => {
  await connectToStrap();

  expect(manager.connectToDevice).toHaveBeenCalledWith('strap', { timeout: 10_000 });
});

it('decodes a base64 notification', async () => {
  const { listener, notifyMonitor } = await connectToStrap();

  notifyMonitor(null, { value: 'AI4=' });

  expect([...listener.mock.calls[0][0]]).toEqual([0, 142]);
});

it('reports a disconnection once', async () => {
  const { onDisconnect } = await connectToStrap();

  manager.onDeviceDisconnected.mock.calls[0][1](null, { id: 'strap' });
  await flushPromises();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('ends the connection when its subscription fails', async () => {
  const { notifyMonitor } = await connectToStrap();

  notifyMonitor(new Error('Characteristic not found'), null);

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('strap');
});

it('ends the connection when service discovery fails', async () => {
  manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error('discovery failed'));

  await expect(connectToStrap()).rejects.toThrow('discovery failed');

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('strap');
});

it('reads a missing battery service as null', async () => {
  manager.readCharacteristicForDevice.mockRejectedValue(new Error('Service not found'));
  const { connection } = await connectToStrap();

  expect(await connection.readCharacteristic(BATTERY_ADDRESS)).toBeNull();
});
