import { expect, it } from 'vitest';
import { computeSelectionBounds, CORNERS, MIN_SELECTION_SIZE, moveCorner, moveSelection } from './selection';

const LIMITS = { left: 0, top: 0, right: 400, bottom: 400 };
const SELECTION = { left: 100, top: 100, right: 300, bottom: 300 };
const [TOP_LEFT] = CORNERS;

it('keeps the size of a selection that is moved against a limit', () => {
  expect(moveSelection(SELECTION, { x: 500, y: -20 }, LIMITS)).toEqual({ left: 200, top: 80, right: 400, bottom: 280 });
});

it('stops a corner at the limits', () => {
  expect(moveCorner(SELECTION, TOP_LEFT, { x: -500, y: 10 }, LIMITS)).toEqual({ ...SELECTION, left: 0, top: 110 });
});

it('stops a corner before the opposite edge', () => {
  expect(moveCorner(SELECTION, TOP_LEFT, { x: 500, y: 0 }, LIMITS).left).toBe(SELECTION.right - MIN_SELECTION_SIZE);
});

it('gives west above east for a selection across the antimeridian', () => {
  const camera = { center: { lat: -16.8, lon: 180 }, zoom: 10 };
  const [west, , east] = computeSelectionBounds(SELECTION, camera, { width: 400, height: 400 });
  expect([west.toFixed(2), east.toFixed(2)]).toEqual(['179.86', '-179.86']);
});
