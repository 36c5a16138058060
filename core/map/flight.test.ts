import { expect, it } from 'vitest';
import { normalizeSignedDeg } from '../geo/angle';
import { computeDistanceM } from '../geo/sphere';
import { planFlight } from './flight';

const createEquatorLine = (startLon, endLon) => [
  [
    [startLon, 0],
    [endLon, 0],
  ],
];

it('flies from the start of the line to its end', () => {
  const flight = planFlight(createEquatorLine(0, 0.05));

  expect(computeDistanceM(flight.getPose(0).position, { lat: 0, lon: 0 })).toBeLessThan(15);
  expect(computeDistanceM(flight.getPose(flight.durationS).position, { lat: 0, lon: 0.05 })).toBeLessThan(15);
});

it('keeps the general direction through switchbacks', () => {
  const switchbacks = Array.from({ length: 60 }, (_, index) => [(index % 2) * 0.001, index * 0.0003]);
  const flight = planFlight([switchbacks]);

  for (let timeS = 0; timeS < flight.durationS; timeS += 0.1) {
    expect(Math.abs(normalizeSignedDeg(flight.getPose(timeS).bearingDeg))).toBeLessThan(15);
  }
});

it('flies a 200 km line in 90 s, from higher up', () => {
  const flight = planFlight(createEquatorLine(0, 1.8));

  expect(flight.durationS).toBe(90);
  expect(flight.zoom).toBeLessThan(planFlight(createEquatorLine(0, 0.05)).zoom - 3);
});

it('stays on the line across the antimeridian', () => {
  const flight = planFlight(createEquatorLine(179.98, -179.98));

  expect(computeDistanceM(flight.getPose(flight.durationS / 2).center, { lat: 0, lon: 180 })).toBeLessThan(1);
});

it('returns null for a line without length', () => {
  expect(planFlight(createEquatorLine(8, 8))).toBeNull();
});
