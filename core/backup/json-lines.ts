import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { BackupError } from './backup-error';
import { MAX_LINE_LENGTH } from './limits';

function assertLineLength(line: string): void {
  if (line.length <= MAX_LINE_LENGTH) return;
  throw new BackupError('damaged', `line length must be at most ${MAX_LINE_LENGTH}, got ${line.length}`);
}

function parseLine(line: string): unknown {
  assertLineLength(line);
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new BackupError('damaged', `line is not JSON: ${String(error)}`);
  }
}

/** Yields the value of each line of UTF-8 JSON Lines text. */
export async function* parseJsonLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<unknown> {
  const decoder = new TextDecoder();
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    assertLineLength(partialLine);
    for (const line of lines) yield parseLine(line);
  }
  if (partialLine !== '') yield parseLine(partialLine);
}
