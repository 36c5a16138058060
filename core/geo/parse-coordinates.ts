import { CoordinateError } from './coordinate-error';
import { extractLinkPosition } from './map-link';
import { normalizeCoordinateText } from './normalize-coordinate-text';
import { parseDegrees, type Axis } from './parse-degrees';
import { parseGridReference, type GridReading } from './parse-grid-reference';

/** Long enough for a map link. */
export const MAX_COORDINATE_TEXT_LENGTH = 2000;

/**
 * Reads the text of the field for `axis`. The result has that axis alone for a single angle, and both axes for a pair,
 * a UTM or MGRS reference or a map link. Rejects with a `CoordinateError`.
 */
export async function parseCoordinates(text: string, axis: Axis): Promise<Partial<GridReading>> {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) {
    throw new CoordinateError(
      'tooLong',
      `text length must be at most ${MAX_COORDINATE_TEXT_LENGTH}, got ${text.length}`,
    );
  }
  const normalizedText = extractLinkPosition(text) ?? normalizeCoordinateText(text);
  return (await parseGridReference(normalizedText)) ?? parseDegrees(normalizedText, axis);
}
