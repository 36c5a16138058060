import { toBase64 } from '@exodus/bytes/base64.js';
import { imageDimensionsFromData } from 'image-dimensions';

export const TILE_SIZES = [256, 512, 1024];
export const MAX_TILE_BYTE_COUNT = 4_000_000;

type TileImageFormat = 'png' | 'jpeg' | 'webp';

const HEADER_BYTE_COUNT = 64;
const PNG_SIGNATURE_BYTE_COUNT = 8;
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;
const PNG_END_CHUNK_TYPE = 0x49454e44;
const JPEG_END_MARKER = 0xffd9;
const RIFF_HEADER_BYTE_COUNT = 8;

function isCompletePng(view: DataView): boolean {
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  while (offset + PNG_CHUNK_OVERHEAD <= view.byteLength) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK_TYPE) return true;
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

/** Some tile caches pad an image with zero bytes. */
function isCompleteJpeg(view: DataView): boolean {
  let endOffset = view.byteLength;
  while (view.getUint8(endOffset - 1) === 0) endOffset--;
  return view.getUint16(endOffset - 2) === JPEG_END_MARKER;
}

function isCompleteWebp(view: DataView): boolean {
  return view.byteLength >= RIFF_HEADER_BYTE_COUNT + view.getUint32(4, true);
}

const COMPLETENESS_CHECKS = { png: isCompletePng, jpeg: isCompleteJpeg, webp: isCompleteWebp };

/** Returns null for a truncated image and for any other content, such as an error page. Decodes no pixels. */
export function detectTileFormat(bytes: Uint8Array): TileImageFormat | null {
  if (bytes.length > MAX_TILE_BYTE_COUNT) return null;
  // The library copies its input, and only a JPEG can need more than its first bytes.
  const format = (imageDimensionsFromData(bytes.subarray(0, HEADER_BYTE_COUNT)) ?? imageDimensionsFromData(bytes))
    ?.type;
  if (format !== 'png' && format !== 'jpeg' && format !== 'webp') return null;
  return COMPLETENESS_CHECKS[format](new DataView(bytes.buffer, bytes.byteOffset, bytes.length)) ? format : null;
}

/** Returns null unless the image is a square with one of `TILE_SIZES`. */
export function readTileSize(bytes: Uint8Array): number | null {
  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  return width === height && TILE_SIZES.includes(width) ? width : null;
}

export function toTileDataUri(bytes: Uint8Array): string {
  return `data:image/${detectTileFormat(bytes)};base64,${toBase64(bytes)}`;
}
