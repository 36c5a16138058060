import { describe, expect, it } from 'vitest';
import { buildFileName } from './file-name';

describe('buildFileName', () => {
  it.each([
    ['Über den Knoten', 'Über den Knoten.gpx'],
    ['A & B <1>', 'A & B 1.gpx'],
    ['../../documents/100%', 'documents 100.gpx'],
    [' ...\n', 'Tarnway.gpx'],
  ])('turns %j into %j', (name, expectedFileName) => {
    expect(buildFileName(name, 'gpx')).toBe(expectedFileName);
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(buildFileName('🏔'.repeat(100), 'gpx'))).toBeLessThanOrEqual(255);
  });
});
