import { expect, it } from 'vitest';
import { computeYDomain, listXTicks, listYTicks } from './chart-scales';

it('centers level data in the minimum span', () => {
  expect(
    computeYDomain(
      [
        [0, 500],
        [1, 502],
      ],
      30,
    ),
  ).toEqual([486, 516]);
});

it('does not extend the range of non-negative data below 0', () => {
  expect(
    computeYDomain(
      [
        [0, 0],
        [1, null],
        [2, 2],
      ],
      20,
    ),
  ).toEqual([0, 20]);
});

it('rounds the y range in the displayed unit', () => {
  const axis = { unitSize: 0.3048 };
  const ticks = listYTicks(
    computeYDomain(
      [
        [0, 801],
        [1, 2058],
      ],
      30,
      axis,
    ),
    axis,
    30,
  );
  expect(ticks.map((tick) => tick.label)).toEqual(['2,000', '7,000']);
});

it('ends the x axis with the total, and drops a tick that would touch it', () => {
  const ticks = listXTicks([0, 11_900], { unitSize: 1000, unit: 'km' }, 280);
  expect(ticks.map((tick) => tick.label)).toEqual(['0', '2', '4', '6', '8', '11.9 km']);
});
