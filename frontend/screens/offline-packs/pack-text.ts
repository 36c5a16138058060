import type { ZoomRange } from '@tarnway/core/tiles/types';

export function formatZoomRange({ minZoom, maxZoom }: ZoomRange): string {
  return minZoom === maxZoom ? String(minZoom) : `${minZoom}–${maxZoom}`;
}

/** Rounds down, so that 100 always means complete. */
export function toPercent(fraction: number): number {
  return Math.floor(fraction * 100);
}
