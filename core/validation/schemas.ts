import * as v from 'valibot';
import type { Coordinate } from '../geo/types';

export function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** For bulk data, where a schema for each number would take longer than all other work on it. */
export function createListSchema<Item>(isItem: (value: unknown) => value is Item) {
  return v.custom<Item[]>((value) => Array.isArray(value) && value.every(isItem));
}

function isCoordinate(value: unknown): value is Coordinate {
  if (!Array.isArray(value) || value.length > 3 || !value.every(Number.isFinite)) return false;
  return Math.abs(value[0]) <= 180 && Math.abs(value[1]) <= 90;
}

export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const numberTextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.toNumber(), v.finite());
export const latSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const lonSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const latLonSchema = v.object({ lat: latSchema, lon: lonSchema });
export const coordinatesSchema = createListSchema(isCoordinate);
