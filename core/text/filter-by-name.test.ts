import { describe, expect, it } from 'vitest';
import { filterByName } from './filter-by-name';

describe('filterByName', () => {
  it('matches words in any order, case and accents', () => {
    const items = [{ name: 'Höhenweg Nord' }, { name: 'Höhenweg Süd' }];
    expect(filterByName(items, ' SUD hohen')).toEqual([items[1]]);
  });
});
