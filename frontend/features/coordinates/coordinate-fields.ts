import { CoordinateError, type CoordinateErrorCode } from '@tarnway/core/geo/coordinate-error';
import { formatDegrees } from '@tarnway/core/geo/format-degrees';
import { parseCoordinates } from '@tarnway/core/geo/parse-coordinates';
import type { Axis } from '@tarnway/core/geo/parse-degrees';
import type { GridReading } from '@tarnway/core/geo/parse-grid-reference';
import type { LatLon } from '@tarnway/core/geo/types';

export const AXES: readonly Axis[] = ['lat', 'lon'];

/** The state of a latitude field and a longitude field. */
export interface CoordinateFields {
  texts: Record<Axis, string>;
  errorCodes: Partial<Record<Axis, CoordinateErrorCode>>;
  position: LatLon | null;
  /** The other reading of a UTM reference whose `S` can mean the band or the hemisphere. */
  southernPosition?: LatLon;
  /** The field whose text may still be incomplete. */
  typingAxis: Axis | null;
}

export function createCoordinateFields(position: LatLon | null): CoordinateFields {
  const texts = position
    ? { lat: formatDegrees(position.lat), lon: formatDegrees(position.lon) }
    : { lat: '', lon: '' };
  return { texts, errorCodes: {}, position, typingAxis: null };
}

/** True if one character was inserted or deleted. React Native has no paste event, so any other edit counts as one. */
export function isKeystroke(previousText: string, text: string): boolean {
  if (text.length <= 1) return true;
  const [shorter, longer] = text.length < previousText.length ? [text, previousText] : [previousText, text];
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index++;
  return longer.slice(index + 1) === shorter.slice(index);
}

async function parseField(
  text: string,
  axis: Axis,
): Promise<Partial<GridReading> & { errorCode?: CoordinateErrorCode }> {
  if (text.trim() === '') return {};
  try {
    return await parseCoordinates(text, axis);
  } catch (error) {
    if (error instanceof CoordinateError) return { errorCode: error.code };
    throw error;
  }
}

function toPosition({ lat, lon }: Partial<LatLon>): LatLon | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** Parses both fields. A whole position in either one fills both, once `typingAxis` is null. */
export async function parseCoordinateFields(
  texts: CoordinateFields['texts'],
  typingAxis: Axis | null,
): Promise<CoordinateFields> {
  const [latField, lonField] = await Promise.all([parseField(texts.lat, 'lat'), parseField(texts.lon, 'lon')]);
  const wholePosition = toPosition(latField) ?? toPosition(lonField);
  if (wholePosition) {
    const { southernPosition } = toPosition(latField) ? latField : lonField;
    const fields = { ...createCoordinateFields(wholePosition), southernPosition };
    return typingAxis ? { ...fields, texts, typingAxis } : fields;
  }
  const errorCodes = { lat: latField.errorCode, lon: lonField.errorCode };
  return { texts, errorCodes, position: toPosition({ lat: latField.lat, lon: lonField.lon }), typingAxis };
}
