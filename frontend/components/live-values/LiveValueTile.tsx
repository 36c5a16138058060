import { StatisticTile } from '../StatisticTile';
import { useLiveValue, type LiveValueId } from './useLiveValue';

export function LiveValueTile({ id }: { id: LiveValueId }) {
  return <StatisticTile {...useLiveValue(id)} />;
}
