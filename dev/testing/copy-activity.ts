import type { Runtime } from '@tarnway/frontend/features/runtime';

const DAY_MS = 86_400_000;

/** Copies the first activity in SQL, which is much quicker than an import, to `dayCount` days earlier. */
export function copyActivity(runtime: Runtime, dayCount: number): Promise<void> {
  const offsetMs = dayCount * DAY_MS;
  const expressions: Record<string, string> = {
    key: `key + ${dayCount}`,
    activity_key: `activity_key + ${dayCount}`,
    id: `id || '-${dayCount}'`,
    time_origin_ms: `time_origin_ms - ${offsetMs}`,
    started_at_ms: `started_at_ms - ${offsetMs}`,
    ended_at_ms: `ended_at_ms - ${offsetMs}`,
  };
  return runtime.database.runTransaction(async ({ executeSql }) => {
    for (const tableName of ['activities', 'activity_summaries', 'track_points', 'sensor_samples']) {
      const columnNames = (await executeSql('SELECT name FROM pragma_table_info(?)', [tableName])).map(String);
      const values = columnNames.map((name) => expressions[name] ?? name).join();
      await executeSql(`INSERT INTO ${tableName} SELECT ${values} FROM ${tableName} WHERE ${columnNames[0]} = 1`);
    }
  });
}
