import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { expect, it, onTestFinished } from 'vitest';
import { createExtractScanner } from './entities';
import { readExtract } from './read-extract';

const STRINGS = ['', 'route', 'hiking', 'name', 'Fürstensteig'];

/** Each field is `[number, type, value]`, with the numbers of OpenStreetMap's fileformat.proto and osmformat.proto. */
function encodeMessage(...fields) {
  const pbf = new Pbf();
  for (const [fieldNumber, type, value] of fields) pbf[`write${type}`](fieldNumber, value);
  return pbf.finish();
}

function encodeFileBlock(type, message) {
  const blob = encodeMessage([2, 'VarintField', message.length], [3, 'BytesField', deflateSync(message)]);
  const header = encodeMessage([1, 'StringField', type], [3, 'VarintField', blob.length]);
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

/** A hiking relation of one way with two nodes. Ids and coordinates are deltas, in units of 100 nanodegrees. */
function encodeExtract() {
  const nodes = encodeMessage(
    [1, 'PackedSVarint', [1, 1]],
    [8, 'PackedSVarint', [470_000_000, 0]],
    [9, 'PackedSVarint', [90_000_000, 100_000]],
  );
  const way = encodeMessage([1, 'VarintField', 5], [8, 'PackedSVarint', [1, 1]]);
  const relation = encodeMessage(
    [1, 'VarintField', 7],
    [2, 'PackedVarint', [1, 3]],
    [3, 'PackedVarint', [2, 4]],
    [8, 'PackedVarint', [0]],
    [9, 'PackedSVarint', [5]],
    [10, 'PackedVarint', [1]],
  );
  const block = encodeMessage(
    [1, 'BytesField', encodeMessage(...STRINGS.map((text) => [1, 'StringField', text]))],
    ...[nodes, way, relation].map((entity, index) => [
      2,
      'BytesField',
      encodeMessage([2 + index, 'BytesField', entity]),
    ]),
  );
  const header = encodeMessage([4, 'StringField', 'OsmSchema-V0.6'], [4, 'StringField', 'DenseNodes']);
  return Buffer.concat([encodeFileBlock('OSMHeader', header), encodeFileBlock('OSMData', block)]);
}

async function readBytes(bytes) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tarnway-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'extract.osm.pbf');
  await writeFile(filePath, bytes);
  return readExtract(createExtractScanner([filePath]), () => {});
}

it('reads a route from a PBF file', async () => {
  const { sources } = await readBytes(encodeExtract());
  expect(sources).toMatchObject([{ name: 'Fürstensteig', type: 'hike' }]);
});

it('refuses a truncated PBF file', async () => {
  await expect(readBytes(encodeExtract().subarray(0, -10))).rejects.toThrow('is not a complete OpenStreetMap PBF file');
});
