/** Reads an extract in three passes (relations, ways, nodes), and keeps only what the routes refer to. */
import type { RouteType } from '@tarnway/core/api/search';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { WaypointFields } from '@tarnway/core/route/types';
import type { CatalogPlace } from '../../search/place-terms';
import type { CatalogSource } from '../catalog-route';
import { chainLines } from '../chain-lines';
import type { ProgressLogger, SkippedItem } from '../import-report';
import { createWaypointFinder } from '../waypoint-finder';
import type { EntityScanner, OsmRelation, OsmWay } from './entities';
import { joinWays } from './join-ways';
import { convertPlaceNode, describeWaypoint, getRouteName, getRouteType } from './tags';

const MAX_WAYPOINT_OFFSET_M = 100;
const SIDE_ROLE_PATTERN = /alternat|approach|connection|excursion|link|shortcut|variant/;
const DIRECTION_ROLE_PATTERN = /forward|backward/;

interface RouteRelation extends Pick<OsmRelation, 'id' | 'members'> {
  name: string;
  type: RouteType;
}

async function readRelations(scanEntities: EntityScanner) {
  const relationsById = new Map<number, OsmRelation & { routeType: RouteType }>();
  await scanEntities((entity) => {
    const routeType = entity.type === 'relation' && getRouteType(entity.tags ?? {});
    if (routeType) relationsById.set(entity.id, { ...entity, routeType });
  });

  const relations: RouteRelation[] = [];
  const skippedItems: SkippedItem[] = [];
  for (const { id, tags = {}, members: allMembers, routeType } of relationsById.values()) {
    const name = getRouteName(tags);
    const members = allMembers.filter(({ type, role }) => type === 'way' && !SIDE_ROLE_PATTERN.test(role));
    if (!name) skippedItems.push({ label: `relation ${id}`, reason: 'no name' });
    else if (tags.state === 'proposed') skippedItems.push({ label: name, reason: 'only proposed' });
    else if (members.length === 0) skippedItems.push({ label: name, reason: 'no main ways of its own' });
    else relations.push({ id, name, type: routeType, members });
  }
  return { relations, skippedItems };
}

async function readWays(scanEntities: EntityScanner, relations: readonly RouteRelation[]) {
  const memberIds = new Set(relations.flatMap(({ members }) => members.map(({ ref }) => ref)));
  const waysById = new Map<number, OsmWay>();
  await scanEntities((entity) => {
    if (entity.type !== 'way') return;
    if (describeWaypoint(entity.tags ?? {})) waysById.set(entity.id, entity);
    else if (memberIds.has(entity.id)) waysById.set(entity.id, { ...entity, tags: undefined });
  });
  return waysById;
}

async function readNodes(scanEntities: EntityScanner, ways: readonly OsmWay[]) {
  const wayNodeIds = new Set(ways.flatMap(({ refs }) => refs));
  const coordinatesById = new Map<number | undefined, Coordinate>();
  const waypointsById = new Map<number, WaypointFields>();
  const placesById = new Map<number, CatalogPlace>();
  await scanEntities((entity) => {
    if (entity.type !== 'node') return;
    const { id, lat, lon, tags } = entity;
    if (wayNodeIds.has(id)) coordinatesById.set(id, [lon, lat]);
    const waypoint = tags && describeWaypoint(tags);
    if (waypoint) waypointsById.set(id, { ...waypoint, lat, lon, note: '' });
    const place = convertPlaceNode(entity);
    if (place) placesById.set(id, place);
  });

  // A hut is often mapped as the outline of its building.
  const outlineWaypoints = ways.flatMap(({ tags, refs }) => {
    const waypoint = tags && describeWaypoint(tags);
    const corner = coordinatesById.get(refs[0]);
    return waypoint && corner ? { ...waypoint, ...toLatLon(corner), note: '' } : [];
  });
  return {
    coordinatesById,
    waypoints: [...waypointsById.values(), ...outlineWaypoints],
    places: [...placesById.values()],
  };
}

export async function readExtract(scanEntities: EntityScanner, logProgress: ProgressLogger) {
  logProgress('Pass 1 of 3: reading route relations');
  const { relations, skippedItems } = await readRelations(scanEntities);
  logProgress(`Pass 2 of 3: reading the ways of ${relations.length} relations`);
  const waysById = await readWays(scanEntities, relations);
  logProgress(`Pass 3 of 3: reading the nodes of ${waysById.size} ways`);
  const { coordinatesById, waypoints, places } = await readNodes(scanEntities, [...waysById.values()]);
  const findWaypoints = createWaypointFinder(waypoints, MAX_WAYPOINT_OFFSET_M);

  const sources: CatalogSource[] = [];
  for (const { id, name, type, members } of relations) {
    const ways = members.flatMap(({ ref, role }) => {
      const nodeIds = waysById.get(ref)?.refs;
      const isPresent = nodeIds?.every((nodeId) => coordinatesById.has(nodeId));
      return nodeIds && isPresent ? { nodeIds, isOneDirectional: DIRECTION_ROLE_PATTERN.test(role) } : [];
    });
    const lines = joinWays(ways).map((nodeIds) =>
      nodeIds.map((nodeId) => coordinatesById.get(nodeId)).filter((coordinate) => coordinate !== undefined),
    );
    if (lines.length === 0) skippedItems.push({ label: name, reason: 'all ways are outside the extract' });
    else
      sources.push({
        id: `osm-${id}`,
        name,
        type,
        lines: chainLines(lines),
        isClipped: ways.length < members.length,
        findWaypoints,
      });
  }
  return { sources, places, skippedItems };
}
