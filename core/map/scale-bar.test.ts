import { expect, it } from 'vitest';
import { computeScaleBar } from './scale-bar';

const METRIC = { shortUnitM: 1, longUnitM: 1000 };
const IMPERIAL = { shortUnitM: 0.3048, longUnitM: 1609.344 };

it.each([
  ['20 m', 0.25, METRIC, { value: 20, isLongUnit: false, width: 80 }],
  ['500 m', 8, METRIC, { value: 500, isLongUnit: false, width: 62.5 }],
  ['1 km', 10, METRIC, { value: 1, isLongUnit: true, width: 100 }],
  ['2,000 ft', 10, IMPERIAL, { value: 2000, isLongUnit: false, width: expect.closeTo(60.96) }],
  ['5 mi', 100, IMPERIAL, { value: 5, isLongUnit: true, width: expect.closeTo(80.47) }],
])('selects %s at %d meters per point', (_label, metersPerPoint, units, expected) => {
  expect(computeScaleBar(metersPerPoint, 100, units)).toEqual(expected);
});
