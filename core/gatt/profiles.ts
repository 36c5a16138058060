/** In order of precedence for a device that advertises several services. */
export const SENSOR_TYPES = ['power', 'hr', 'cadenceSpeed'] as const;
export type SensorType = (typeof SENSOR_TYPES)[number];

export interface Sensor {
  id: string;
  type: SensorType;
  name: string;
  /** Percent. Null if the sensor has no battery service. */
  lastBattery: number | null;
}

/** UUIDs are in lowercase 128-bit form. */
export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

function expandUuid(assignedNumber: string): string {
  return `0000${assignedNumber}-0000-1000-8000-00805f9b34fb`;
}

export const MEASUREMENT_ADDRESSES: Record<SensorType, CharacteristicAddress> = {
  hr: { serviceUuid: expandUuid('180d'), characteristicUuid: expandUuid('2a37') },
  cadenceSpeed: { serviceUuid: expandUuid('1816'), characteristicUuid: expandUuid('2a5b') },
  power: { serviceUuid: expandUuid('1818'), characteristicUuid: expandUuid('2a63') },
};

export const BATTERY_ADDRESS: CharacteristicAddress = {
  serviceUuid: expandUuid('180f'),
  characteristicUuid: expandUuid('2a19'),
};

export function findSensorType(advertisedServiceUuids: readonly string[]): SensorType | undefined {
  return SENSOR_TYPES.find((type) => advertisedServiceUuids.includes(MEASUREMENT_ADDRESSES[type].serviceUuid));
}
