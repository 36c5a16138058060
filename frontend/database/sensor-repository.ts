import type { Sensor } from '@tarnway/core/gatt/profiles';
import { eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { sensors } from './schema/sensors';

export function createSensorRepository({ runQuery }: Database) {
  return {
    /** In pairing order. */
    listSensors: (): Promise<Sensor[]> =>
      runQuery((connection) =>
        connection
          .select()
          .from(sensors)
          .orderBy(sql`rowid`),
      ),
    insertSensor: (sensor: Sensor) =>
      runQuery((connection) => connection.insert(sensors).values(sensor).onConflictDoNothing()),
    updateBatteryLevel: (id: string, lastBattery: number) =>
      runQuery((connection) => connection.update(sensors).set({ lastBattery }).where(eq(sensors.id, id))),
    deleteSensor: (id: string) => runQuery((connection) => connection.delete(sensors).where(eq(sensors.id, id))),
    deleteAllSensors: () => runQuery((connection) => connection.delete(sensors)),
  };
}
