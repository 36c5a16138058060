import { toBase64 } from '@exodus/bytes/base64.js';
import { imageDimensionsFromData } from 'image-dimensions';

export const TILE_SIZES = [256, 512, 1024];
export const MAX_TILE_BYTE_COUNT = 4_000_000;

export type TileImageFormat = 'png' | 'jpeg' | 'webp';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_END_MARKER = [0xff, 0xd9];
const RIFF_SIGNATURE = [0x52, 0x49, 0x46, 0x46];
const WEBP_FORM_TYPE = [0x57, 0x45, 0x42, 0x50];
const RIFF_HEADER_BYTE_COUNT = 8;

function hasBytesAt(bytes: Uint8Array, offset: number, expected: number[]): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

/** Some tile caches pad an image with zero bytes. */
function hasTrailer(bytes: Uint8Array, trailer: number[]): boolean {
  let endOffset = bytes.length;
  while (bytes[endOffset - 1] === 0) endOffset--;
  return hasBytesAt(bytes, endOffset - trailer.length, trailer);
}

/** Returns null for a truncated image and for any other content, such as an error page. */
export function detectTileFormat(bytes: Uint8Array): TileImageFormat | null {
  if (bytes.length > MAX_TILE_BYTE_COUNT) return null;
  if (hasBytesAt(bytes, 0, PNG_SIGNATURE)) return hasTrailer(bytes, PNG_END_CHUNK) ? 'png' : null;
  if (hasBytesAt(bytes, 0, JPEG_SIGNATURE)) return hasTrailer(bytes, JPEG_END_MARKER) ? 'jpeg' : null;
  if (!hasBytesAt(bytes, 0, RIFF_SIGNATURE) || !hasBytesAt(bytes, RIFF_HEADER_BYTE_COUNT, WEBP_FORM_TYPE)) return null;
  const payloadByteCount = new DataView(bytes.buffer, bytes.byteOffset).getUint32(RIFF_SIGNATURE.length, true);
  return bytes.length >= RIFF_HEADER_BYTE_COUNT + payloadByteCount ? 'webp' : null;
}

/** Returns null unless the image is a square with one of `TILE_SIZES`. */
export function readTileSize(bytes: Uint8Array): number | null {
  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  return width === height && TILE_SIZES.includes(width) ? width : null;
}

export function toTileDataUri(bytes: Uint8Array): string {
  return `data:image/${detectTileFormat(bytes)};base64,${toBase64(bytes)}`;
}
