/** WGS 84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** GeoJSON order. `ele` is meters above sea level. */
export type Coordinate = [lon: number, lat: number, ele?: number];

/** `west` exceeds `east` when the box crosses the antimeridian. */
export type BoundingBox = [west: number, south: number, east: number, north: number];
