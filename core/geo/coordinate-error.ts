export type CoordinateErrorCode =
  | 'ambiguousComma'
  | 'ambiguousSpace'
  | 'conflictingSign'
  | 'invalidGridReference'
  | 'latOutOfRange'
  | 'linkWithoutPosition'
  | 'lonOutOfRange'
  | 'minutesOutOfRange'
  | 'tooLong'
  | 'unrecognized'
  | 'wrongHemisphere';

/** Text that does not name exactly one valid coordinate or position. */
export class CoordinateError extends Error {
  readonly code: CoordinateErrorCode;

  constructor(code: CoordinateErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
