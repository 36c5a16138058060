/** An `.hgt` file is a square grid of big-endian int16 meters, row 0 north, named after its southwest corner. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { LatLon } from '@tarnway/core/geo/types';
import { interpolateLinear } from '@tarnway/core/math/number';
import { once } from 'es-toolkit';

const FILE_NAME_PATTERN = /^([NS])(\d\d)([EW])(\d\d\d)/;
const BYTES_PER_SAMPLE = 2;
const VOID_SAMPLE = -32_768;

export interface ElevationModel {
  /** Null outside the tiles and beside a void. */
  getElevationM(position: LatLon): number | null;
}

interface Tile {
  south: number;
  west: number;
  sideLength: number;
  readSamples(): Buffer;
}

function openTile(filePath: string): Tile {
  const [, latHemisphere, lat, lonHemisphere, lon] =
    path.basename(filePath).toUpperCase().match(FILE_NAME_PATTERN) ?? [];
  if (!lat) throw new Error(`${filePath}: the name of an SRTM file must start with its corner, as in N47E009.hgt`);
  const { size } = statSync(filePath);
  const sideLength = Math.sqrt(size / BYTES_PER_SAMPLE);
  if (!Number.isInteger(sideLength) || sideLength < 2) {
    throw new Error(`${filePath}: ${size} bytes are not a square grid of 16-bit samples`);
  }
  return {
    south: Number(lat) * (latHemisphere === 'S' ? -1 : 1),
    west: Number(lon) * (lonHemisphere === 'W' ? -1 : 1),
    sideLength,
    readSamples: once(() => readFileSync(filePath)),
  };
}

function interpolateElevationM({ south, west, sideLength, readSamples }: Tile, { lat, lon }: LatLon): number | null {
  const x = (lon - west) * (sideLength - 1);
  const y = (south + 1 - lat) * (sideLength - 1);
  const column = Math.min(Math.floor(x), sideLength - 2);
  const topRow = Math.min(Math.floor(y), sideLength - 2);

  function readSample(sampleIndex: number): number {
    const sample = readSamples().readInt16BE(sampleIndex * BYTES_PER_SAMPLE);
    return sample === VOID_SAMPLE ? NaN : sample;
  }

  function interpolateRow(row: number): number {
    const sampleIndex = row * sideLength + column;
    return interpolateLinear(readSample(sampleIndex), readSample(sampleIndex + 1), x - column);
  }

  const elevationM = interpolateLinear(interpolateRow(topRow), interpolateRow(topRow + 1), y - topRow);
  return Number.isNaN(elevationM) ? null : elevationM;
}

export function createElevationModel(filePaths: readonly string[]): ElevationModel {
  const tilesByCorner = new Map(filePaths.map(openTile).map((tile) => [`${tile.south},${tile.west}`, tile]));
  return {
    getElevationM(position) {
      const tile = tilesByCorner.get(`${Math.floor(position.lat)},${Math.floor(position.lon)}`);
      return tile ? interpolateElevationM(tile, position) : null;
    },
  };
}
