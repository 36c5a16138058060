import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

interface OsmEntityBase {
  id: number;
  tags?: OsmTags;
}

export interface OsmNode extends OsmEntityBase {
  type: 'node';
  lat: number;
  lon: number;
}

export interface OsmWay extends OsmEntityBase {
  type: 'way';
  refs: number[];
}

export interface OsmRelation extends OsmEntityBase {
  type: 'relation';
  members: { type: OsmEntity['type']; ref: number; role: string }[];
}

type OsmEntity = OsmNode | OsmWay | OsmRelation;

/** Calls `visitEntity` for every entity. Each call reads the data again. */
export type EntityScanner = (visitEntity: (entity: OsmEntity) => void) => Promise<void>;

/** The parser throws synchronously on invalid data, which would be an uncaught exception inside `pipe`. */
async function scanExtract(filePath: string, visitEntity: (entity: OsmEntity) => void): Promise<void> {
  const parser = new OSMTransform({ withTags: true });
  parser.on('data', (entities: OsmEntity[]) => entities.forEach(visitEntity));
  try {
    for await (const bytes of createReadStream(filePath)) parser.write(bytes);
    await finished(parser.end());
  } catch (cause) {
    throw new Error(`${filePath} is not a complete OpenStreetMap PBF file`, { cause });
  }
}

export function createExtractScanner(filePaths: readonly string[]): EntityScanner {
  return async (visitEntity) => {
    for (const filePath of filePaths) await scanExtract(filePath, visitEntity);
  };
}
