import { describe, expect, it } from 'vitest';
import type { BoundingBox } from '../geo/types';
import { getBoxCenter } from './bounds';
import { TILE_CATALOG } from './catalog';
import { choosePackSource, findMaxZoomAt } from './map-source';
import { createBoxArea, findPlanProblem, planPack } from './pack-plan';
import { countTiles } from './tile-range';
import { findUrlTemplateProblem, isOnDomain } from './url-template';

const CHAMONIX: BoundingBox = [6.8, 45.9, 6.9, 45.95];
const YOSEMITE: BoundingBox = [-119.6, 37.7, -119.5, 37.8];

function getSource(sourceId: string) {
  return TILE_CATALOG.sources.find((source) => source.id === sourceId)!;
}

function planBox(sourceId: string, box: BoundingBox, minZoom = 10, maxZoom = 16) {
  return planPack(createBoxArea(box), { minZoom, maxZoom }, getSource(sourceId), TILE_CATALOG.elevation);
}

describe.each(TILE_CATALOG.sources)('catalog source $id', (source) => {
  it('has a valid urlTemplate', () => expect(findUrlTemplateProblem(source.urlTemplate)).toBeNull());

  it('covers its samplePosition', () => expect(findMaxZoomAt(source, source.samplePosition)).toBeGreaterThan(13));

  it('is view-only exactly if its domain is', () => {
    expect(isOnDomain(source.urlTemplate, TILE_CATALOG.viewOnlyDomains)).toBe(!source.allowsPacks);
  });
});

describe('planPack', () => {
  it('keeps every zoom where the source has full detail', () => {
    expect(planBox('topplus-open', CHAMONIX)).toMatchObject({ maxZoom: 16, detailLimitZoom: null, coverage: 'full' });
  });

  it('ends at the maximum zoom of the region', () => {
    expect(planBox('topplus-open', YOSEMITE)).toMatchObject({ maxZoom: 13, detailLimitZoom: 13 });
  });

  it('reports a lower maximum zoom in a part of the area', () => {
    expect(planBox('topplus-open', [34.9, 40, 35.1, 40.1])).toMatchObject({ maxZoom: 16, detailLimitZoom: 13 });
  });

  it('leaves out the part of the area outside the coverage', () => {
    const box: BoundingBox = [8.6, 47, 8.9, 47.1];
    expect(planBox('basemap-at', box).coverage).toBe('partial');
    expect(planBox('basemap-at', box).tileCount).toBeLessThan(planBox('topplus-open', box).tileCount / 2);
  });

  it('plans both sides of the antimeridian', () => {
    const plan = planBox('usgs-topo', [179.9, 51.5, -179.9, 51.6]);
    expect(plan.tileCount).toBe(planBox('topplus-open', [-0.1, 51.5, 0.1, 51.6]).tileCount);
  });

  it('starts at the first row for an area that reaches the pole', () => {
    expect(planBox('topplus-open', [15, 85, 15.1, 90], 10, 10).tileRanges).toMatchObject([{ minY: 0, maxY: 1 }]);
  });

  it('rejects a zoomRange outside 10-16', () => {
    expect(() => planBox('topplus-open', CHAMONIX, 10, 17)).toThrow('zoomRange must be within 10-16, got 10-17');
  });
});

describe('findPlanProblem', () => {
  it.each([
    [null, planBox('topplus-open', CHAMONIX)],
    ['viewOnly', planBox('openstreetmap', CHAMONIX)],
    ['outsideCoverage', planBox('usgs-topo', CHAMONIX)],
    ['zoomUnavailable', planBox('topplus-open', YOSEMITE, 14, 16)],
    ['tooManyTiles', planBox('topplus-open', [6, 45, 8, 47])],
    ['notEnoughSpace', planBox('topplus-open', [6, 45, 6.5, 45.5])],
  ])('returns %s', (expectedProblem, plan) => {
    expect(findPlanProblem(plan, 200_000_000)).toBe(expectedProblem);
  });

  it('counts the elevation tiles of a featured pack toward the limit', () => {
    const plan = planBox('ign-france', [2, 45, 3.226, 45.855], 16, 16);
    expect(countTiles(plan.tileRanges)).toBeLessThanOrEqual(50_000);
    expect(findPlanProblem(plan, null)).toBe('tooManyTiles');
  });
});

it.each([
  ['openstreetmap', CHAMONIX, 10, 'topplus-open'],
  ['openstreetmap', YOSEMITE, 10, 'usgs-topo'],
  ['usgs-topo', CHAMONIX, 10, 'topplus-open'],
  ['topplus-open', YOSEMITE, 10, 'topplus-open'],
  ['topplus-open', YOSEMITE, 14, 'usgs-topo'],
])('choosePackSource for %s in %j with requiredZoom %i is %s', (preferredId, box, requiredZoom, expectedId) => {
  const source = choosePackSource(getSource(preferredId), TILE_CATALOG.sources, getBoxCenter(box), requiredZoom);
  expect(source.id).toBe(expectedId);
});
