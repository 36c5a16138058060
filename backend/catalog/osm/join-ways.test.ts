import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinWays } from './join-ways';

function createWay(...nodeIds) {
  return { nodeIds, isOneDirectional: false };
}

function createOneWay(...nodeIds) {
  return { nodeIds, isOneDirectional: true };
}

it('follows the member order, whatever the direction of the first way', () => {
  expect(joinWays([createWay(2, 1), createWay(2, 3), createWay(4, 3)])).toEqual([[1, 2, 3, 4]]);
});

it('splits at a gap', () => {
  expect(joinWays([createWay(1, 2), createWay(2, 3), createWay(4, 5)])).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});

it('closes a loop', () => {
  expect(joinWays([createWay(1, 2), createWay(2, 3), createWay(3, 1)])).toEqual([[1, 2, 3, 1]]);
});

it('keeps a route that is one closed way', () => {
  expect(joinWays([createWay(1, 2, 3, 1)])).toEqual([[1, 2, 3, 1]]);
});

it('goes out and back along a way that is listed twice', () => {
  const ways = [createWay(1, 2), createWay(2, 3), createWay(3, 4, 2), createWay(1, 2)];
  expect(joinWays(ways)).toEqual([[1, 2, 3, 4, 2, 1]]);
});

it('passes through a roundabout', () => {
  expect(joinWays([createWay(1, 11), createWay(10, 11, 12, 13, 10), createWay(13, 2)])).toEqual([
    [1, 11, expect.any(Number), 13, 2],
  ]);
});

it('uses one of two carriageways', () => {
  const ways = [createWay(1, 2), createOneWay(2, 3, 5), createOneWay(5, 4, 2), createWay(5, 6)];
  expect(joinWays(ways)).toEqual([[1, 2, 3, 5, 6]]);
});

it('continues past a dead-end spur', () => {
  const ways = [createWay(1, 2), createWay(2, 9), createWay(2, 3), createWay(3, 4)];
  expect(joinWays(ways)).toEqual([
    [1, 2, 3, 4],
    [2, 9],
  ]);
});

it('restores a line from its ways in any order and direction', () => {
  const wayArbitraries = range(12).map((id) => fc.constantFrom(createWay(id, id + 1), createWay(id + 1, id)));
  const waysArbitrary = fc
    .tuple(...wayArbitraries)
    .chain((ways) => fc.shuffledSubarray(ways, { minLength: ways.length }));
  fc.assert(
    fc.property(waysArbitrary, (ways) => {
      expect([[range(13)], [range(13).reverse()]]).toContainEqual(joinWays(ways));
    }),
    { seed: 5 },
  );
});

it('uses each step of any network exactly once, and adds none', () => {
  const listSteps = (lines) =>
    lines.flatMap((line) => line.slice(1).map((id, index) => String([id, line[index]].sort()))).sort();
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(fc.nat(15), { minLength: 2, maxLength: 5 })), (lines) => {
      expect(listSteps(joinWays(lines.map((nodeIds) => createWay(...nodeIds))))).toEqual(listSteps(lines));
    }),
    { seed: 5 },
  );
});
