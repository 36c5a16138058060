import { convertAttributionToText } from '@tarnway/core/tiles/attribution';
import { MAX_PACK_TILE_COUNT } from '@tarnway/core/tiles/pack';
import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { detectTileFormat, MAX_TILE_BYTE_COUNT } from '@tarnway/core/tiles/tile-image';
import { mergeColumnRanges } from '@tarnway/core/tiles/tile-range';
import type { TileAddress, TileRange } from '@tarnway/core/tiles/types';
import { createIntegerSchema } from '@tarnway/core/validation/schemas';
import { t } from 'i18next';
import * as v from 'valibot';
import type { offlinePacks } from '../../i18n/en/offline-packs';
import type { PickedFile } from '../../services/file-picker';
import type { MbtilesReader } from '../../services/mbtiles-reader';
import type { SqlValue } from '../../services/sql-driver';
import { UserError } from '../errors/user-error';

const SQLITE_HEADER = 'SQLite format 3\0';
const MAX_ZOOM = 22;
const MAX_VIEW_STEP_COUNT = 4;
const VECTOR_FORMAT_PATTERN = /pbf|mvt|mlt|vector/i;

const SELECT_TILE_SQL = `SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?
  AND length(tile_data) <= ${MAX_TILE_BYTE_COUNT} LIMIT 1`;

const addressRowSchema = v.pipe(
  v.tuple([createIntegerSchema(0, MAX_ZOOM), createIntegerSchema(0), createIntegerSchema(0)]),
  v.check(([zoom, column, row]) => column < 2 ** zoom && row < 2 ** zoom),
);

export function createImportError(code: keyof typeof offlinePacks.import.errors, cause?: unknown): UserError {
  return new UserError(t(`offlinePacks.import.errors.${code}`), { cause });
}

/** MBTiles counts rows from the south. The conversion is its own inverse. */
function flipRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

/** Vector tiles are stored with gzip compression. */
function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

export type MbtilesFile = Awaited<ReturnType<typeof openMbtilesFile>>;

/** Every function rejects with a `UserError` that names what is wrong with the file. */
export async function openMbtilesFile(reader: MbtilesReader, file: PickedFile) {
  const header = await file.readBytes(0, SQLITE_HEADER.length);
  if (String.fromCharCode(...header) !== SQLITE_HEADER) throw createImportError('notMbtiles');
  const database = await reader.openDatabase(file);

  function queryRows(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]> {
    return database.executeSql(sql, parameters).catch((cause) => Promise.reject(createImportError('damaged', cause)));
  }

  async function readObjectType(name: string): Promise<SqlValue | undefined> {
    const [row] = await queryRows('SELECT type FROM sqlite_master WHERE lower(name) = ?', [name]);
    return row?.[0];
  }

  async function explainQuery(sql: string, parameters?: SqlValue[]) {
    const steps = (await queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)).map((row) => String(row.at(-1)));
    return { stepCount: steps.length, scanCount: steps.filter((step) => step.startsWith('SCAN')).length };
  }

  /** Either table may be a view. A recursive view or a cross join would run without end, and cannot be canceled. */
  async function assertSimpleSource(name: 'tiles' | 'metadata'): Promise<void> {
    const { stepCount, scanCount } = await explainQuery(`SELECT * FROM ${name}`);
    if (stepCount > MAX_VIEW_STEP_COUNT || scanCount > 1) throw createImportError('damaged');
  }

  /** The format makes the index optional. Without one, each tile would cost a scan of the whole file. */
  async function ensureTileIndex(): Promise<void> {
    const isTable = (await readObjectType('tiles')) === 'table';
    if (!isTable || (await explainQuery(SELECT_TILE_SQL, [0, 0, 0])).scanCount === 0) return;
    await queryRows('CREATE INDEX tarnway_tile_index ON tiles (zoom_level, tile_column, tile_row)');
  }

  async function readMetadata(name: 'name' | 'format' | 'attribution'): Promise<string> {
    if (!(await readObjectType('metadata'))) return '';
    await assertSimpleSource('metadata');
    const [row] = await queryRows('SELECT substr(CAST(value AS TEXT), 1, 2000) FROM metadata WHERE name = ? LIMIT 1', [
      name,
    ]);
    const value = String(row?.[0] ?? '');
    return (name === 'attribution' ? convertAttributionToText(value) : value).trim().slice(0, MAX_NAME_LENGTH);
  }

  /** Resolves to at least one range. */
  async function readTileRanges(): Promise<[TileRange, ...TileRange[]]> {
    if (!(await readObjectType('tiles'))) throw createImportError('notMbtiles');
    await assertSimpleSource('tiles');
    if (VECTOR_FORMAT_PATTERN.test(await readMetadata('format'))) throw createImportError('vector');
    // The additions make each value a number, however large a text or BLOB its column holds.
    const rows: unknown[] = await queryRows(
      `SELECT zoom_level + 0, tile_column + 0, tile_row + 0 FROM tiles LIMIT ${MAX_PACK_TILE_COUNT + 1}`,
    );
    if (rows.length > MAX_PACK_TILE_COUNT) throw createImportError('tooManyTiles');
    if (!v.is(v.array(addressRowSchema), rows)) throw createImportError('damaged');
    const [firstRange, ...otherRanges] = mergeColumnRanges(
      rows.map(([z, x, row]) => ({ z, minX: x, maxX: x, minY: flipRow(z, row), maxY: flipRow(z, row) })),
    );
    if (!firstRange) throw createImportError('empty');
    await ensureTileIndex();
    return [firstRange, ...otherRanges];
  }

  async function readTile({ z, x, y }: TileAddress): Promise<Uint8Array> {
    const [row] = await queryRows(SELECT_TILE_SQL, [z, x, flipRow(z, y)]);
    const bytes = row?.[0];
    if (!(bytes instanceof Uint8Array)) throw createImportError('damaged');
    if (!detectTileFormat(bytes)) throw createImportError(isGzip(bytes) ? 'vector' : 'damaged');
    return bytes;
  }

  return { readMetadata, readTileRanges, readTile, closeFile: database.closeDatabase };
}
