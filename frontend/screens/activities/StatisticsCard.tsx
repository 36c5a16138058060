import { memo } from 'react';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { StatisticTile } from '../../components/StatisticTile';
import type { ActivityDetail } from '../../features/activities/types';
import { useFormatter } from '../../hooks/useFormatter';
import { listStatisticTiles } from './statistic-tiles';

export const StatisticsCard = memo(function StatisticsCard({ activity }: { activity: ActivityDetail }) {
  const formatter = useFormatter();
  return (
    <Card variant="compact">
      <Grid>
        {listStatisticTiles(activity, formatter).map((tile) => (
          <StatisticTile key={tile.label} {...tile} />
        ))}
      </Grid>
    </Card>
  );
});
