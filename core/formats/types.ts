import type { LatLon } from '../geo/types';
import type { WaypointFields } from '../route/types';
import type { ActivityType, SensorValues } from '../track/types';

export type FileFormat = 'gpx' | 'tcx' | 'fit' | 'kml' | 'kmz' | 'geojson';

/** A point of a file. A stored `TrackPoint` is assignable to it. */
export interface FilePoint extends LatLon, SensorValues {
  ele: number | null;
  timeMs: number | null;
  /** Starts at 0 and grows by 1 at each break in the line. */
  segmentIndex: number;
}

/** A track or route with at least 1 point. */
export interface FileLine {
  /** Empty if the file has none. */
  name: string;
  /** A `route` is a plan, so its times are no record of an outing. */
  kind: 'track' | 'route';
  activityType: ActivityType | null;
  points: FilePoint[];
}

export interface FileContent {
  /** The document's own title. Empty if it has none. */
  name: string;
  lines: FileLine[];
  waypoints: WaypointFields[];
}

/** Has at least 1 line or waypoint. */
export interface TrackFile extends FileContent {
  format: FileFormat;
}

/** Random access to the bytes of a file. */
export interface ByteSource {
  byteCount: number;
  /** The result is shorter than `byteCount` only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Awaited between two chunks of long work, with the completed fraction. A rejection cancels the work. */
export type ProgressCallback = (fraction: number) => void | Promise<void>;
