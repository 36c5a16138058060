import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { ActivityDetail } from '../../features/activities/types';
import type { RootScreenProps } from '../../navigation/types';
import { UploadStatusList } from '../uploads/UploadStatusList';
import { ActivityFooter } from './ActivityFooter';
import { ActivityLoader } from './ActivityLoader';
import { ActivityOverviewCard } from './ActivityOverviewCard';
import { ChartsCard } from './ChartsCard';
import { EditActionsCard } from './EditActionsCard';
import { SplitsCard } from './SplitsCard';
import { StatisticsCard } from './StatisticsCard';
import { useChartCursor } from './useChartCursor';
import { ZonesCard } from './ZonesCard';

function DetailContent({ activity }: { activity: ActivityDetail }) {
  const { t } = useTranslation();
  const cursor = useChartCursor(activity);
  return (
    <Screen title={t('activities.detail.title')} footer={<ActivityFooter activity={activity} />}>
      <ActivityOverviewCard activity={activity} cursor={cursor.position} />
      <UploadStatusList activityId={activity.id} />
      <StatisticsCard activity={activity} />
      <ChartsCard activity={activity} cursor={cursor} />
      <SplitsCard activity={activity} />
      <ZonesCard histogram={activity.summary.heartRateHistogram} />
      <EditActionsCard activity={activity} />
    </Screen>
  );
}

export function ActivityDetailScreen({ route }: RootScreenProps<'ActivityDetail'>) {
  const { t } = useTranslation();
  return (
    <ActivityLoader
      {...route.params}
      title={t('activities.detail.title')}
      renderScreen={(activity) => <DetailContent activity={activity} />}
    />
  );
}
