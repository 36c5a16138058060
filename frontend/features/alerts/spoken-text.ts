import { formatDuration } from 'date-fns/formatDuration';
import { t } from 'i18next';
import { UNIT_SYSTEMS, type Units } from '../../i18n/formatter';

/** Spells the units out, because speech engines read "12:05" as a time of day. */
export function formatSpokenDuration(durationS: number): string {
  const roundedS = Math.round(durationS);
  return formatDuration({ minutes: Math.floor(roundedS / 60), seconds: roundedS % 60 });
}

/** Rounds to tens of meters or feet, or to tenths of kilometers or miles. */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  const { shortUnitM, shortUnit, longUnitM, longUnit } = UNIT_SYSTEMS[units];
  const shortCount = Math.max(10, 10 * Math.round(distanceM / shortUnitM / 10));
  if (shortCount < 1000) return t(`alerts.spoken.${shortUnit}`, { count: shortCount });
  return t(`alerts.spoken.${longUnit}`, { count: Math.round((10 * distanceM) / longUnitM) / 10 });
}
