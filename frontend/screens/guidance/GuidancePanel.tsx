import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/Button';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { MapPanel } from '../../components/MapPanel';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { OvernightRow } from '../recording/OvernightRow';
import { RecordingStrip } from '../recording/RecordingStrip';
import { RecordingTiles } from '../recording/RecordingTiles';
import { useRecordingStatus } from '../recording/useRecordingControls';
import { BacktrackButton } from './BacktrackButton';
import { DestinationRow } from './DestinationRow';
import { GuidanceHeading } from './GuidanceHeading';
import { GuidanceProfile } from './GuidanceProfile';
import { GuidanceStatistics } from './GuidanceStatistics';
import { useGuidanceState } from './useGuidanceState';

interface GuidancePanelProps {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

const LOADING_BLOCK_HEIGHTS = [48, 54];

export function GuidancePanel({ isExpanded, onExpandedChange }: GuidancePanelProps) {
  const { t } = useTranslation();
  const { guidance } = useRuntime();
  const isNarrowScreen = useIsNarrowScreen();
  const recordingStatus = useRecordingStatus();
  const route = useGuidanceState((state) => state.route);
  const isPaused = useGuidanceState((state) => state.status === 'paused');
  const hasArrived = useGuidanceState((state) => state.arrival === 'routeEnd');
  const [runAndCollapse] = useAsyncAction((command: () => Promise<void>) => {
    onExpandedChange(false);
    return command();
  });

  if (!route) {
    return (
      <MapPanel>
        <Skeleton blockHeights={LOADING_BLOCK_HEIGHTS} />
      </MapPanel>
    );
  }
  const footer = (
    <>
      <Divider />
      <RecordingStrip hasStopButton={isExpanded || hasArrived} />
    </>
  );
  return (
    <MapPanel expansion={{ isExpanded, onChange: onExpandedChange }} hasBottomInset={isExpanded} footer={footer}>
      <GuidanceHeading />
      {isPaused && (
        <Button icon="navigate" label={t('guidance.resume')} onPress={() => runAndCollapse(guidance.resumeGuidance)} />
      )}
      {isPaused && recordingStatus === 'paused' && <OvernightRow />}
      {!hasArrived && (isExpanded || !isPaused) && <GuidanceStatistics />}
      {(isExpanded || !isNarrowScreen) && <GuidanceProfile route={route} />}
      {isExpanded && (
        <>
          {recordingStatus === 'recording' && <RecordingTiles isCompact />}
          <BacktrackButton />
          <InsetList>
            <DestinationRow />
            {!isPaused && (
              <ListRow
                icon="moon"
                tone="premium"
                title={t('guidance.pause')}
                subtitle={t('guidance.pauseHint')}
                onPress={() => runAndCollapse(guidance.pauseGuidance)}
              />
            )}
            <ListRow
              icon="swap-vertical"
              title={t('guidance.reverse.action')}
              onPress={() => runAndCollapse(guidance.reverseGuidance)}
            />
          </InsetList>
        </>
      )}
    </MapPanel>
  );
}
