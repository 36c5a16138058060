import { deburr, uniq } from 'es-toolkit';

const LATIN_CHARACTERS = 'abcdefghijklmnopqrstuvwxyz ';

/** Removes case, accents and punctuation: "Val-d'Isère" becomes "val d isere". */
export function normalizeSearchText(text: string): string {
  return deburr(text.toLowerCase())
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** Returns each text that differs from `text` by one deleted, swapped, replaced or inserted character. */
export function listTypoCorrections(text: string): string[] {
  const characters = [...text];
  const alphabet = uniq([...LATIN_CHARACTERS, ...characters]);
  const corrections = characters.flatMap((character, index) => {
    const head = characters.slice(0, index).join('');
    const nextCharacter = characters[index + 1] ?? '';
    const tail = characters.slice(index + 2).join('');
    return [
      head + nextCharacter + tail,
      head + nextCharacter + character + tail,
      ...alphabet.map((replacement) => head + replacement + nextCharacter + tail),
      ...alphabet.map((insertion) => head + insertion + character + nextCharacter + tail),
    ];
  });
  return uniq(corrections).filter((correction) => correction !== text);
}
