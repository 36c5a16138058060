export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}
