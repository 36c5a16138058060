import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../text/name';
import { createIntegerSchema, latLonSchema } from '../validation/schemas';
import { WORLD_BOUNDS, type TileCatalog } from './catalog';
import { PACK_ZOOM_LIMITS } from './pack';
import { TILE_SIZES } from './tile-image';
import type { MapSource } from './types';
import { findUrlTemplateProblem, isOnDomain } from './url-template';

export const CUSTOM_MAX_ZOOM_LIMITS = { ...PACK_ZOOM_LIMITS, maxZoom: 20 };

/** The stored form, which is also the form in a backup. */
export const customSourceSchema = v.object({
  // The id becomes a directory name.
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)),
  urlTemplate: v.pipe(
    v.string(),
    v.check((urlTemplate) => findUrlTemplateProblem(urlTemplate) === null),
  ),
  attribution: v.pipe(v.string(), v.trim(), v.maxLength(MAX_NAME_LENGTH)),
  maxZoom: createIntegerSchema(CUSTOM_MAX_ZOOM_LIMITS.minZoom, CUSTOM_MAX_ZOOM_LIMITS.maxZoom),
  tileSize: v.picklist(TILE_SIZES),
  averageTileByteCount: createIntegerSchema(1),
  samplePosition: latLonSchema,
});

export type CustomSource = v.InferOutput<typeof customSourceSchema>;

export function toMapSource({ maxZoom, ...fields }: CustomSource, catalog: TileCatalog): MapSource {
  return {
    ...fields,
    kind: 'custom',
    attribution: fields.attribution || fields.name,
    regions: [{ bounds: WORLD_BOUNDS, maxZoom }],
    coverageName: null,
    allowsPacks: !isOnDomain(fields.urlTemplate, catalog.viewOnlyDomains),
  };
}
