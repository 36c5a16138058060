import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Flex';
import { formatTimeOfDay } from '../../components/live-values/time-formats';
import { Pill } from '../../components/Pill';
import { Statistic } from '../../components/Statistic';
import { getWaypointLabel } from '../../features/guidance/alert-text';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatClockTime, formatQuantity, formatTimeSpan } from '../../i18n/formatter';
import { useGuidanceState } from './useGuidanceState';

/** Beyond this, a time of day would not say which day is meant. */
const MAX_ARRIVAL_TIME_S = 18 * 3600;

export function GuidanceStatistics() {
  const { t } = useTranslation();
  const { formatDistance, formatShortLength } = useFormatter();
  const size = useIsNarrowScreen() ? 'title' : 'display';
  const progress = useGuidanceState((state) => state.progress);
  const destination = useGuidanceState((state) => state.destination);
  const isBeforeArrival = useGuidanceState((state) => state.status === 'following' && state.arrival === null);
  if (!progress) return null;

  const { remainingM, remainingAscentM, remainingDescentM, remainingTimeS, arrivalTimeMs } = progress;
  const isDescending = remainingAscentM === 0 && Boolean(remainingDescentM);
  const missedSunsetMs = isBeforeArrival ? progress.missedSunsetMs : null;
  return (
    <>
      <Row justify="space-between">
        <Statistic
          size={size}
          label={t('guidance.statistics.remaining')}
          measurement={formatDistance(remainingM, remainingM < 100_000 ? 1 : 0)}
        />
        <Statistic
          size={size}
          label={t(isDescending ? 'guidance.statistics.descent' : 'guidance.statistics.ascent')}
          measurement={formatShortLength(isDescending ? remainingDescentM : remainingAscentM)}
        />
        {isBeforeArrival && remainingTimeS <= MAX_ARRIVAL_TIME_S ? (
          <Statistic
            size={size}
            label={t('guidance.statistics.arrivalIn', { timeSpan: formatTimeSpan(remainingTimeS) })}
            measurement={formatTimeOfDay(arrivalTimeMs)}
          />
        ) : (
          <Statistic
            size={size}
            label={t('guidance.statistics.movingTime')}
            measurement={formatQuantity(
              remainingTimeS / 3600,
              t('guidance.statistics.hours'),
              remainingTimeS > MAX_ARRIVAL_TIME_S ? 0 : 1,
            )}
          />
        )}
      </Row>
      {(destination || missedSunsetMs !== null) && (
        <Row>
          {destination && (
            <Pill
              icon="flag"
              tone="route"
              label={t('guidance.destination.heading', { name: getWaypointLabel(destination.waypoint) })}
            />
          )}
          {missedSunsetMs !== null && (
            <Column>
              <Pill
                icon="moon"
                tone="premium"
                label={t(destination ? 'guidance.sunset.shortWarning' : 'guidance.sunset.warning', {
                  time: formatClockTime(missedSunsetMs),
                })}
              />
            </Column>
          )}
        </Row>
      )}
    </>
  );
}
