import { classifyActivity } from './classify';
import { createContentBuilder, parsePosition, type ContentBuilder } from './content-builder';
import { FileError } from './file-error';
import { parseElevation, parseTimeMs, toElevation } from './parse-value';
import type { FileLine, TrackFile } from './types';

const GEOJSON_TYPE_PATTERN = /^(feature(collection)?|geometrycollection|(multi)?(point|linestring|polygon))$/;
const NAME_KEYS = ['name', 'title'];
const NOTE_KEYS = ['description', 'desc', 'note', 'cmt'];
const CATEGORY_KEYS = ['kind', 'category', 'type', 'sym', 'marker-symbol', 'natural', 'amenity'];
const SPORT_KEYS = ['activity', 'sport', 'type'];

type JsonMembers = Map<string, unknown>;

/** Keys are in lower case: GIS programs export `NAME` and `Name`. A value that is no object has no members. */
function getMembers(value: unknown): JsonMembers {
  const members: JsonMembers = new Map();
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return members;
  for (const key of Object.keys(value)) members.set(key.toLowerCase(), Reflect.get(value, key));
  return members;
}

function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

function getTexts(members: JsonMembers, keys: string[]): string[] {
  return keys.map((key) => toText(members.get(key))).filter(Boolean);
}

function getType(members: JsonMembers): string {
  return toText(members.get('type')).toLowerCase();
}

function requireArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new FileError('damaged', `expected an array, got ${typeof value}`);
  return value;
}

function addSegment(builder: ContentBuilder, coordinates: unknown): void {
  builder.endSegment();
  for (const coordinate of requireArray(coordinates)) {
    const values = requireArray(coordinate);
    const point = builder.addPoint(parsePosition(values[1], values[0]));
    point.ele = typeof values[2] === 'number' ? toElevation(values[2]) : parseElevation(toText(values[2]));
  }
}

function addWaypoints(builder: ContentBuilder, coordinates: unknown[], properties: JsonMembers): void {
  const positions = coordinates.map(requireArray).map(([lon, lat]) => parsePosition(lat, lon));
  builder.addWaypoints(positions, {
    name: getTexts(properties, NAME_KEYS)[0] ?? '',
    note: getTexts(properties, NOTE_KEYS)[0] ?? '',
    category: getTexts(properties, CATEGORY_KEYS).join(' '),
  });
}

function addGeometry(builder: ContentBuilder, geometry: JsonMembers, properties: JsonMembers): void {
  const coordinates = geometry.get('coordinates');
  switch (getType(geometry)) {
    case 'point':
      return addWaypoints(builder, [coordinates], properties);
    case 'multipoint':
      return addWaypoints(builder, requireArray(coordinates), properties);
    case 'linestring':
      return addSegment(builder, coordinates);
    case 'multilinestring':
      return requireArray(coordinates).forEach((segment) => addSegment(builder, segment));
    case 'geometrycollection':
      return requireArray(geometry.get('geometries')).forEach((part) =>
        addGeometry(builder, getMembers(part), properties),
      );
  }
}

/** GeoJSON has no times. Converters from GPX list them in `coordTimes` or `coordinateProperties.times`. */
function assignTimes(line: FileLine, properties: JsonMembers): void {
  const timeLists = properties.get('coordtimes') ?? getMembers(properties.get('coordinateproperties')).get('times');
  const times: unknown[] = Array.isArray(timeLists) ? timeLists.flat() : [];
  if (times.length !== line.points.length) return;
  line.kind = 'track';
  line.points.forEach((point, index) => {
    point.timeMs = parseTimeMs(toText(times[index]));
  });
}

/** `feature` can also be a bare geometry. */
function addFeature(builder: ContentBuilder, feature: JsonMembers): void {
  if (feature.size === 0) throw new FileError('damaged', 'expected a feature object');
  const properties = getMembers(feature.get('properties'));
  const line = builder.startLine('route');
  addGeometry(builder, feature.has('geometry') ? getMembers(feature.get('geometry')) : feature, properties);
  if (line.points.length === 0) return;
  line.name = getTexts(properties, NAME_KEYS)[0] ?? '';
  line.activityType = classifyActivity(getTexts(properties, SPORT_KEYS)[0] ?? '');
  assignTimes(line, properties);
}

/** Reads a feature collection, a feature or a geometry. Polygons are ignored. */
export function readGeoJson(document: unknown): TrackFile {
  const root = getMembers(document);
  if (!GEOJSON_TYPE_PATTERN.test(getType(root))) throw new FileError('unknownFormat');
  const builder = createContentBuilder();
  const features = getType(root) === 'featurecollection' ? requireArray(root.get('features')) : [document];
  for (const feature of features) addFeature(builder, getMembers(feature));
  return { format: 'geojson', ...builder.buildContent(toText(root.get('name'))) };
}
