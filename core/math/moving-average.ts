/** Returns a function that adds a sample and gives the mean of the samples of the last `windowMs`. */
export function createMovingAverage(windowMs: number) {
  let samples: { value: number; timeMs: number }[] = [];
  return function addSample(value: number, timeMs: number): number {
    samples = [...samples.filter((sample) => Math.abs(timeMs - sample.timeMs) < windowMs), { value, timeMs }];
    return samples.reduce((sum, sample) => sum + sample.value, 0) / samples.length;
  };
}
