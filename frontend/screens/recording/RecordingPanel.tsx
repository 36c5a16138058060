import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { useLiveValue, type LiveValueId } from '../../components/live-values/useLiveValue';
import { MapPanel } from '../../components/MapPanel';
import { RoundButton } from '../../components/RoundButton';
import { Statistic } from '../../components/Statistic';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SensorsPill } from '../sensors/SensorsPill';
import { GpsPill } from './GpsPill';
import { IdlePanel } from './IdlePanel';
import { OvernightRow } from './OvernightRow';
import { RecordingDetails } from './RecordingDetails';
import { StatusPill } from './StatusPill';
import { StopButton } from './StopButton';
import { usePauseButtonProps, useRecordingStatus } from './useRecordingControls';

interface RecordingPanelProps {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

function LiveStatistic({ id }: { id: LiveValueId }) {
  const { label, measurement } = useLiveValue(id);
  const isNarrow = useIsNarrowScreen();
  return (
    <Column isFlexible>
      <Statistic label={label} measurement={measurement} size={isNarrow ? 'title' : 'display'} />
    </Column>
  );
}

export function RecordingPanel({ isExpanded, onExpandedChange }: RecordingPanelProps) {
  const status = useRecordingStatus();
  const pauseButtonProps = usePauseButtonProps();
  const isNarrow = useIsNarrowScreen();
  if (status === 'idle') return <IdlePanel />;

  const isPaused = status === 'paused';
  const footer = (isExpanded || isPaused) && (
    <Row>
      <Column isFlexible>
        <Button {...pauseButtonProps} />
      </Column>
      <Column isFlexible>
        <StopButton />
      </Column>
    </Row>
  );
  return (
    <MapPanel expansion={{ isExpanded, onChange: onExpandedChange }} hasBottomInset={isExpanded} footer={footer}>
      <Row gap={isNarrow ? 'xs' : 'sm'} isWrapping>
        <Row style={{ flexGrow: 1 }}>
          <StatusPill variant="solid" />
        </Row>
        <SensorsPill />
        <GpsPill />
      </Row>
      {isExpanded ? (
        <RecordingDetails />
      ) : (
        <Row>
          <LiveStatistic id="duration" />
          <LiveStatistic id="distance" />
          {!isPaused && <RoundButton {...pauseButtonProps} />}
        </Row>
      )}
      {isExpanded && isPaused && <OvernightRow />}
    </MapPanel>
  );
}
