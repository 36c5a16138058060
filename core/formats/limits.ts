export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_GPX_BYTE_COUNT = 60 * BYTES_PER_MEGABYTE;
/** For every format except GPX, and for the unzipped document of a KMZ file. */
export const MAX_OTHER_BYTE_COUNT = 25 * BYTES_PER_MEGABYTE;

/** The counts apply to a whole file. */
export const MAX_POINT_COUNT = 250_000;
export const MAX_WAYPOINT_COUNT = 5000;
export const MAX_SEGMENT_COUNT = 5000;
export const MAX_NESTING_DEPTH = 64;
