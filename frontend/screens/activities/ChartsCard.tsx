import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { TitleBlock } from '../../components/TitleBlock';
import type { ActivityDetail } from '../../features/activities/types';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration } from '../../i18n/formatter';
import { ActivityCharts } from './ActivityCharts';
import { ActivityThumbnail } from './ActivityThumbnail';
import { listChartNames } from './chart-definitions';
import type { ChartCursor } from './useChartCursor';

/** The small track repeats the map's cursor, because the map has usually scrolled out of view. */
export function ChartsCard({ activity, cursor }: { activity: ActivityDetail; cursor: ChartCursor }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const names = listChartNames(activity);
  if (names.length === 0) return null;
  const { position } = cursor;
  const subtitle = position
    ? t('activities.charts.position', {
        distance: formatDistance(position.distanceM).text,
        duration: formatDuration(position.elapsedS),
      })
    : t('activities.charts.hint');
  return (
    <Card>
      <Row>
        <TitleBlock title={t('activities.charts.title')} subtitle={subtitle} />
        {activity.summary.axis === 'distance' && (
          <ActivityThumbnail activity={activity} width={76} height={56} lineWidth={1.8} cursor={position} />
        )}
      </Row>
      <ActivityCharts activity={activity} names={names} cursor={cursor} />
    </Card>
  );
}
