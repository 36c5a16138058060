import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSystemClock } from './system-clock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([
  [10, 0],
  [50, 1],
])('after %i ms of work, yields through %i timers', async (workMs, expectedTimerCount) => {
  const clock = createSystemClock();
  void clock.yieldToEventLoop();
  await vi.advanceTimersByTimeAsync(workMs);

  void clock.yieldToEventLoop();

  expect(vi.getTimerCount()).toBe(expectedTimerCount);
});
