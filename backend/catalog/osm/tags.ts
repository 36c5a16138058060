import type { RouteType } from '@tarnway/core/api/search';
import { parseElevation } from '@tarnway/core/formats/parse-value';
import type { WaypointKind } from '@tarnway/core/route/types';
import { normalizeName } from '@tarnway/core/text/normalize-text';
import type { CatalogPlace } from '../../search/place-terms';
import type { OsmNode, OsmTags } from './entities';

const ROUTE_TYPES_BY_TAG = new Map<string | undefined, RouteType>([
  ['hiking', 'hike'],
  ['foot', 'hike'],
  ['running', 'run'],
  ['bicycle', 'bike'],
  ['mtb', 'bike'],
]);

const ALTERNATE_NAME_KEY_PATTERN = /^(name:[a-z]{2,3}|(alt|int|loc|short|official)_name)$/;

function hasTag(tags: OsmTags, key: string, values: readonly string[]): boolean {
  return values.includes(tags[key] ?? '');
}

function isPeak(tags: OsmTags): boolean {
  return hasTag(tags, 'natural', ['peak', 'volcano']);
}

function isWaterSource(tags: OsmTags): boolean {
  const isUsable = tags.drinking_water !== 'no' && !hasTag(tags, 'access', ['no', 'private']);
  return isUsable && (tags.amenity === 'drinking_water' || tags.natural === 'spring');
}

export function getRouteType(tags: OsmTags): RouteType | undefined {
  return ROUTE_TYPES_BY_TAG.get(tags.route);
}

export function getRouteName({ name, from, to }: OsmTags): string | undefined {
  return name ?? (from && to && `${from} – ${to}`);
}

/** Null unless `tags` describe a summit, a hut or a water source. */
export function describeWaypoint(tags: OsmTags): { name: string; kind: WaypointKind } | null {
  const name = tags.name && normalizeName(tags.name);
  if (isPeak(tags)) return { kind: 'summit', name: name || 'Summit' };
  if (hasTag(tags, 'tourism', ['alpine_hut', 'wilderness_hut'])) return { kind: 'poi', name: name || 'Hut' };
  if (isWaterSource(tags)) return { kind: 'water', name: name || (tags.amenity ? 'Drinking water' : 'Spring') };
  return null;
}

/** Null unless the node is a named peak or settlement. */
export function convertPlaceNode({ id, lat, lon, tags = {} }: OsmNode): CatalogPlace | null {
  if (!tags.name || !(isPeak(tags) || hasTag(tags, 'place', ['city', 'town', 'village', 'hamlet']))) return null;
  return {
    id: `osm-${id}`,
    name: normalizeName(tags.name),
    kind: isPeak(tags) ? 'peak' : 'settlement',
    region: null,
    country: null,
    lat,
    lon,
    ele: isPeak(tags) ? parseElevation(tags.ele ?? '') : null,
    alternateNames: Object.entries(tags)
      .filter(([key]) => ALTERNATE_NAME_KEY_PATTERN.test(key))
      .flatMap(([, names = '']) => names.split(';')),
    population: Number.parseInt(tags.population ?? '') || 0,
  };
}
