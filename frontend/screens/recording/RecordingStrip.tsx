import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Flex';
import { useLiveValue, type LiveValueId } from '../../components/live-values/useLiveValue';
import { RoundButton } from '../../components/RoundButton';
import { TitleBlock } from '../../components/TitleBlock';
import { ValueText } from '../../components/ValueText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SensorsPill } from '../sensors/SensorsPill';
import { RecordButton } from './RecordButton';
import { StatusPill } from './StatusPill';
import { StopButton } from './StopButton';
import { usePauseButtonProps, useRecordingStatus } from './useRecordingControls';

function StripValue({ id }: { id: LiveValueId }) {
  const { label, measurement } = useLiveValue(id);
  const isNarrow = useIsNarrowScreen();
  return (
    <Column accessible role="group" aria-label={`${label}: ${measurement.text}`} style={{ flexShrink: 1 }}>
      <ValueText measurement={measurement} size={isNarrow ? 'label' : 'title'} />
    </Column>
  );
}

/** The recording's state and controls in one row, for a panel that is about something else. A pause adds Stop. */
export function RecordingStrip({ hasStopButton }: { hasStopButton: boolean }) {
  const { t } = useTranslation();
  const status = useRecordingStatus();
  const pauseButtonProps = usePauseButtonProps();
  const isNarrow = useIsNarrowScreen();
  const isStopVisible = hasStopButton || status === 'paused';
  if (status === 'idle') {
    return (
      <Row>
        <TitleBlock title={t('recording.status.idle')} subtitle={t('recording.idleHint')} />
        <Row>
          <RecordButton />
        </Row>
      </Row>
    );
  }
  return (
    <Row>
      <Column isFlexible gap="xs">
        <Row gap="xs" isWrapping>
          <StatusPill variant="tinted" />
          {!(isNarrow && isStopVisible) && <SensorsPill />}
        </Row>
        <Row gap="lg">
          <StripValue id="duration" />
          <StripValue id="distance" />
        </Row>
      </Column>
      {isStopVisible && <StopButton isRound />}
      <RoundButton {...pauseButtonProps} />
    </Row>
  );
}
