import { clampNumber } from '@tarnway/core/math/number';
import type { TileFrame } from './tile-frame';

/** The terrain has no detail below this distance. */
const SAMPLE_SPACING_M = 24;
/** Cubic interpolation of the one-pixel border needs two more nodes on each side. */
const NODE_MARGIN = 2;

/** A value for each pixel of a tile and of a one-pixel border around it. */
export class RasterField {
  private readonly values: Float32Array;
  private readonly stride: number;

  /**
   * Calls `sampleValue` on a coarse grid and interpolates, which is many times faster than a call per pixel.
   * Adjacent tiles share their grid nodes, so they have no seam.
   */
  constructor({ left, top, sizePx, metersPerPixel }: TileFrame, sampleValue: (x: number, y: number) => number) {
    const stepPx = 2 ** clampNumber(Math.round(Math.log2(SAMPLE_SPACING_M / metersPerPixel)), 1, 5);
    const nodeCount = sizePx / stepPx + 2 * NODE_MARGIN + 1;
    const getNodeOffsetM = (nodeIndex: number) => ((nodeIndex - NODE_MARGIN) * stepPx + 0.5) * metersPerPixel;
    const nodes = new Float32Array(nodeCount ** 2).map((_, index) =>
      sampleValue(left + getNodeOffsetM(index % nodeCount), top + getNodeOffsetM(Math.floor(index / nodeCount))),
    );
    this.stride = sizePx + 2;
    this.values = upsampleAndTranspose(
      upsampleAndTranspose(nodes, nodeCount, stepPx, this.stride),
      nodeCount,
      stepPx,
      this.stride,
    );
  }

  getValue(column: number, row: number): number {
    return this.values[(row + 1) * this.stride + column + 1] ?? 0;
  }

  /** The change of the value per pixel to the east. */
  getGradientX(column: number, row: number): number {
    return (this.getValue(column + 1, row) - this.getValue(column - 1, row)) / 2;
  }

  /** The change of the value per pixel to the south. */
  getGradientY(column: number, row: number): number {
    return (this.getValue(column, row + 1) - this.getValue(column, row - 1)) / 2;
  }

  /** The approximate distance to the line on which the field equals `level`. */
  computeIsolineDistancePx(column: number, row: number, level: number): number {
    const gradient = Math.sqrt(this.getGradientX(column, row) ** 2 + this.getGradientY(column, row) ** 2);
    return gradient > 0 ? Math.abs(this.getValue(column, row) - level) / gradient : Infinity;
  }
}

/** Interpolates each row of `nodes` with a Catmull-Rom spline, and stores it as a column. Two passes cover both axes. */
function upsampleAndTranspose(
  nodes: Float32Array,
  nodeCount: number,
  stepPx: number,
  pixelCount: number,
): Float32Array {
  const rowCount = nodes.length / nodeCount;
  const result = new Float32Array(pixelCount * rowCount);
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    const position = (pixelIndex - 1) / stepPx + NODE_MARGIN;
    const ratio = position % 1;
    const weight0 = (ratio * (ratio * (2 - ratio) - 1)) / 2;
    const weight1 = (ratio * ratio * (3 * ratio - 5) + 2) / 2;
    const weight2 = (ratio * (ratio * (4 - 3 * ratio) + 1)) / 2;
    const weight3 = (ratio * ratio * (ratio - 1)) / 2;
    for (let row = 0, index = Math.floor(position); row < rowCount; row++, index += nodeCount) {
      result[pixelIndex * rowCount + row] =
        weight0 * (nodes[index - 1] ?? 0) +
        weight1 * (nodes[index] ?? 0) +
        weight2 * (nodes[index + 1] ?? 0) +
        weight3 * (nodes[index + 2] ?? 0);
    }
  }
  return result;
}
