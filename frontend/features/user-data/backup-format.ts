/** The lines of the data file of a backup. docs/backup.md describes them. */
import { ROUTE_SOURCES, WAYPOINT_KINDS } from '@tarnway/core/route/types';
import { customSourceSchema } from '@tarnway/core/tiles/custom-source';
import { isPointRow, isSampleRow, MAX_TIME_MS } from '@tarnway/core/track/encoding';
import { ACTIVITY_TYPES } from '@tarnway/core/track/types';
import {
  coordinatesSchema,
  createIntegerSchema,
  createListSchema,
  latSchema,
  lonSchema,
} from '@tarnway/core/validation/schemas';
import * as v from 'valibot';
import { UPLOAD_STATES } from '../../database/schema/uploads';
import { UPLOAD_SITES } from '../../services/activity-uploader';
import { settingsSchema } from '../settings/settings-schema';

export const DATA_FILE_NAME = 'tarnway-data.jsonl';
export const BACKUP_VERSION = 1;

const MAX_TEXT_LENGTH = 10_000;

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));
const textSchema = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH));
const timeSchema = v.pipe(v.number(), v.minValue(-MAX_TIME_MS), v.maxValue(MAX_TIME_MS));

/** A subscription belongs to a store account, so a backup can neither carry nor grant it. */
export const backupSettingsSchema = v.omit(settingsSchema, ['subscriptionActive']);

export const headerLineSchema = v.object({ kind: v.literal('tarnway-backup'), version: createIntegerSchema(1) });

const uploadSchema = v.object({
  site: v.picklist(UPLOAD_SITES),
  state: v.picklist(UPLOAD_STATES),
  remoteId: v.nullable(v.string()),
  error: v.nullable(v.string()),
});

const waypointSchema = v.object({
  id: idSchema,
  routeId: v.nullable(idSchema),
  name: textSchema,
  kind: v.picklist(WAYPOINT_KINDS),
  note: textSchema,
  lat: latSchema,
  lon: lonSchema,
});

export const contentLineSchema = v.variant('kind', [
  v.object({ kind: v.literal('preferences'), settings: backupSettingsSchema, mapSources: v.array(customSourceSchema) }),
  v.object({
    kind: v.literal('activity'),
    id: idSchema,
    name: textSchema,
    type: v.picklist(ACTIVITY_TYPES),
    startedAtMs: timeSchema,
    timeOriginMs: v.pipe(timeSchema, v.integer()),
    uploads: v.pipe(v.array(uploadSchema), v.maxLength(UPLOAD_SITES.length)),
  }),
  v.object({
    kind: v.literal('rows'),
    points: createListSchema(isPointRow),
    samples: createListSchema(isSampleRow),
  }),
  v.object({
    kind: v.literal('route'),
    id: idSchema,
    name: textSchema,
    source: v.picklist(ROUTE_SOURCES),
    originKey: v.nullable(textSchema),
    createdAtMs: timeSchema,
    segmentStartIndexes: v.array(createIntegerSchema(0)),
  }),
  v.object({ kind: v.literal('coordinates'), coordinates: coordinatesSchema }),
  v.object({ kind: v.literal('waypoint'), waypoint: waypointSchema }),
  v.object({ kind: v.literal('end') }),
]);

export type BackupLine = v.InferOutput<typeof headerLineSchema> | v.InferOutput<typeof contentLineSchema>;
export type LineOfKind<Kind extends BackupLine['kind']> = Extract<BackupLine, { kind: Kind }>;
