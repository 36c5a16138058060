import { formatDdmPosition, formatDecimalPosition, formatDmsPosition } from './format-degrees';
import type { LatLon } from './types';
import { convertToGrid, formatUtm } from './utm';

export const POSITION_FORMATS = ['decimal', 'dms', 'ddm', 'utm', 'mgrs'] as const;
export type PositionFormat = (typeof POSITION_FORMATS)[number];

/** `utm` and `mgrs` are null in the polar regions. */
export async function formatPosition(position: LatLon): Promise<Record<PositionFormat, string | null>> {
  const grid = await convertToGrid(position);
  return {
    decimal: formatDecimalPosition(position),
    dms: formatDmsPosition(position),
    ddm: formatDdmPosition(position),
    utm: grid && formatUtm(grid),
    mgrs: grid && grid.mgrs,
  };
}
