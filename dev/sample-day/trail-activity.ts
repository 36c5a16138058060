import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { SampleTrail } from '../terrain/sample-trails';

const LEVEL_SPEEDS_MPS = { hike: 1.35, run: 3.3, bike: 7 };

/** The speed is highest on a slight descent. `gradient` is rise over run. */
export function computeTrailSpeedMps(type: SampleTrail['type'], gradient: number): number {
  return LEVEL_SPEEDS_MPS[type] / (1 + 2.5 * Math.abs(gradient + 0.05));
}

/** An outing on `trail` that slows down and works harder uphill. A ride also has cadence and power. */
export function createTrailActivity({ name, type, geometry }: SampleTrail, startMs: number) {
  let timeMs = startMs;
  let gradient = 0;
  const points = geometry.map((coordinate, index) => {
    const previous = geometry[index - 1] ?? coordinate;
    const stepM = computeDistanceM(toLatLon(previous), toLatLon(coordinate));
    gradient += 0.12 * ((Number(coordinate[2]) - Number(previous[2])) / (stepM || 1) - gradient);
    timeMs += (1000 * stepM) / computeTrailSpeedMps(type, gradient);
    const effort = Math.tanh(3 * gradient);
    const sensorValues = {
      hr: 132 + 38 * effort,
      cadence: type === 'bike' ? 82 - 16 * effort : null,
      powerW: type === 'bike' ? 180 + 170 * effort : null,
      speedSensor: null,
    };
    return { ...toLatLon(coordinate), ...sensorValues, ele: Number(coordinate[2]), timeMs, segmentIndex: 0 };
  });
  return { name, type, points };
}
