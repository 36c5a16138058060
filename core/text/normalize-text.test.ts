import { describe, expect, it } from 'vitest';
import { MAX_NAME_LENGTH } from './name';
import { normalizeName } from './normalize-text';

describe('normalizeName', () => {
  it('collapses whitespace', () => {
    expect(normalizeName('\n  Raven\u00a0\tPike ')).toBe('Raven Pike');
  });

  it('does not cut a surrogate pair at the length limit', () => {
    const prefix = 'a'.repeat(MAX_NAME_LENGTH - 1);
    expect(normalizeName(`${prefix}🏔`)).toBe(prefix);
  });
});
