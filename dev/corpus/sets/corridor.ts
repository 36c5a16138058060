import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Coordinate } from '@tarnway/core/geo/types';
import { TILE_CATALOG } from '@tarnway/core/tiles/catalog';
import { createCorridorArea } from '@tarnway/core/tiles/corridor';
import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { PACK_ZOOM_LIMITS } from '@tarnway/core/tiles/pack';
import { createBoxArea, planPack, type PackArea } from '@tarnway/core/tiles/pack-plan';
import { containsTile } from '@tarnway/core/tiles/tile-index';
import { getTileAt } from '@tarnway/core/tiles/tile-range';
import { computeDestination } from '@tarnway/core/geo/sphere';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import type { CorpusSet } from '../corpus-set';

const ROUTE_PATH = 'routes/tour-du-mont-blanc.geojson';
const RADIUS_M = 1000;
const PROBE_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

function planArea(area: PackArea) {
  return planPack(area, PACK_ZOOM_LIMITS, TILE_CATALOG.sources[0], TILE_CATALOG.elevation);
}

export const corpusSet: CorpusSet = {
  name: 'corridor',
  requiredPaths: [ROUTE_PATH],
  async checkSet(corpusDirectory) {
    const { features } = JSON.parse(await readFile(path.join(corpusDirectory, ROUTE_PATH), 'utf8'));
    const line: Coordinate[] = features[0].geometry.coordinates;
    const corridor = planArea(createCorridorArea([line], RADIUS_M));
    const box = planArea(createBoxArea(computeBoundingBox(line)));
    const probes = line.flatMap((coordinate) =>
      PROBE_BEARINGS_DEG.map((bearingDeg) => computeDestination(toLatLon(coordinate), bearingDeg, RADIUS_M)),
    );
    const missedProbes = probes.filter(
      (probe) => !containsTile(corridor.tileRanges, getTileAt(probe, corridor.maxZoom)),
    );
    return [
      {
        name: `${ROUTE_PATH} tile count`,
        isMatch: corridor.tileCount < box.tileCount / 2,
        detail: `corridor ${corridor.tileCount}, bounding box ${box.tileCount}`,
      },
      {
        name: `${ROUTE_PATH} width`,
        isMatch: missedProbes.length === 0,
        detail: `${missedProbes.length} of ${probes.length} positions at ${RADIUS_M} m are outside the corridor`,
      },
    ];
  },
};
