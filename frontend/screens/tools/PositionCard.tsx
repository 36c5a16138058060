import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { formatRelativeTime } from '../../components/live-values/time-formats';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectCurrentFix } from '../../features/location/location-state';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useFormatter } from '../../hooks/useFormatter';
import { useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { GpsPill } from '../recording/GpsPill';
import { LocationOffNotice } from './LocationOffNotice';
import { PositionFormatList } from './PositionFormatList';

export function PositionCard() {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const { formatShortLength } = useFormatter();
  const nowMs = useNowMs();
  const fix = useCurrentFix();
  const isAvailable = useStoreValue(location.store, (state) => state.availability === 'available');
  const isStale = useStoreValue(location.store, (state) => state.fix !== selectCurrentFix(state));
  if (!isAvailable) return <LocationOffNotice />;

  function formatSubtitle(): string | undefined {
    if (!fix) return t('tools.position.waiting');
    if (isStale) return formatRelativeTime(fix.timeMs, nowMs);
    return fix.ele === null ? undefined : t('tools.position.elevation', { elevation: formatShortLength(fix.ele).text });
  }

  return (
    <Card>
      <CardHeading
        icon="location"
        tone={isStale ? 'neutral' : 'action'}
        title={t(isStale ? 'tools.position.lastKnownTitle' : 'tools.position.title')}
        subtitle={formatSubtitle()}
        accessory={<GpsPill />}
      />
      {fix && <PositionFormatList position={fix} formats={['decimal', 'utm']} />}
    </Card>
  );
}
