import { normalizeSignedDeg } from './angle';
import type { LatLon } from './types';

export interface UtmPosition {
  zone: number;
  isSouthern: boolean;
  eastingM: number;
  northingM: number;
}

export interface GridPosition extends UtmPosition {
  /** The letter of the latitude band. */
  band: string;
  /** `32T MS 61634 49725` */
  mgrs: string;
}

export const MIN_UTM_LAT = -80;
export const MAX_UTM_LAT = 84;

// proj4 and mgrs are imported on first use, so that they add no work to start-up.
async function loadProjection({ zone, isSouthern }: Pick<UtmPosition, 'zone' | 'isSouthern'>) {
  const { default: proj4 } = await import('proj4');
  return proj4(`+proj=utm +datum=WGS84 +zone=${zone}${isSouthern ? ' +south' : ''}`);
}

/** Resolves to null in the polar regions, where UTM does not apply. */
export async function convertToGrid(position: LatLon): Promise<GridPosition | null> {
  if (position.lat < MIN_UTM_LAT || position.lat > MAX_UTM_LAT) return null;
  const lonLat: [number, number] = [normalizeSignedDeg(position.lon), position.lat];
  const { forward } = await import('mgrs');
  // The reference also gives the zone, with the exceptions for Norway and Svalbard.
  const mgrs = forward(lonLat).replace(/([A-Z]{2})(\d{5})(\d{5})$/, ' $1 $2 $3');
  const zone = Number.parseInt(mgrs, 10);
  const isSouthern = position.lat < 0;
  const [eastingM, northingM] = (await loadProjection({ zone, isSouthern })).forward(lonLat);
  return { zone, band: mgrs.charAt(mgrs.indexOf(' ') - 1), isSouthern, eastingM, northingM, mgrs };
}

export async function convertFromUtm(utm: UtmPosition): Promise<LatLon> {
  const [lon, lat] = (await loadProjection(utm)).inverse<[number, number]>([utm.eastingM, utm.northingM]);
  return { lat, lon };
}

/** Resolves to the center of the referenced square, or to null if `reference` is malformed. */
export async function convertFromMgrs(reference: string): Promise<LatLon | null> {
  const { toPoint } = await import('mgrs');
  try {
    const [lon, lat] = toPoint(reference);
    return { lat, lon: normalizeSignedDeg(lon) };
  } catch {
    return null;
  }
}

/** `32T 461634 5149725` */
export function formatUtm({ zone, band, eastingM, northingM }: GridPosition): string {
  return `${zone}${band} ${Math.round(eastingM)} ${Math.round(northingM)}`;
}
