import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { TimelineEntry } from '@tarnway/core/track/summary-types';
import { sliceTimeline } from '@tarnway/core/track/timeline';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Flex';
import { createSegmentLines } from '../../components/map/lines';
import { Screen } from '../../components/Screen';
import { Statistic } from '../../components/Statistic';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createMeasurement, formatDuration, formatTimeSpan } from '../../i18n/formatter';
import type { RootScreenProps } from '../../navigation/types';
import { mapColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { ActivityLoader } from './ActivityLoader';
import { ActivityMap } from './ActivityMap';
import { TrimRangeControl } from './TrimRangeControl';

/** The whole track in gray, and the kept part on top of it. */
function TrimMap({ timeline, keptSegments }: { timeline: TimelineEntry[]; keptSegments: Coordinate[][] }) {
  // On a small phone, the handles must still fit below the map.
  const height = useIsNarrowScreen() ? 130 : 230;
  const mapProps = useMemo(() => {
    const { segments } = sliceTimeline(timeline, { startS: 0, endS: Infinity });
    const lines = createSegmentLines('removed', segments, { color: mapColors.stale, width: 4 });
    return { fitBounds: computeBoundingBox(segments.flat()), overlays: [{ lines }] };
  }, [timeline]);
  return <ActivityMap {...mapProps} segments={keptSegments} isInteractive={false} style={{ height }} />;
}

function TrimContent({ activity }: { activity: ActivityDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activities, toasts } = useRuntime();
  const { formatDistance } = useFormatter();
  const { statistics, summary } = activity;
  const [range, setRange] = useState({ startS: 0, endS: statistics.durationS });
  const [isConfirming, setIsConfirming] = useState(false);
  const kept = sliceTimeline(summary.timeline, range);
  const keptS = range.endS - range.startS;
  const removedS = statistics.durationS - keptS;
  const [trimActivity, isTrimming] = useAsyncAction(async () => {
    await activities.trimActivity(activity.id, range);
    setIsConfirming(false);
    toasts.showToast({ message: t('activities.trim.done'), kind: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      title={t('activities.trim.title')}
      footer={
        <Button
          isFlexible
          icon="cut"
          label={t('activities.trim.action')}
          isDisabled={removedS <= 0}
          isLoading={isTrimming}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card variant="flush">
        {summary.timeline.length > 0 && <TrimMap timeline={summary.timeline} keptSegments={kept.segments} />}
        <Row justify="space-between" style={styles.figures}>
          <Statistic
            size="heading"
            label={t('activities.trim.keptDistance')}
            measurement={formatDistance(kept.distanceM)}
          />
          <Statistic
            size="heading"
            label={t('activities.trim.keptTime')}
            measurement={createMeasurement(formatDuration(keptS))}
          />
          <Statistic
            size="heading"
            label={t('activities.trim.removed')}
            measurement={createMeasurement(formatDuration(removedS))}
          />
        </Row>
      </Card>
      <Card>
        <TrimRangeControl activity={activity} range={range} onChange={setRange} />
      </Card>
      <Dialog
        isOpen={isConfirming}
        icon="cut"
        tone="danger"
        title={t('activities.trim.confirmTitle')}
        message={t('activities.trim.confirmMessage', {
          duration: formatTimeSpan(removedS),
          distance: formatDistance(statistics.distanceM - kept.distanceM).text,
        })}
        confirmButton={{ label: t('activities.trim.confirm'), onPress: trimActivity, isLoading: isTrimming }}
        onClose={() => setIsConfirming(isTrimming)}
      />
    </Screen>
  );
}

export function ActivityTrimScreen({ route }: RootScreenProps<'ActivityTrim'>) {
  const { t } = useTranslation();
  return (
    <ActivityLoader
      {...route.params}
      title={t('activities.trim.title')}
      renderScreen={(activity) => <TrimContent activity={activity} />}
    />
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
