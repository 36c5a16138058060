/** The lines of the data file of a backup. docs/backup.md describes them. */
import { latSchema, lonSchema } from '@tarnway/core/api/common';
import type { Coordinate } from '@tarnway/core/geo/types';
import { ROUTE_SOURCES, WAYPOINT_KINDS } from '@tarnway/core/route/types';
import { customSourceSchema } from '@tarnway/core/tiles/custom-source';
import { isPointRow, isSampleRow, MAX_TIME_MS, type PointRow, type SampleRow } from '@tarnway/core/track/encoding';
import { ACTIVITY_TYPES } from '@tarnway/core/track/types';
import { z } from 'zod';
import { UPLOAD_STATES } from '../../database/schema/uploads';
import { UPLOAD_SITES } from '../../services/activity-uploader';
import { settingsSchema } from '../settings/settings-schema';

export const DATA_FILE_NAME = 'tarnway-data.jsonl';
export const BACKUP_VERSION = 1;

const MAX_TEXT_LENGTH = 10_000;

const idSchema = z.string().min(1).max(100);
const textSchema = z.string().max(MAX_TEXT_LENGTH);
const timeSchema = z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS);

function isCoordinate(value: unknown): boolean {
  if (!Array.isArray(value) || value.length > 3 || !value.every(Number.isFinite)) return false;
  return Math.abs(value[0]) <= 180 && Math.abs(value[1]) <= 90;
}

/** For bulk data, where a zod schema for each number takes longer than all other steps of a restore. */
function createListSchema<Item>(isItem: (value: unknown) => boolean) {
  return z.custom<Item[]>((value) => Array.isArray(value) && value.every(isItem));
}

/** A subscription belongs to a store account, so a backup can neither carry nor grant it. */
export const backupSettingsSchema = settingsSchema.omit({ subscriptionActive: true });

export const headerLineSchema = z.object({ kind: z.literal('tarnway-backup'), version: z.int().positive() });

const uploadSchema = z.object({
  site: z.enum(UPLOAD_SITES),
  state: z.enum(UPLOAD_STATES),
  remoteId: z.string().nullable(),
  error: z.string().nullable(),
});

const waypointSchema = z.object({
  id: idSchema,
  routeId: idSchema.nullable(),
  name: textSchema,
  kind: z.enum(WAYPOINT_KINDS),
  note: textSchema,
  lat: latSchema,
  lon: lonSchema,
});

export const contentLineSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('preferences'), settings: backupSettingsSchema, mapSources: customSourceSchema.array() }),
  z.object({
    kind: z.literal('activity'),
    id: idSchema,
    name: textSchema,
    type: z.enum(ACTIVITY_TYPES),
    startedAtMs: timeSchema,
    timeOriginMs: timeSchema.int(),
    uploads: uploadSchema.array().max(UPLOAD_SITES.length),
  }),
  z.object({
    kind: z.literal('rows'),
    points: createListSchema<PointRow>(isPointRow),
    samples: createListSchema<SampleRow>(isSampleRow),
  }),
  z.object({
    kind: z.literal('route'),
    id: idSchema,
    name: textSchema,
    source: z.enum(ROUTE_SOURCES),
    originKey: textSchema.nullable(),
    createdAtMs: timeSchema,
    segmentStartIndexes: z.int().array(),
  }),
  z.object({ kind: z.literal('coordinates'), coordinates: createListSchema<Coordinate>(isCoordinate) }),
  z.object({ kind: z.literal('waypoint'), waypoint: waypointSchema }),
  z.object({ kind: z.literal('end') }),
]);

export type BackupLine = z.infer<typeof headerLineSchema> | z.infer<typeof contentLineSchema>;
export type LineOfKind<Kind extends BackupLine['kind']> = Extract<BackupLine, { kind: Kind }>;
