import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './angle';
import { CoordinateError } from './coordinate-error';
import { METERS_PER_DEGREE } from './sphere';
import type { LatLon } from './types';
import { convertFromMgrs, convertFromUtm, MAX_UTM_LAT, MIN_UTM_LAT } from './utm';

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_DEG = 8;
const BAND_TOLERANCE_DEG = 0.1;
const ZONE_COUNT = 60;
const MAX_MERIDIAN_OFFSET_M = 400_000;
const MAX_NORTHING_M = 10_000_000;

const ZONE_AND_BAND = String.raw`^(?:ZONE )?(\d{1,2}) ?([A-Z])`;
const FRACTION = String.raw`(?:[.,]\d{1,3})?`;
const UTM_PATTERN = new RegExp(
  String.raw`${ZONE_AND_BAND}[ ,]*(?:E ?)?(\d{6,7}${FRACTION})(?: ?M)?(?: ?E)?[ ,;/]+` +
    String.raw`(?:N ?)?(\d{1,8}${FRACTION})(?: ?M)?(?: ?N)?$`,
);
const MGRS_PATTERN = new RegExp(String.raw`${ZONE_AND_BAND} ?[A-Z]{2} ?(\d{2,10})(?: (\d{2,5}))?$`);

export interface GridReading extends LatLon {
  /** The position if the `S` of a UTM reference, which was read as a band, meant the southern hemisphere. */
  southernPosition?: LatLon;
}

function isInBand({ lat }: LatLon, band: string): boolean {
  const southLat = MIN_UTM_LAT + BANDS.indexOf(band) * BAND_HEIGHT_DEG;
  const northLat = band === 'X' ? MAX_UTM_LAT : southLat + BAND_HEIGHT_DEG;
  return BANDS.includes(band) && lat >= southLat - BAND_TOLERANCE_DEG && lat <= northLat + BAND_TOLERANCE_DEG;
}

function isInZone({ lat, lon }: LatLon, zone: number): boolean {
  const offsetDeg = Math.abs(normalizeSignedDeg(lon - (zone * 6 - 183)));
  const isUtmLatitude = lat >= MIN_UTM_LAT - BAND_TOLERANCE_DEG && lat <= MAX_UTM_LAT + BAND_TOLERANCE_DEG;
  return isUtmLatitude && offsetDeg * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE) <= MAX_MERIDIAN_OFFSET_M;
}

async function readUtm([, zone, band = '', easting = '', northing = '']: RegExpExecArray): Promise<GridReading | null> {
  const eastingM = Number(easting.replace(',', '.'));
  const northingM = Number(northing.replace(',', '.'));
  if (northingM > MAX_NORTHING_M) return null;
  const utm = { zone: Number(zone), eastingM, northingM };
  const position = await convertFromUtm({ ...utm, isSouthern: band < 'N' });
  // N and S name a hemisphere if the northing does not lie in the band of that letter.
  if (band !== 'S') return isInBand(position, band) || band === 'N' ? position : null;
  const southernPosition = await convertFromUtm({ ...utm, isSouthern: true });
  return isInBand(position, band) ? { ...position, southernPosition } : southernPosition;
}

async function readMgrs([reference, , band = '', easting = '', northing]: RegExpExecArray): Promise<LatLon | null> {
  if (northing && northing.length !== easting.length) return null;
  const position = await convertFromMgrs(reference);
  return position && isInBand(position, band) ? position : null;
}

/** Reads normalized `text` as UTM or MGRS. Resolves to null if it has the form of neither. */
export async function parseGridReference(text: string): Promise<GridReading | null> {
  const utmMatch = UTM_PATTERN.exec(text);
  const match = utmMatch ?? MGRS_PATTERN.exec(text);
  if (!match) return null;
  const zone = Number(match[1]);
  const readPosition = utmMatch ? readUtm : readMgrs;
  const position = zone >= 1 && zone <= ZONE_COUNT ? await readPosition(match) : null;
  if (position && isInZone(position, zone)) return position;
  throw new CoordinateError('invalidGridReference', `text names no position in its zone and band: ${text}`);
}
