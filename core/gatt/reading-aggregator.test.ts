import { expect, it } from 'vitest';
import { createReadingAggregator, STALE_TIMEOUT_MS } from './reading-aggregator';

it('merges the quantities of two sensors', () => {
  const aggregator = createReadingAggregator();
  aggregator.addReading('wheel', { speedSensor: 7 }, 0);
  aggregator.addReading('crank', { cadence: 85 }, 0);

  expect(aggregator.getValues(['wheel', 'crank'], 0)).toEqual({ hr: null, cadence: 85, powerW: null, speedSensor: 7 });
});

it('keeps a quantity when the sensor alternates its packets', () => {
  const aggregator = createReadingAggregator();
  aggregator.addReading('bike', { speedSensor: 7 }, 0);
  aggregator.addReading('bike', { cadence: 85 }, 500);

  expect(aggregator.getValues(['bike'], 500)).toMatchObject({ cadence: 85, speedSensor: 7 });
});

it('prefers a nonzero value to 0', () => {
  const aggregator = createReadingAggregator();
  aggregator.addReading('bike', { cadence: 0 }, 0);
  aggregator.addReading('pedals', { cadence: 85 }, 0);

  expect(aggregator.getValues(['bike', 'pedals'], 0).cadence).toBe(85);
});

it('reports a stale value as null', () => {
  const aggregator = createReadingAggregator();
  aggregator.addReading('strap', { hr: 120 }, 0);

  expect(aggregator.getValues(['strap'], STALE_TIMEOUT_MS + 1).hr).toBeNull();
});
