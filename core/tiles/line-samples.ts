import { toLatLon } from '../geo/coordinate';
import type { Coordinate, LatLon } from '../geo/types';
import { visitLineSamples } from '../geo/visit-line-samples';

export interface LineSample extends LatLon {
  /** The index of the first coordinate of the line after this sample. */
  nextIndex: number;
}

/** Returns both ends of `line` and a position every `spacingM` along it. */
export function sampleLine(line: readonly Coordinate[], spacingM: number): LineSample[] {
  const samples: LineSample[] = [];
  visitLineSamples(line, spacingM, 0, (position, _bearingDeg, nextIndex) => samples.push({ ...position, nextIndex }));
  const end = line.at(-1);
  if (end) samples.push({ ...toLatLon(end), nextIndex: line.length });
  return samples;
}
