import { z } from 'zod';

export const SETTING_RANGES = {
  gpsIntervalS: { minimum: 1, maximum: 30 },
  offRouteM: { minimum: 20, maximum: 500 },
  poiRadiusM: { minimum: 20, maximum: 1000 },
  wheelCircumferenceMm: { minimum: 900, maximum: 2600 },
  maxHeartRateBpm: { minimum: 120, maximum: 230 },
} as const;

function createRangeSchema(name: keyof typeof SETTING_RANGES) {
  return z.int().min(SETTING_RANGES[name].minimum).max(SETTING_RANGES[name].maximum);
}

/** Every field has a default, so that settings stored by an earlier version stay valid. */
export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']).default('metric'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  gpsIntervalS: createRangeSchema('gpsIntervalS').default(1),
  isBatterySaverEnabled: z.boolean().default(false),
  offRouteM: createRangeSchema('offRouteM').default(50),
  poiRadiusM: createRangeSchema('poiRadiusM').default(100),
  isAlertSoundEnabled: z.boolean().default(true),
  isAlertVibrationEnabled: z.boolean().default(true),
  isSpeechEnabled: z.boolean().default(false),
  isKeepScreenOnEnabled: z.boolean().default(false),
  /** Null selects the default source of the catalog. */
  mapSourceId: z.string().nullable().default(null),
  mapOrientation: z.enum(['northUp', 'courseUp']).default('northUp'),
  wheelCircumferenceMm: createRangeSchema('wheelCircumferenceMm').default(2105),
  maxHeartRateBpm: createRangeSchema('maxHeartRateBpm').default(190),
  northReference: z.enum(['true', 'magnetic']).default('true'),
  dashboardTiles: z.array(z.string()).default(['speed', 'duration', 'distance', 'elevation', 'ascent', 'hr', 'sunset']),
  subscriptionActive: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
