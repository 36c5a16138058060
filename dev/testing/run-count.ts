/** `npm run test:faults` sets `FAULT_RUN_FACTOR`. The seeds stay the same. */
export function scaleRunCount(quickRunCount: number): number {
  return Math.ceil(quickRunCount * Number(process.env.FAULT_RUN_FACTOR ?? 1));
}
