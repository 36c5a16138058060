import { FileError } from './file-error';
import { MAX_NESTING_DEPTH, MAX_POINT_COUNT } from './limits';
import { decodeTextChunks } from './text-decoding';
import type { ProgressCallback } from './types';

/** Each point is one array. The remainder allows for features and their properties. */
const MAX_CONTAINER_COUNT = 2 * MAX_POINT_COUNT;
/** Keys, strings and non-finite numbers: a time for each point, and the properties of the features. */
const MAX_TOKEN_COUNT = 3 * MAX_POINT_COUNT;
const MAX_VALUE_COUNT = 10 * MAX_POINT_COUNT;

const STRING_OR_NON_FINITE_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|NaN|-?Infinity/g;

/** Python writes `NaN` for a missing value, which JSON does not allow. */
function replaceNonFiniteNumbers(json: string): string {
  if (!json.includes('NaN') && !json.includes('Infinity')) return json;
  return json.replace(STRING_OR_NON_FINITE_PATTERN, (token) => (token.startsWith('"') ? token : 'null'));
}

/** Checks nesting and the number of values first, because `JSON.parse` has no limits and cannot stop. */
export async function parseJson(bytes: Uint8Array, onProgress: ProgressCallback): Promise<unknown> {
  const chunks: string[] = [];
  let depth = 0;
  let containerCount = 0;
  let tokenCount = 0;
  let valueCount = 0;
  let isInString = false;
  let isEscaped = false;

  function openContainer(): void {
    if (++depth > MAX_NESTING_DEPTH) throw new FileError('tooDeep', MAX_NESTING_DEPTH);
    if (++containerCount > MAX_CONTAINER_COUNT) throw new FileError('tooManyPoints', MAX_POINT_COUNT);
  }

  function toggleString(): void {
    isInString = !isInString;
    if (isInString) tokenCount++;
  }

  function scanChunk(chunk: string): void {
    chunks.push(chunk);
    for (let index = 0; index < chunk.length; index++) {
      const character = chunk[index];
      if (isEscaped) isEscaped = false;
      else if (character === '"') toggleString();
      else if (isInString) isEscaped = character === '\\';
      else if (character === ',') valueCount++;
      else if (character === '[' || character === '{') openContainer();
      else if (character === ']' || character === '}') depth--;
      else if (character === 'N' || character === 'I') tokenCount++;
    }
    if (tokenCount > MAX_TOKEN_COUNT || valueCount > MAX_VALUE_COUNT) throw new FileError('tooManyValues');
  }

  await decodeTextChunks(bytes, scanChunk, onProgress);
  try {
    return JSON.parse(replaceNonFiniteNumbers(chunks.join('')));
  } catch (error) {
    throw new FileError(depth > 0 ? 'truncated' : 'invalidJson', String(error));
  }
}
