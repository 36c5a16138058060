import { useQuery } from '@tanstack/react-query';
import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { splitIntoSegments } from '@tarnway/core/route/route-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Flex';
import { MapPanel } from '../../components/MapPanel';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';
import { ActivityCharts } from './ActivityCharts';
import { ActivityLoader } from './ActivityLoader';
import { ActivityMap } from './ActivityMap';
import { listChartNames } from './chart-definitions';
import { useChartCursor } from './useChartCursor';

/** The line may deviate by 1 m for each 50 km of its length, which bounds its coordinate count. */
const TOLERANCE_RATIO = 1 / 50_000;
const MIN_TOLERANCE_M = 1;

/** With more charts, their selector has room only for short names. */
const MAX_FULL_NAME_COUNT = 3;

/** The summary's coarse line at once, then a detailed one for higher zooms. */
function useDetailedSegments({ id, statistics, summary }: ActivityDetail) {
  const { activities } = useRuntime();
  const toleranceM = Math.max(MIN_TOLERANCE_M, statistics.distanceM * TOLERANCE_RATIO);
  const { data: segments } = useQuery({
    queryKey: ['activitySegments', id, toleranceM],
    queryFn: async () => splitIntoSegments(await activities.readActivityLine(id, toleranceM)),
  });
  return segments?.length ? segments : summary.segments;
}

function MapContent({ activity }: { activity: ActivityDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const segments = useDetailedSegments(activity);
  const bounds = useMemo(() => computeBoundingBox(activity.summary.segments.flat()), [activity]);
  const cursor = useChartCursor(activity);
  const chartNames = listChartNames(activity);
  const [chartName, setChartName] = useState(chartNames[0]);
  return (
    <Column isFlexible>
      <ActivityMap
        isFullScreen
        hasScaleBar
        topInset={insets.top + spacing.xl}
        segments={segments}
        fitBounds={bounds}
        cursor={cursor.position}
      >
        <View style={{ position: 'absolute', top: insets.top + spacing.sm, left: spacing.lg }}>
          <RoundButton
            variant="floating"
            icon="arrow-back"
            label={t('common.actions.back')}
            onPress={navigation.goBack}
          />
        </View>
      </ActivityMap>
      <MapPanel hasBottomInset>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {activity.name}
        </AppText>
        {chartName && <ActivityCharts activity={activity} names={[chartName]} cursor={cursor} />}
        {chartNames.length > 1 && (
          <SegmentedControl
            label={t('activities.charts.selector')}
            options={chartNames.map((name) => ({
              value: name,
              label: t(
                chartNames.length > MAX_FULL_NAME_COUNT
                  ? `activities.charts.shortNames.${name}`
                  : `activities.charts.${name}`,
              ),
            }))}
            selectedValue={chartName}
            onSelect={setChartName}
          />
        )}
      </MapPanel>
    </Column>
  );
}

export function ActivityMapScreen({ route }: RootScreenProps<'ActivityMap'>) {
  const { t } = useTranslation();
  return (
    <ActivityLoader
      {...route.params}
      title={t('activities.detail.title')}
      renderScreen={(activity) => <MapContent activity={activity} />}
    />
  );
}
