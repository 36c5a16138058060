import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import { Grid } from '../../components/Grid';
import { Pill } from '../../components/Pill';
import { StatisticTile } from '../../components/StatisticTile';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { LiveSession } from '../../features/live-share/live-share-state';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNowMs } from '../../hooks/useNowMs';
import { createMeasurement, formatClockTime, formatTimeSpan } from '../../i18n/formatter';
import type { Tone } from '../../styles/theme';
import { formatTimeLeft } from './format-time-left';
import { PositionCard } from './PositionCard';
import { STATUS_APPEARANCES, type SharingStatus } from './useSharingStatus';

function SessionTiles({ session, tone }: { session: LiveSession; tone: Tone }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const lastSent =
    session.lastSentAtMs === null
      ? createMeasurement(t('liveShare.session.notSent'))
      : createMeasurement(formatTimeSpan((nowMs - session.lastSentAtMs) / 1000), t('liveShare.session.ago'));
  return (
    <Grid columnCount={2}>
      <StatisticTile icon="paper-plane" tone={tone} label={t('liveShare.session.lastSent')} measurement={lastSent} />
      <StatisticTile
        icon="hourglass"
        tone="action"
        label={t('liveShare.session.endsIn', { timeSpan: formatTimeLeft(session, nowMs) })}
        measurement={createMeasurement(formatClockTime(session.expiresAtMs))}
      />
    </Grid>
  );
}

export function SessionCard({ session, status }: { session: LiveSession; status: SharingStatus }) {
  const { t } = useTranslation();
  const { liveShare } = useRuntime();
  const isPaused = session.state === 'paused';
  const [togglePause] = useAsyncAction(isPaused ? liveShare.resumeSharing : liveShare.pauseSharing);
  const { tone } = STATUS_APPEARANCES[status];
  return (
    <PositionCard pill={<Pill variant="solid" icon="ellipse" tone={tone} label={t(`liveShare.status.${status}`)} />}>
      <CardHeading
        {...STATUS_APPEARANCES[isPaused ? 'paused' : 'live']}
        title={t(`liveShare.session.${session.state}.title`)}
        subtitle={t(`liveShare.session.${session.state}.subtitle`)}
      />
      <SessionTiles session={session} tone={tone} />
      <Button
        size="small"
        variant={isPaused ? 'primary' : 'outlined'}
        icon={isPaused ? 'play' : 'pause'}
        label={t(`liveShare.session.${session.state}.action`)}
        onPress={togglePause}
      />
    </PositionCard>
  );
}
