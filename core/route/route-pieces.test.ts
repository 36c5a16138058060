import { expect, it } from 'vitest';
import { buildLocalIndex, generateWindingPoints } from '../../dev/testing/route-fixtures';
import { buildRoutePieces, splitRoutePiece } from './route-pieces';
import { getEdgePosition, getRoutePosition } from './segment-index';

const longIndex = buildLocalIndex(generateWindingPoints(250_000));
const longPieces = buildRoutePieces(longIndex, getEdgePosition(longIndex, 100_000));

it('draws 250,000 points as one unbroken line of fewer than 5,000', () => {
  expect(longPieces.flatMap((piece) => piece.coordinates).length).toBeLessThan(5000);
  expect([...longPieces.map((piece) => piece.startIndex), 249_999]).toEqual([
    0,
    ...longPieces.map((piece) => piece.endIndex),
  ]);
});

it('keeps every coordinate near the focus', () => {
  const drawnIndexes = new Set(longPieces.flatMap((piece) => piece.coordinateIndexes));
  const nearIndexes = Array.from({ length: 1600 }, (_, offset) => 99_200 + offset);
  expect(nearIndexes.filter((index) => !drawnIndexes.has(index))).toEqual([]);
});

it('draws no line across a gap', () => {
  const index = buildLocalIndex(
    [
      [0, 0],
      [0, 500],
    ],
    [
      [0, 900],
      [0, 1400],
    ],
  );
  const pieces = buildRoutePieces(index, getRoutePosition(index, 0));
  expect(pieces.map((piece) => piece.coordinateIndexes.join())).toEqual(['0,1', '2,3']);
});

it('splits a piece at the position', () => {
  const index = buildLocalIndex([
    [0, 0],
    [0, 100],
    [0, 200],
  ]);
  const position = getRoutePosition(index, 150);
  const [first, second, third] = index.geometry;
  const split = [position.lon, position.lat];
  expect(splitRoutePiece(buildRoutePieces(index, position)[0], position)).toEqual({
    completed: [first, second, split],
    remaining: [split, third],
  });
});
