import { describe, expect, it } from 'vitest';
import { getCameraTile, MAX_MARKER_COUNT, selectMarkers } from './select-markers';

const CENTER = { lat: 46.5, lon: 8.3 };
const NEIGHBOR = { lat: 46.501, lon: 8.3 };

function selectAtZoom(items, zoom, center = CENTER) {
  return selectMarkers(items, getCameraTile({ center, zoom }), 24);
}

describe('selectMarkers', () => {
  it('keeps the later of two markers that overlap', () => {
    expect(selectAtZoom([CENTER, NEIGHBOR], 10)).toEqual([NEIGHBOR]);
  });

  it('keeps both markers at a zoom that separates them', () => {
    expect(selectAtZoom([CENTER, NEIGHBOR], 16)).toHaveLength(2);
  });

  it('omits a marker far outside the screen', () => {
    expect(selectAtZoom([{ lat: 47, lon: 8.3 }], 14)).toEqual([]);
  });

  it('keeps a marker across the antimeridian', () => {
    expect(selectAtZoom([{ lat: 0, lon: -179.999 }], 14, { lat: 0, lon: 179.999 })).toHaveLength(1);
  });

  it('limits the marker count', () => {
    const grid = Array.from({ length: 900 }, (_, index) => ({
      lat: 46.47 + (index % 30) / 500,
      lon: 8.25 + Math.floor(index / 30) / 300,
    }));
    expect(selectAtZoom(grid, 14)).toHaveLength(MAX_MARKER_COUNT);
  });
});
