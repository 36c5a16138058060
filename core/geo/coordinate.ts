import type { Coordinate, LatLon } from './types';

export function toLatLon(coordinate: Coordinate): LatLon {
  return { lat: coordinate[1], lon: coordinate[0] };
}

export function toCoordinate({ lat, lon, ele }: LatLon & { ele?: number | null }): Coordinate {
  return ele === null || ele === undefined ? [lon, lat] : [lon, lat, ele];
}
