// SKELETON
export type BluetoothClient = object;
