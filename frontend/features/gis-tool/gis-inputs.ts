import { ANTIPODE_DISTANCE_M } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import { t } from 'i18next';

export type GisTask = 'distance' | 'lines' | 'bearings' | 'projection' | 'conversion';
export type InputLetter = 'A' | 'B' | 'C' | 'D';

/** All tasks share one set of inputs, so that a point carries over when the user switches tasks. */
export interface GisInputs {
  points: Record<InputLetter, LatLon | null>;
  bearingTexts: Record<'A' | 'B', string>;
  distanceText: string;
  distanceUnitM: number;
}

/** Both are null for an empty field. */
export interface NumberField {
  value: number | null;
  error: string | null;
}

export function createGisInputs(distanceUnitM: number): GisInputs {
  return {
    points: { A: null, B: null, C: null, D: null },
    bearingTexts: { A: '', B: '' },
    distanceText: '',
    distanceUnitM,
  };
}

function parseNumberField(text: string, unitSize: number, maximum: number, rangeError: string): NumberField {
  if (text === '') return { value: null, error: null };
  if (!/^-?\d*(?:[.,]\d*)?$/.test(text) || !/\d/.test(text))
    return { value: null, error: t('gisTool.errors.notANumber') };
  const value = Number(text.replace(',', '.')) * unitSize;
  return value >= 0 && value <= maximum ? { value, error: null } : { value: null, error: rangeError };
}

/** The value is in degrees. */
export function parseBearingField(text: string): NumberField {
  return parseNumberField(text.trim().replace(/\s?[°º]$/, ''), 1, 360, t('gisTool.errors.bearingOutOfRange'));
}

/** The value is in meters. */
export function parseDistanceField({ distanceText, distanceUnitM }: GisInputs): NumberField {
  const text = distanceText.trim();
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return { value: null, error: t('gisTool.errors.ambiguousComma') };
  return parseNumberField(text, distanceUnitM, ANTIPODE_DISTANCE_M, t('gisTool.errors.distanceOutOfRange'));
}
