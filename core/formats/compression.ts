import { Deflate } from 'pako';

/**
 * The fastest settings for interpreted JavaScript: a low level, and the hash that allows a small table. The low
 * `memLevel` also ends each deflate block early, so that output comes often.
 */
export const DEFLATE_OPTIONS = { level: 2, memLevel: 5, legacyHash: true } as const;

/** Holds only the compressed bytes in memory. */
export async function gzipTexts(texts: AsyncIterable<string>): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const deflate = new Deflate({ ...DEFLATE_OPTIONS, gzip: true });
  for await (const text of texts) deflate.push(encoder.encode(text));
  deflate.push(new Uint8Array(), true);
  return deflate.result;
}
