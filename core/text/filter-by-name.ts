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
