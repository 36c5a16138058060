import fc from 'fast-check';
import geodesic from 'geographiclib-geodesic';
import { expect, it } from 'vitest';
import { bearingArbitrary, createPositionArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { normalizeSignedDeg } from './angle';
import { computeBearingDeg, computeDestination, computeDistanceM, EARTH_RADIUS_M } from './sphere';

const referenceSphere = new geodesic.Geodesic.Geodesic(EARTH_RADIUS_M, 0);
const positions = createPositionArbitrary();

it('agrees with GeographicLib on distance within 1 cm', () => {
  const property = fc.property(positions, positions, (start, end) => {
    const expectedDistanceM = referenceSphere.Inverse(start.lat, start.lon, end.lat, end.lon).s12;
    expect(computeDistanceM(start, end)).toBeCloseTo(expectedDistanceM, 2);
  });
  fc.assert(property, SEEDED_RUN);
});

it('measures half the circumference between antipodes within 1 cm', () => {
  const property = fc.property(positions, ({ lat, lon }) => {
    expect(computeDistanceM({ lat, lon }, { lat: -lat, lon: lon + 180 })).toBeCloseTo(Math.PI * EARTH_RADIUS_M, 2);
  });
  fc.assert(property, SEEDED_RUN);
});

it('agrees with GeographicLib on the initial bearing within 0.001°', () => {
  const property = fc.property(createPositionArbitrary(89), positions, (start, end) => {
    const { s12: distanceM, azi1: expectedDeg } = referenceSphere.Inverse(start.lat, start.lon, end.lat, end.lon);
    fc.pre(distanceM > 1 && distanceM < 20_000_000);
    expect(normalizeSignedDeg(computeBearingDeg(start, end) - expectedDeg)).toBeCloseTo(0, 3);
  });
  fc.assert(property, SEEDED_RUN);
});

it('agrees with GeographicLib on the destination within 1 cm', () => {
  const property = fc.property(
    createPositionArbitrary(89),
    bearingArbitrary,
    fc.nat(20_000_000),
    (start, bearingDeg, distanceM) => {
      const { lat2: lat, lon2: lon } = referenceSphere.Direct(start.lat, start.lon, bearingDeg, distanceM);
      expect(computeDistanceM(computeDestination(start, bearingDeg, distanceM), { lat, lon })).toBeLessThan(0.01);
    },
  );
  fc.assert(property, SEEDED_RUN);
});
