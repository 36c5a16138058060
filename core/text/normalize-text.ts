import { MAX_NAME_LENGTH } from './name';

/** The limit for the note of a waypoint, in UTF-16 code units. */
export const MAX_NOTE_LENGTH = 2000;

/** Never ends between the halves of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** Returns one line of at most `MAX_NAME_LENGTH`. */
export function normalizeName(text: string): string {
  return truncateText(text.replace(/\s+/g, ' ').trim().normalize(), MAX_NAME_LENGTH);
}

export function normalizeNote(text: string): string {
  return truncateText(text.replace(/\r\n?/g, '\n').trim().normalize(), MAX_NOTE_LENGTH);
}
