import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import { measureArc } from '@tarnway/core/geo/great-circle';
import { parseGridReference } from '@tarnway/core/geo/parse-grid-reference';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import { convertFromUtm, convertToGrid } from '@tarnway/core/geo/utm';
import { autoType, csvParse } from 'd3-dsv';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const INVERSE_PATH = 'geodesy/inverse_sphere.csv';
const UTM_PATH = 'geodesy/utm.csv';
const LENGTH_TOLERANCE_M = 0.01;
const BEARING_TOLERANCE_DEG = 0.001;
const MGRS_TOLERANCE_M = 1;

type InverseRow = Record<'lat1' | 'lon1' | 'lat2' | 'lon2' | 'distance_m' | 'initial_bearing_deg', number>;
type UtmRow = Record<'lat' | 'lon' | 'zone' | 'easting_m' | 'northing_m', number> &
  Record<'hemisphere' | 'mgrs', string>;

async function readRows<Row extends object>(path: string): Promise<Row[]> {
  return csvParse<Row, string>(await readFile(path, 'utf8'), autoType);
}

function createResult(name: string, isMatch: boolean, expected: object, actual: object | null): CorpusResult {
  return {
    name,
    isMatch,
    detail: isMatch ? undefined : `expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
  };
}

function checkInverseRow(row: InverseRow, rowIndex: number): CorpusResult {
  const arc = measureArc({ lat: row.lat1, lon: row.lon1 }, { lat: row.lat2, lon: row.lon2 });
  // No bearing is unique for coincident points, for antipodes or at a pole.
  const bearingErrorDeg =
    arc.course && Math.abs(row.lat1) < 90
      ? normalizeSignedDeg(arc.course.initialBearingDeg - row.initial_bearing_deg)
      : 0;
  const isMatch =
    Math.abs(arc.distanceM - row.distance_m) <= LENGTH_TOLERANCE_M &&
    Math.abs(bearingErrorDeg) <= BEARING_TOLERANCE_DEG;
  return createResult(`${INVERSE_PATH} row ${rowIndex + 1}`, isMatch, row, arc);
}

/** The difference in meters, which is infinite between two different 100 km squares. */
function compareMgrsM(first: string, second: string): number {
  const [firstText, secondText] = [first.replaceAll(' ', '').padStart(15, '0'), second.padStart(15, '0')];
  const compareDigits = (start: number) =>
    Math.abs(Number(firstText.slice(start, start + 5)) - Number(secondText.slice(start, start + 5)));
  return firstText.slice(0, 5) === secondText.slice(0, 5) ? Math.max(compareDigits(5), compareDigits(10)) : Infinity;
}

async function checkUtmRow(row: UtmRow, rowIndex: number): Promise<CorpusResult> {
  const expectedUtm = {
    zone: row.zone,
    isSouthern: row.hemisphere === 'S',
    eastingM: row.easting_m,
    northingM: row.northing_m,
  };
  const grid = await convertToGrid(row);
  const utmPosition = await convertFromUtm(expectedUtm);
  const mgrsPosition = await parseGridReference(row.mgrs);
  const isMatch =
    grid?.zone === expectedUtm.zone &&
    grid.isSouthern === expectedUtm.isSouthern &&
    Math.hypot(grid.eastingM - row.easting_m, grid.northingM - row.northing_m) <= LENGTH_TOLERANCE_M &&
    compareMgrsM(grid.mgrs, row.mgrs) <= MGRS_TOLERANCE_M &&
    computeDistanceM(utmPosition, row) <= LENGTH_TOLERANCE_M &&
    mgrsPosition !== null &&
    computeDistanceM(mgrsPosition, row) <= MGRS_TOLERANCE_M;
  return createResult(`${UTM_PATH} row ${rowIndex + 1}`, isMatch, row, { grid, utmPosition, mgrsPosition });
}

export const corpusSet: CorpusSet = {
  name: 'geodesy',
  requiredPaths: [INVERSE_PATH, UTM_PATH],
  async checkSet(corpusDirectory) {
    const inverseRows = await readRows<InverseRow>(join(corpusDirectory, INVERSE_PATH));
    const utmRows = await readRows<UtmRow>(join(corpusDirectory, UTM_PATH));
    return [...inverseRows.map(checkInverseRow), ...(await Promise.all(utmRows.map(checkUtmRow)))];
  },
};
