/** Bulk statements on the two tables of integer rows, for which the query builder is too slow. */
import type { PointRow, SampleRow } from '@tarnway/core/track/encoding';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { Connection, Database } from './database';
import { sensorSamples, trackPoints } from './schema/activities';

/** Small enough that processing one page does not delay a frame or a fix for long. */
export const PAGE_ROW_COUNT = 500;

const KEY_COLUMN_COUNT = 2;

function createRowTable<Row>(table: typeof trackPoints | typeof sensorSamples) {
  const tableName = getTableName(table);
  const columnNames = Object.values(getTableColumns(table))
    .slice(KEY_COLUMN_COUNT)
    .map((column) => column.name);
  // Rows cross to native code as one JSON text, which costs less than one call for each value.
  const insertSql = `INSERT INTO ${tableName} (activity_key, seq, ${columnNames.join()})
    SELECT ?, ? + key, ${columnNames.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`;
  const selectSql = `SELECT max(seq), json_group_array(json_array(${columnNames.join()}) ORDER BY seq)
    FROM (SELECT * FROM ${tableName} WHERE activity_key = ? AND seq > ? ORDER BY seq LIMIT ${PAGE_ROW_COUNT})`;

  async function insertRows(connection: Connection, activityKey: number, firstSeq: number, rows: readonly Row[]) {
    if (rows.length > 0) await connection.executeSql(insertSql, [activityKey, firstSeq, JSON.stringify(rows)]);
  }

  async function* readPages(database: Database, activityKey: number, firstSeq = 0): AsyncGenerator<Row[]> {
    let lastSeq = firstSeq - 1;
    for (;;) {
      const [result] = await database.runQuery(({ executeSql }) => executeSql(selectSql, [activityKey, lastSeq]));
      const rows = JSON.parse(String(result?.[1])) as Row[];
      if (rows.length > 0) yield rows;
      if (rows.length < PAGE_ROW_COUNT) return;
      lastSeq = Number(result?.[0]);
    }
  }

  /** Deletes the first or last `rowCount` rows. It relies on the `seq` values of an activity being consecutive. */
  async function deleteRows(connection: Connection, activityKey: number, side: 'first' | 'last', rowCount: number) {
    const source = `FROM ${tableName} WHERE activity_key = ?`;
    const condition = side === 'first' ? `< (SELECT min(seq) ${source}) + ?` : `> (SELECT max(seq) ${source}) - ?`;
    await connection.executeSql(`DELETE ${source} AND seq ${condition}`, [activityKey, activityKey, rowCount]);
  }

  return { insertRows, readPages, deleteRows };
}

export const pointTable = createRowTable<PointRow>(trackPoints);
export const sampleTable = createRowTable<SampleRow>(sensorSamples);
