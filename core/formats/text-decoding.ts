import { getBOMEncoding, isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { FileError } from './file-error';
import type { ProgressCallback } from './types';

const CHUNK_BYTE_COUNT = 128 * 1024;
const HEAD_BYTE_COUNT = 4096;

/** A declaration that is legible as single bytes is not in UTF-16, although .NET programs often say so. */
const DECLARED_ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-?16)([\w.:-]+)/i;

function createDecoder(bytes: Uint8Array) {
  const declaredEncoding = DECLARED_ENCODING_PATTERN.exec(isomorphicDecode(bytes.slice(0, HEAD_BYTE_COUNT)))?.[1];
  const encoding = getBOMEncoding(bytes.slice(0, 3)) ?? declaredEncoding ?? 'utf-8';
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new FileError('unsupportedEncoding', encoding);
  }
}

export function decodeTextHead(bytes: Uint8Array): string {
  return createDecoder(bytes).decode(bytes.subarray(0, HEAD_BYTE_COUNT));
}

export async function decodeTextChunks(
  bytes: Uint8Array,
  onChunk: (text: string) => void,
  onProgress: ProgressCallback,
): Promise<void> {
  const decoder = createDecoder(bytes);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await onProgress(offset / bytes.length);
    onChunk(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true }));
  }
}
