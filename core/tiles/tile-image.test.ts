import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectTileFormat, readTileSize } from './tile-image';

const canvas = createCanvas(512, 512);

describe.each([
  ['png', canvas.encodeSync('png')],
  ['jpeg', canvas.encodeSync('jpeg')],
  ['webp', canvas.encodeSync('webp')],
])('a %s image', (format, bytes) => {
  it('is detected', () => expect(detectTileFormat(bytes)).toBe(format));

  it('is detected with zero padding', () => expect(detectTileFormat(Uint8Array.of(...bytes, 0, 0))).toBe(format));

  it('has its tile size read', () => expect(readTileSize(bytes)).toBe(512));

  it('is refused when truncated at any length', () => {
    const acceptedLengths = [...bytes.keys()].filter((length) => detectTileFormat(bytes.subarray(0, length)));
    expect(acceptedLengths).toEqual([]);
  });

  it('gives its format and size or null after a random change of its header', () => {
    const property = fc.property(fc.nat(200), fc.nat(255), (offset, byte) => {
      const damaged = new Uint8Array(bytes).fill(byte, offset, offset + 1);
      expect([format, null]).toContain(detectTileFormat(damaged));
      expect([512, null]).toContain(readTileSize(damaged));
    });
    fc.assert(property, { seed: 3, numRuns: 1000 });
  });
});

it('readTileSize refuses an image that is not square', () => {
  expect(readTileSize(createCanvas(256, 128).encodeSync('png'))).toBeNull();
});
