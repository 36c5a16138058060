import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../text/name';
import { WORLD_BOUNDS, type TileCatalog } from './catalog';
import { PACK_ZOOM_LIMITS } from './pack';
import { TILE_SIZES } from './tile-image';
import type { MapSource } from './types';
import { findUrlTemplateProblem, isOnDomain } from './url-template';

export const CUSTOM_MAX_ZOOM_LIMITS = { ...PACK_ZOOM_LIMITS, maxZoom: 20 };

/** The stored form, which is also the form in a backup. */
export const customSourceSchema = z.object({
  // The id becomes a directory name.
  id: z.uuid(),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  urlTemplate: z.string().refine((urlTemplate) => findUrlTemplateProblem(urlTemplate) === null),
  attribution: z.string().trim().max(MAX_NAME_LENGTH),
  maxZoom: z.int().min(CUSTOM_MAX_ZOOM_LIMITS.minZoom).max(CUSTOM_MAX_ZOOM_LIMITS.maxZoom),
  tileSize: z.int().refine((tileSize) => TILE_SIZES.includes(tileSize)),
  averageTileByteCount: z.int().positive(),
  samplePosition: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
});

export type CustomSource = z.infer<typeof customSourceSchema>;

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
