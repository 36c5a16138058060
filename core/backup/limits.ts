/** Both are just below the limits of a zip file without the Zip64 extension. */
export const MAX_ARCHIVE_BYTE_COUNT = 4_000_000_000;
export const MAX_ENTRY_COUNT = 65_000;

/** For one unzipped entry: about 20 million points with sensors. */
export const MAX_ENTRY_BYTE_COUNT = 2_000_000_000;

export const MAX_DIRECTORY_BYTE_COUNT = 25_000_000;

/** Track data compresses about 4 times. The ratio applies to the bytes beyond the allowance. */
export const MAX_COMPRESSION_RATIO = 100;
export const COMPRESSION_ALLOWANCE_BYTE_COUNT = 20_000_000;

export const MAX_LINE_LENGTH = 2_000_000;

/** A restore holds one route, and all waypoints, in memory. */
export const MAX_ROUTE_COORDINATE_COUNT = 2_000_000;
export const MAX_TOTAL_WAYPOINT_COUNT = 500_000;
export const MAX_TOTAL_WAYPOINT_TEXT_LENGTH = 50_000_000;
