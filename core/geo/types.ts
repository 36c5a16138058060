/** WGS 84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** GeoJSON order. `ele` is meters above sea level. */
export type Coordinate = [lon: number, lat: number, ele?: number];

/** The connected parts of a line. The gap between two parts does not belong to the line. */
export type LineSegments = readonly (readonly Coordinate[])[];

/** `west` exceeds `east` when the box crosses the antimeridian. */
export type BoundingBox = [west: number, south: number, east: number, north: number];
