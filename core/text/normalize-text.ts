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

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the items whose name contains every word of `query`, ignoring case and diacritics. */
export function filterByName<Item extends { name: string }>(items: readonly Item[], query: string): Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return items.filter(({ name }) => words.every((word) => foldText(name).includes(word)));
}
