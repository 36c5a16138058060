import { describe, expect, it } from 'vitest';
import { createFormatter } from '../../i18n/formatter';
import '../../i18n/setup';
import { createGisInputs, parseBearingField, parseDistanceField } from './gis-inputs';
import { formatClipboardText, solveGisTask } from './solve-gis-task';

const ORIGIN = { lat: 0, lon: 0 };
const EAST = { lat: 0, lon: 1 };

function solveTask(task, inputs, units = 'metric') {
  return solveGisTask(task, { ...createGisInputs(1), ...inputs }, createFormatter(units));
}

function getValues({ primaryValues, secondaryValues }) {
  return Object.fromEntries(
    [...primaryValues, ...secondaryValues].map(({ label, measurement }) => [label, measurement.text]),
  );
}

it.each(['distance', 'lines', 'bearings', 'projection', 'conversion'])('has no %s result without inputs', (task) => {
  expect(solveTask(task, {})).toBeNull();
});

describe('distance', () => {
  it('lists the distance, the bearings and the midpoint', () => {
    expect(getValues(solveTask('distance', { points: { A: ORIGIN, B: EAST } }))).toEqual({
      Distance: '111.2 km',
      Bearing: '90° east',
      'Final bearing': '90° east',
      'Return bearing': '270° west',
      Midpoint: '0, 0.5',
    });
  });

  it('follows the unit setting', () => {
    expect(getValues(solveTask('distance', { points: { A: ORIGIN, B: EAST } }, 'imperial')).Distance).toBe('69.1 mi');
  });

  it('writes a bearing that rounds to 360° as 0°', () => {
    expect(getValues(solveTask('distance', { points: { A: ORIGIN, B: { lat: 1, lon: -0.0001 } } })).Bearing).toBe(
      '0° north',
    );
  });

  it('gives no bearing between equal points', () => {
    expect(getValues(solveTask('distance', { points: { A: EAST, B: EAST } }))).toEqual({
      Distance: '0 m',
      Bearing: '–',
    });
  });
});

describe('intersection', () => {
  it('says which line had to be extended', () => {
    const points = { A: ORIGIN, B: EAST, C: { lat: -1, lon: 2 }, D: { lat: 1, lon: 2 } };
    expect(solveTask('lines', { points }).note).toBe('It lies beyond A and B, on the extended line.');
  });

  it('explains why diverging bearings have no result', () => {
    const { failure } = solveTask('bearings', { points: { A: ORIGIN, B: EAST }, bearingTexts: { A: '315', B: '45' } });
    expect(failure).toEqual({ title: 'No intersection', message: 'The bearings lead away from each other.' });
  });
});

describe('projection', () => {
  const inputs = { points: { A: ORIGIN }, bearingTexts: { A: '0' }, distanceText: '111.195', distanceUnitM: 1000 };

  it('applies the unit of the distance field', () => {
    expect(getValues(solveTask('projection', inputs)).Destination).toBe('1, 0');
  });

  it('copies the destination without a label', async () => {
    expect(await formatClipboardText('projection', solveTask('projection', inputs))).toBe('1, 0');
  });
});

describe('number fields', () => {
  it.each([
    ['45', 45],
    [' 12,5° ', 12.5],
    ['360', 360],
    ['', null],
    ['361', null],
    ['-1', null],
    ['1e2', null],
  ])('reads the bearing %j as %j', (text, expectedDeg) => {
    expect(parseBearingField(text).value).toBe(expectedDeg);
  });

  it.each([
    ['1,500', /thousands or decimals/],
    ['20100000', /halfway around/],
    ['far', /Enter a number/],
  ])('rejects the distance %j', (distanceText, expectedError) => {
    expect(parseDistanceField({ distanceText, distanceUnitM: 1 }).error).toMatch(expectedError);
  });
});
