import { assertByteCount, FileError } from './file-error';
import { hasFitSignature } from './fit-decoder';
import { readFit } from './fit-reader';
import { readGeoJson } from './geojson-reader';
import { createGpxReader } from './gpx-reader';
import { parseJson } from './json-parser';
import { createKmlReader } from './kml-reader';
import { extractKml } from './kmz-archive';
import { MAX_GPX_BYTE_COUNT, MAX_OTHER_BYTE_COUNT } from './limits';
import { scaleProgress } from './progress';
import { createTcxReader } from './tcx-reader';
import { decodeTextHead } from './text-decoding';
import type { ProgressCallback, TrackFile } from './types';
import { parseXml, type XmlReader } from './xml-parser';

const ZIP_SIGNATURE = 'PK';
/** The second form is GeoJSON with stray text before it, which gets the message for invalid JSON. */
const GEOJSON_PATTERN = /^\{|"type"\s*:\s*"Feature/;
const UNZIP_PROGRESS_FRACTION = 0.3;

const XML_FORMATS_BY_ROOT_NAME = new Map([
  ['gpx', { createReader: createGpxReader, maxByteCount: MAX_GPX_BYTE_COUNT }],
  ['trainingcenterdatabase', { createReader: createTcxReader, maxByteCount: MAX_OTHER_BYTE_COUNT }],
  ['kml', { createReader: createKmlReader, maxByteCount: MAX_OTHER_BYTE_COUNT }],
]);

function readXml(bytes: Uint8Array, onProgress: ProgressCallback): Promise<TrackFile> {
  function createReader(rootName: string): XmlReader {
    const format = XML_FORMATS_BY_ROOT_NAME.get(rootName);
    if (!format) throw new FileError(rootName === 'html' ? 'webPage' : 'unknownFormat');
    assertByteCount(bytes.length, format.maxByteCount);
    return format.createReader();
  }
  return parseXml(bytes, createReader, onProgress);
}

async function readKmz(bytes: Uint8Array, onProgress: ProgressCallback): Promise<TrackFile> {
  const kml = await extractKml(bytes, scaleProgress(onProgress, 0, UNZIP_PROGRESS_FRACTION));
  return { ...(await readXml(kml, scaleProgress(onProgress, UNZIP_PROGRESS_FRACTION, 1))), format: 'kmz' };
}

async function readByContent(bytes: Uint8Array, onProgress: ProgressCallback): Promise<TrackFile> {
  const isFit = hasFitSignature(bytes);
  const head = decodeTextHead(bytes).trimStart();
  if (!isFit && head.startsWith('<')) return readXml(bytes, onProgress);
  assertByteCount(bytes.length, MAX_OTHER_BYTE_COUNT);
  if (isFit) return readFit(bytes, onProgress);
  if (head.startsWith(ZIP_SIGNATURE)) return readKmz(bytes, onProgress);
  if (GEOJSON_PATTERN.test(head)) return readGeoJson(await parseJson(bytes, onProgress));
  throw new FileError(head === '' ? 'empty' : 'unknownFormat');
}

/** Reads GPX, TCX, FIT, KML, KMZ or GeoJSON, recognized by content. Rejects with a `FileError` for any other input. */
export async function readTrackFile(bytes: Uint8Array, onProgress: ProgressCallback = () => {}): Promise<TrackFile> {
  assertByteCount(bytes.length, MAX_GPX_BYTE_COUNT);
  const file = await readByContent(bytes, onProgress);
  if (file.lines.length === 0 && file.waypoints.length === 0) throw new FileError('noPositions');
  return file;
}
