import { t } from 'i18next';
import { MISSING_VALUE, type Measurement } from '../../i18n/formatter';
import { DAYLIGHT_VALUES } from './daylight-values';
import { GUIDANCE_VALUES } from './guidance-values';
import { POSITION_VALUES } from './position-values';
import { RECORDING_VALUES } from './recording-values';
import { SENSOR_VALUES } from './sensor-values';
import type { LiveInputs, LiveValueDefinition } from './types';

const DEFINITIONS = {
  ...POSITION_VALUES,
  ...RECORDING_VALUES,
  ...SENSOR_VALUES,
  ...GUIDANCE_VALUES,
  ...DAYLIGHT_VALUES,
};

/** Stored in the `dashboardTiles` setting, so an id must not change. */
export type LiveValueId = keyof typeof DEFINITIONS;

/** Drops duplicates, and ids that this version does not know. */
export function filterLiveValueIds(ids: readonly string[]): LiveValueId[] {
  return [...new Set(ids)].filter((id): id is LiveValueId => Object.hasOwn(DEFINITIONS, id));
}

export const LIVE_VALUE_GROUPS = [
  { name: 'position', icon: 'location', tone: 'action', ids: filterLiveValueIds(Object.keys(POSITION_VALUES)) },
  {
    name: 'recording',
    icon: 'radio-button-on',
    tone: 'record',
    ids: filterLiveValueIds(Object.keys(RECORDING_VALUES)),
  },
  { name: 'sensors', icon: 'heart', tone: 'danger', ids: filterLiveValueIds(Object.keys(SENSOR_VALUES)) },
  { name: 'guidance', icon: 'navigate', tone: 'route', ids: filterLiveValueIds(Object.keys(GUIDANCE_VALUES)) },
  { name: 'daylight', icon: 'sunny', tone: 'premium', ids: filterLiveValueIds(Object.keys(DAYLIGHT_VALUES)) },
] as const;

export function getLiveValueDefinition(id: LiveValueId): LiveValueDefinition {
  return DEFINITIONS[id];
}

/** Only strings, so that a shallow comparison detects an unchanged display. */
export interface LiveReading extends Measurement {
  /** A related figure, or the reason why the value is missing. */
  detail?: string;
  average?: string;
  maximum?: string;
}

export function readLiveValue(id: LiveValueId, inputs: LiveInputs): LiveReading {
  const { formatValue, getMissingReason, formatDetail, formatSummary } = getLiveValueDefinition(id);
  const summary = formatSummary?.(inputs);
  const reading = { ...formatValue(inputs), average: summary?.average.value, maximum: summary?.maximum.value };
  if (reading.value === MISSING_VALUE && getMissingReason) {
    return { ...reading, detail: t(`liveValues.missingReasons.${getMissingReason(inputs)}`) };
  }
  if (summary) return { ...reading, detail: t('liveValues.details.average', { value: summary.average.value }) };
  return { ...reading, detail: formatDetail?.(inputs) ?? undefined };
}
