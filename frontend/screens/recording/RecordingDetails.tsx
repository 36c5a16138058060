import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AreaChart } from '../../components/chart/AreaChart';
import { Column, Row } from '../../components/Flex';
import { useLiveValue } from '../../components/live-values/useLiveValue';
import { ValueText } from '../../components/ValueText';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStoreValue } from '../../hooks/useStoreValue';
import { BacktrackButton } from '../guidance/BacktrackButton';
import { RecordingTiles } from './RecordingTiles';

const PROFILE_HEIGHT = 60;
const MIN_PROFILE_SPAN_M = 30;

function LeadingDistance() {
  const { label, measurement } = useLiveValue('distance');
  const isNarrow = useIsNarrowScreen();
  return (
    <Column accessible role="group" aria-label={`${label}: ${measurement.text}`} align="center">
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      <ValueText measurement={measurement} size={isNarrow ? 'display' : 'hero'} />
    </Column>
  );
}

function ElevationProfile() {
  const { t } = useTranslation();
  const { formatShortLength } = useFormatter();
  const { series, minimum, maximum } = useStoreValue(useRuntime().recording.store, ({ liveTrack, statistics }) => ({
    series: liveTrack.elevationSeries,
    minimum: formatShortLength(statistics?.minEle ?? null).text,
    maximum: formatShortLength(statistics?.maxEle ?? null).text,
  }));
  if (series.length < 2) {
    return (
      <Column justify="center" style={{ height: PROFILE_HEIGHT }}>
        <AppText variant="small" tone="neutral" align="center">
          {t('recording.elevationProfile.empty')}
        </AppText>
      </Column>
    );
  }
  return (
    <AreaChart
      series={series}
      height={PROFILE_HEIGHT}
      tone="success"
      minYSpan={MIN_PROFILE_SPAN_M}
      markerXs={series.slice(-1).map(([distanceM]) => distanceM)}
      summary={t('recording.elevationProfile.summary', { minimum, maximum })}
    />
  );
}

/** The content of the expanded panel. */
export function RecordingDetails() {
  const { t } = useTranslation();
  return (
    <>
      <LeadingDistance />
      <RecordingTiles />
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="caption" tone="neutral">
            {t('recording.elevationProfile.title')}
          </AppText>
          <Row>
            <BacktrackButton />
          </Row>
        </Row>
        <ElevationProfile />
      </Column>
    </>
  );
}
