import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { toRouteLine } from '@tarnway/core/formats/file-line';
import { readTrackFile } from '@tarnway/core/formats/read-track-file';
import type { Fix } from '@tarnway/core/track/types';
import { median } from 'es-toolkit';
import { generateWalkWithRests, measureFilterErrors } from '../../gps/filter-evaluation';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const SEED_COUNT = 10;

async function generateWalks(routesDirectory: string): Promise<Fix[][]> {
  const walks = [];
  for (const fileName of await readdir(routesDirectory)) {
    const [line] = (await readTrackFile(await readFile(path.join(routesDirectory, fileName)))).lines;
    if (line?.points.every(({ ele }) => ele !== null))
      walks.push(generateWalkWithRests(toRouteLine(line.points).geometry));
  }
  return walks;
}

function checkWalks(walks: Fix[][], hasSpeed: boolean): CorpusResult[] {
  const errors = walks.flatMap((walk, walkIndex) =>
    Array.from({ length: SEED_COUNT }, (_, seedIndex) =>
      measureFilterErrors(walk, 1 + walkIndex * SEED_COUNT + seedIndex, hasSpeed),
    ),
  );
  const ascentErrorsM = errors.map(({ ascentM }) => ascentM);
  const limitPercent = hasSpeed ? 2 : 4;
  const figures: [label: string, value: number, limit: number][] = [
    ['maximum distance error in percent', Math.max(...errors.map((error) => error.distancePercent)), limitPercent],
    ['maximum moving time error in percent', Math.max(...errors.map((error) => error.movingTimePercent)), limitPercent],
    ['maximum ascent error in meters', Math.max(...ascentErrorsM), 130],
    ['median ascent error in meters', median(ascentErrorsM), 45],
  ];
  return figures.map(([label, value, limit]) => ({
    name: `${errors.length} noisy walks ${hasSpeed ? 'with' : 'without'} speed`,
    isMatch: value <= limit,
    detail: `${label} is ${value.toFixed(1)}, limit ${limit}`,
  }));
}

export const corpusSet: CorpusSet = {
  name: 'fix-filter',
  requiredPaths: ['routes'],
  async checkSet(corpusDirectory) {
    const walks = await generateWalks(path.join(corpusDirectory, 'routes'));
    return [...checkWalks(walks, true), ...checkWalks(walks, false)];
  },
};
