import { createMeasurement, MISSING_VALUE } from '../../i18n/formatter';
import type { StatisticTileProps } from '../StatisticTile';

export type LiveValueId =
  'duration' | 'distance' | 'speed' | 'pace' | 'elevation' | 'ascent' | 'hr' | 'cadence' | 'power';

// SKELETON
export function useLiveValue(id: LiveValueId): StatisticTileProps {
  return { label: id, icon: 'time', tone: 'action', measurement: createMeasurement(MISSING_VALUE) };
}
