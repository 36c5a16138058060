import { sampleFractalNoise, sampleNoise, sampleRidgedNoise } from './noise';

/** Returns a signed field whose zero isoline defines valley floors. */
function sampleValleyField(x: number, y: number): number {
  return sampleFractalNoise(x / 7500, y / 7500, 2, 11);
}

/** Returns a signed field whose zero isoline defines rivers, which meander along the valley floors. */
export function sampleRiverField(x: number, y: number): number {
  return sampleValleyField(x, y) + 0.012 * sampleFractalNoise(x / 330, y / 330, 2, 80);
}

/** Returns the elevation without lake basins. */
export function sampleBaseElevationM(x: number, y: number): number {
  const valleyDistance = Math.sqrt(sampleValleyField(x, y) ** 2 + 0.035 ** 2) - 0.035;
  const relief = 1 - Math.exp(-4.2 * valleyDistance);
  const valleyFloorM =
    860 + 160 * sampleNoise(x / 9000, y / 9000, 3) + 16 * sampleFractalNoise(x / 520, y / 520, 3, 70);
  const spurM = 4 * relief * (1 - relief) * 130 * (sampleRidgedNoise(x / 1300, y / 1300, 3, 31) - 0.45);
  return valleyFloorM + spurM + relief * (330 + 1230 * sampleRidgedNoise(x / 3600, y / 3600, 5, 21));
}
