import { createIntegerSchema } from '@tarnway/core/validation/schemas';
import * as v from 'valibot';

export const SETTING_RANGES = {
  gpsIntervalS: { minimum: 1, maximum: 30 },
  offRouteM: { minimum: 20, maximum: 500 },
  poiRadiusM: { minimum: 20, maximum: 1000 },
  wheelCircumferenceMm: { minimum: 900, maximum: 2600 },
  maxHeartRateBpm: { minimum: 120, maximum: 230 },
} as const;

function createRangeSchema(name: keyof typeof SETTING_RANGES) {
  return createIntegerSchema(SETTING_RANGES[name].minimum, SETTING_RANGES[name].maximum);
}

/** Every field has a default, so that settings stored by an earlier version stay valid. */
export const settingsSchema = v.object({
  units: v.optional(v.picklist(['metric', 'imperial']), 'metric'),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  gpsIntervalS: v.optional(createRangeSchema('gpsIntervalS'), 1),
  isBatterySaverEnabled: v.optional(v.boolean(), false),
  offRouteM: v.optional(createRangeSchema('offRouteM'), 50),
  poiRadiusM: v.optional(createRangeSchema('poiRadiusM'), 100),
  isAlertSoundEnabled: v.optional(v.boolean(), true),
  isAlertVibrationEnabled: v.optional(v.boolean(), true),
  isSpeechEnabled: v.optional(v.boolean(), false),
  isKeepScreenOnEnabled: v.optional(v.boolean(), false),
  /** Null selects the default source of the catalog. */
  mapSourceId: v.optional(v.nullable(v.string()), null),
  mapOrientation: v.optional(v.picklist(['northUp', 'courseUp']), 'northUp'),
  wheelCircumferenceMm: v.optional(createRangeSchema('wheelCircumferenceMm'), 2105),
  maxHeartRateBpm: v.optional(createRangeSchema('maxHeartRateBpm'), 190),
  northReference: v.optional(v.picklist(['true', 'magnetic']), 'true'),
  dashboardTiles: v.optional(v.array(v.string()), [
    'speed',
    'duration',
    'distance',
    'elevation',
    'ascent',
    'hr',
    'sunset',
  ]),
  subscriptionActive: v.optional(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
