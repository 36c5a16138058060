import { expect, it } from 'vitest';
import { hasDurationElapsed } from './elapsed-time';

const START_MS = 100_000;

it('is false before durationMs has passed', () => {
  expect(hasDurationElapsed(1000, START_MS, START_MS + 999)).toBe(false);
});

it('is true at exactly durationMs', () => {
  expect(hasDurationElapsed(1000, START_MS, START_MS + 1000)).toBe(true);
});

it('is true after the clock is set back by durationMs', () => {
  expect(hasDurationElapsed(1000, START_MS, START_MS - 1000)).toBe(true);
});
