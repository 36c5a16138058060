import { MAX_NAME_LENGTH } from './name';

/** The limit for the note of a waypoint, in UTF-16 code units. */
export const MAX_NOTE_LENGTH = 2000;

/** Normalization takes quadratic time on combining marks, so longer text is cut first. */
const MAX_SOURCE_LENGTH = 2500;

/** Never ends between the halves of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .trimStart()
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Returns one line of at most `MAX_NAME_LENGTH`. */
export function normalizeName(text: string): string {
  return truncateText(truncateText(text, MAX_SOURCE_LENGTH).replace(/\s+/g, ' ').normalize(), MAX_NAME_LENGTH);
}

export function normalizeNote(text: string): string {
  return truncateText(truncateText(text, MAX_SOURCE_LENGTH).replace(/\r\n?/g, '\n').normalize(), MAX_NOTE_LENGTH);
}
