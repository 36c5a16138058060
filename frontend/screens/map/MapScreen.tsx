import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Flex';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { GuidancePanel } from '../guidance/GuidancePanel';
import { RecordingPanel } from '../recording/RecordingPanel';
import { HomeMap } from './HomeMap';
import { MapControls } from './MapControls';
import { usePanelExpansion } from './usePanelExpansion';

/** Below the status bar. A panel that needs more than the rest of the screen scrolls. */
const MIN_MAP_HEIGHTS = { collapsed: 210, expanded: 148 };
const TOP_CONTROLS_HEIGHT = 64;

export function MapScreen() {
  const { guidance, recording } = useRuntime();
  const isGuiding = useStoreValue(guidance.store, (state) => state.status !== 'idle');
  const isRecording = useStoreValue(recording.store, (state) => state.status !== 'idle');
  const recordingPanelKey = isRecording ? 'recording' : 'idle';
  const [isExpanded, setIsExpanded] = usePanelExpansion(isGuiding ? 'guidance' : recordingPanelKey);
  const [bannerInset, setBannerInset] = useState(0);
  const insets = useSafeAreaInsets();
  const topInset = Math.max(bannerInset, insets.top + (isExpanded ? 0 : TOP_CONTROLS_HEIGHT));
  const minHeight = insets.top + MIN_MAP_HEIGHTS[isExpanded ? 'expanded' : 'collapsed'];
  const Panel = isGuiding ? GuidancePanel : RecordingPanel;
  return (
    <Column isFlexible style={{ overflow: 'hidden' }}>
      <View style={{ flex: 1, minHeight }}>
        <HomeMap topInset={topInset}>
          <MapControls isPanelExpanded={isExpanded} onBannerInsetChange={setBannerInset} />
        </HomeMap>
      </View>
      <Panel isExpanded={isExpanded} onExpandedChange={setIsExpanded} />
    </Column>
  );
}
