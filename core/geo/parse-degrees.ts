import { CoordinateError } from './coordinate-error';
import type { LatLon } from './types';

export type Axis = keyof LatLon;

/** One angle as written, before its values are checked. */
interface AngleSyntax {
  hemisphere: string | undefined;
  isNegative: boolean;
  /** Degrees, then optionally minutes and seconds. */
  components: number[];
  /** The two angles of a position use the same notation. */
  notation: string;
}

const MAX_DEG = { lat: 90, lon: 180 };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const SECONDS = `(?: ?[':] ?| )${NUMBER}(?: ?")?`;
const MINUTES = `(?: ?[°:] ?| )${NUMBER}(?:${SECONDS}| ?')?`;
const ANGLE_PATTERN = new RegExp(`^([NSEW])? ?([+-])?${NUMBER}(?:${MINUTES}| ?°)? ?([NSEW])?$`);

/** Every point at which one angle may end and the next begin. */
const SEPARATOR_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;

function matchAngle(text: string): AngleSyntax | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match || text !== text.trim()) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const numbers = [degrees, minutes, seconds].filter((number) => number !== undefined);
  const hasInnerFraction = numbers.slice(0, -1).some((number) => /[.,]/.test(number));
  if (hasInnerFraction || (prefix && suffix)) return null;
  const hemisphere = prefix ?? suffix;
  const unsignedNotation = text.includes('°') ? 'degreeSign' : `${numbers.length} numbers`;
  return {
    hemisphere,
    isNegative: sign === '-',
    components: numbers.map((number) => Number(number.replace(',', '.'))),
    notation: hemisphere ? 'hemisphere' : unsignedNotation,
  };
}

function matchAnglePairs(text: string): [AngleSyntax, AngleSyntax][] {
  return [...text.matchAll(SEPARATOR_PATTERN)].flatMap<[AngleSyntax, AngleSyntax]>((separator) => {
    const first = matchAngle(text.slice(0, separator.index));
    const second = matchAngle(text.slice(separator.index + separator[0].length));
    return first && second && first.notation === second.notation ? [[first, second]] : [];
  });
}

function getAxis({ hemisphere }: AngleSyntax): Axis | null {
  if (!hemisphere) return null;
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon';
}

function evaluateAngleDeg(angle: AngleSyntax, axis: Axis): number {
  const { hemisphere, isNegative, components } = angle;
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  if (hemisphere && getAxis(angle) !== axis) {
    throw new CoordinateError('wrongHemisphere', `${axis} cannot have hemisphere ${hemisphere}`);
  }
  if (hemisphere && isNegative && !isSouthOrWest) {
    throw new CoordinateError('conflictingSign', `a negative ${axis} cannot have hemisphere ${hemisphere}`);
  }
  if (minutes >= 60 || seconds >= 60) {
    throw new CoordinateError('minutesOutOfRange', `minutes and seconds must be below 60, got ${minutes}, ${seconds}`);
  }
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (magnitudeDeg > MAX_DEG[axis]) {
    throw new CoordinateError(`${axis}OutOfRange`, `${axis} must be within ±${MAX_DEG[axis]}, got ${magnitudeDeg}`);
  }
  // Subtracting from 0 never gives -0.
  return isNegative || isSouthOrWest ? 0 - magnitudeDeg : magnitudeDeg;
}

/** Reads normalized `text` as one angle on `axis`, or as a pair with the latitude first unless letters say otherwise. */
export function parseDegrees(text: string, axis: Axis): Partial<LatLon> {
  const angle = matchAngle(text);
  const [pair, otherPair] = matchAnglePairs(text);
  if (angle && pair && text.includes(' ')) {
    throw new CoordinateError('ambiguousSpace', `text is either degrees and minutes or a pair: ${text}`);
  }
  if (angle) return { [axis]: evaluateAngleDeg(angle, axis) };
  if (!pair) throw new CoordinateError('unrecognized', `text matches no coordinate format: ${text}`);
  if (otherPair) throw new CoordinateError('ambiguousComma', `text splits into a pair in several ways: ${text}`);
  const [latAngle, lonAngle] = getAxis(pair[0]) === 'lon' ? [pair[1], pair[0]] : pair;
  return { lat: evaluateAngleDeg(latAngle, 'lat'), lon: evaluateAngleDeg(lonAngle, 'lon') };
}
