import { BYTES_PER_MEGABYTE } from './limits';

type FileErrorCode =
  | 'empty'
  | 'unknownFormat'
  | 'webPage'
  | 'archiveWithoutKml'
  | 'unsupportedEncoding'
  | 'truncated'
  | 'damaged'
  | 'invalidXml'
  | 'invalidJson'
  | 'invalidPosition'
  | 'noPositions'
  | 'tooLarge'
  | 'tooLargeUnzipped'
  | 'tooManyPoints'
  | 'tooManyWaypoints'
  | 'tooManySegments'
  | 'tooManyValues'
  | 'tooDeep';

/** The refusal of a file. `detail` is the offending value or the exceeded limit. */
export class FileError extends Error {
  readonly code: FileErrorCode;
  readonly detail: string | number;

  constructor(code: FileErrorCode, detail: string | number = '') {
    super(`file refused with code ${code} and detail "${detail}"`);
    this.code = code;
    this.detail = detail;
  }
}

export function assertByteCount(byteCount: number, maxByteCount: number, code: FileErrorCode = 'tooLarge'): void {
  if (byteCount > maxByteCount) throw new FileError(code, maxByteCount / BYTES_PER_MEGABYTE);
}
